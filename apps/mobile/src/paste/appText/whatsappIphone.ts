import type { Draft } from '../format';
import { visibleText, type Line } from '../lines';
import { isPoll, typedInWhatsApp } from './whatsapp';
import { captionBefore, OMISSION } from './whatsappMedia';
import { CHAT_NOTICE } from './whatsappPhrases';

// An iPhone's export puts this left-to-right mark before the app's own words, in any language.
const APP_MARK = '\u200e';
const STAMP_WITH_SECONDS = /^[^\]]{6,36}\d[:.]\d\d[:.]\d\d(?:[^\]\d]{0,16}\]|(?: ?[AP]M)?: )/i;
const LONGEST_NOTICE = 600;

// The mark also turns up before a mention, a shared link and typed right-to-left text.
const READS_AS_TYPED = /^[@\u05d0-\u05ea\u0620-\u064a]|^[^“"„«]*[?!]|https?:/;

/** Messages that were copied from the screen have no seconds in their stamps, and no marks. */
export function hasSeconds(heading: Line): boolean {
  return STAMP_WITH_SECONDS.test(heading.text);
}

export function typedOnIphone(draft: Draft): string {
  const text = typedInWhatsApp({ lines: withoutMarkedText(draft) });
  return isNotice(text, draft.speaker) ? '' : text;
}

/** By wording alone, since the marks do not survive every route to the clipboard. */
function isNotice(text: string, speaker: string): boolean {
  if (text.length > LONGEST_NOTICE) return false;
  const isAboutSpeaker =
    [`${speaker} left`, `${speaker} is a contact.`].includes(text) ||
    [` added ${speaker}`, ` removed ${speaker}`].some(ending => text.endsWith(ending));
  return isAboutSpeaker || OMISSION.test(text) || CHAT_NOTICE.test(text);
}

function withoutMarkedText({ lines, first, last }: Draft): string[] {
  const isMarked = first.raw.includes(APP_MARK) || last.raw.includes(APP_MARK);
  if (!isMarked || !hasSeconds(first) || isPoll(lines)) return lines;

  const opening = appTextFrom(first.raw, first.raw.indexOf(`: ${APP_MARK}`) + 2);
  if (opening === lines[0]) return lines.slice(1);

  // The mark also opens the line of a message with an attachment, whose note follows the caption.
  const note = appTextFrom(last.raw, last.raw.lastIndexOf(APP_MARK));
  const hasAttachment = first.raw.startsWith(`${APP_MARK}[`);
  if (!note || !(hasAttachment || /^<.*>$/.test(note))) return lines;
  const end = last === first ? 0 : lines.lastIndexOf(last.text);
  const closing = lines[end] ?? '';
  if (!closing.endsWith(note)) return lines;
  const before = closing.slice(0, -note.length).trim();
  return [...lines.slice(0, end), captionBefore(before)];
}

/** The rest of the line, if the app marked it as its own at `position`. */
function appTextFrom(raw: string, position: number): string | null {
  if (raw[position] !== APP_MARK || raw.length - position > LONGEST_NOTICE) return null;
  const text = visibleText(raw.slice(position));
  return READS_AS_TYPED.test(text) ? null : text;
}
