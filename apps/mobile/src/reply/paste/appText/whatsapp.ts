import type { Draft } from '../format';
import { dropLeading, joinLines, visibleText } from '../lines';
import { exactly } from '../patterns';
import { ATTACHED, CHAT_NOTICE, EDITED, MEDIA, OMITTED, STOCK_MESSAGE } from './whatsappPhrases';

// An iPhone's export puts this left-to-right mark before the app's own words, in any language.
const APP_MARK = '\u200e';
// Only an export has seconds in its stamps. Messages copied from the screen carry no such marks.
const EXPORT_STAMP = /^[^\]]{0,36}\d[:.]\d\d[:.]\d\d(?:[^\]\d]{0,12}\]|(?: ?[AP]M)?: )/i;
// A keyboard also adds the mark, where text runs in both directions.
const RIGHT_TO_LEFT = /[\u05d0-\u05ea\u0620-\u064a]/;
const LONGEST_APP_TEXT = 320;

const [NAMES_MEDIA, SAYS_OMITTED] = [new RegExp(MEDIA, 'i'), new RegExp(OMITTED, 'i')];
const SAYS_EDITED = new RegExp(EDITED, 'i');
const SAYS_ATTACHED = new RegExp(ATTACHED, 'i');
const NOT_ASCII = /[^ -~]/;

const FILE = String.raw`[^<>]{1,200}\.\w{2,5}`;
const DOCUMENT = String.raw`${FILE}(?: • [^<>•]{1,20})?`;
const ONLY_A_DOCUMENT = new RegExp(`^${DOCUMENT}$`);
const FILE_THEN_NOTE = new RegExp(
  `^(${FILE}) [(<]([^\\s()<>]{2,16}(?: [^\\s()<>]{1,16}){0,2})[)>]$`
);
const ANDROID_FILE = /^[A-Z]{3}-\d{8}-WA\d{4}/;
const IPHONE_FILE = /[:：] ?\d{8}-.*\.\w{2,5}$|^\d{8}-.*\.\w{2,5} /;
const LABELLED_FILE = new RegExp(`^[^:]{0,12}${ATTACHED}[^:]{0,6}: ${FILE}$`, 'i');
const BARE_OMISSION = exactly(
  `(?:${DOCUMENT} )?${MEDIA} ?已?${OMITTED}|لم يتم إدراج ${MEDIA}`,
  'i'
);

const POLL_TITLE = /^(?:POLL|UMFRAGE|ENCUESTA|SONDAGE|ENQUETE|SONDAGGIO|PEILING|ANKET|ОПРОС) ?:$/;
const POLL_OPTION = /^[^\sa-z:]{4,10}(?: [^\sa-z:]{4,10})? ?: (.{1,200}) \([^()]{1,20}\)$/;

function isMediaNote(note: string): boolean {
  if (IPHONE_FILE.test(note) || LABELLED_FILE.test(note)) return true;
  // Outside English the wording varies too much to insist on both halves.
  return NAMES_MEDIA.test(note) && (SAYS_OMITTED.test(note) || NOT_ASCII.test(note));
}

/** Takes `<This message was edited>`, `<Media omitted>` or `<attached: …>` off a line's end. */
function withoutAngledNote(line: string, isAppNote: (note: string) => boolean): string {
  const start = line.endsWith('>') ? line.lastIndexOf('<') : -1;
  if (start < 0 || line.length - start > LONGEST_APP_TEXT) return line;
  return isAppNote(line.slice(start + 1, -1).trim()) ? line.slice(0, start).trim() : line;
}

/** What precedes an attachment's note is its caption, unless it only names the document. */
function captionOf(line: string, withoutNote: string): string {
  const isDocument = withoutNote !== line && ONLY_A_DOCUMENT.test(withoutNote);
  return isDocument && /\.(?:pdf|docx?|xlsx?|pptx?|txt|csv|zip|vcf)\b| • /i.test(withoutNote)
    ? ''
    : withoutNote;
}

function isAttachedFile(line: string): boolean {
  if (!line.endsWith(')') && !line.endsWith('>')) return false;
  const [, file = '', note = ''] = FILE_THEN_NOTE.exec(line) ?? [];
  return ANDROID_FILE.test(file) || SAYS_ATTACHED.test(note);
}

/** Someone wrote a poll's question and options, so only its labels and votes go. */
function withoutPollLabels(lines: string[]): string[] {
  if (!POLL_TITLE.test(lines[0] ?? '') || !lines.some(line => POLL_OPTION.test(line))) return lines;
  return lines.slice(1).map(line => line.replace(POLL_OPTION, '$1'));
}

/** What is left of a message without the wording that WhatsApp uses on every phone. */
export function typedInWhatsApp({ lines }: Pick<Draft, 'lines'>): string {
  const captions = lines
    .map(line => withoutAngledNote(line, note => SAYS_EDITED.test(note)) || line)
    .map(line => captionOf(line, withoutAngledNote(line, isMediaNote)));
  const text = joinLines(withoutPollLabels(dropLeading(captions, isAttachedFile)));
  return STOCK_MESSAGE.test(text) ? '' : text;
}

export function typedOnAndroid(draft: Draft): string {
  const text = typedInWhatsApp(draft);
  // The export's word for a call, or for media that could be viewed only once.
  return text === 'null' ? '' : text;
}

export function typedOnIphone(draft: Draft): string {
  const text = typedInWhatsApp({ lines: withoutMarkedText(draft) });
  const isShort = text.length <= LONGEST_APP_TEXT;
  return isShort && (BARE_OMISSION.test(text) || CHAT_NOTICE.test(text)) ? '' : text;
}

function withoutMarkedText({ lines, first, last }: Draft): string[] {
  const isMarked = first.raw.includes(APP_MARK) || last.raw.includes(APP_MARK);
  const [opening = ''] = lines;
  if (!isMarked || !EXPORT_STAMP.test(first.text) || POLL_TITLE.test(opening)) return lines;

  const markedOpening = textAfter(first.raw, first.raw.indexOf(`: ${APP_MARK}`), 2);
  const ending = textAfter(last.raw, last.raw.lastIndexOf(APP_MARK), 0);
  if (markedOpening === opening && !RIGHT_TO_LEFT.test(opening.charAt(0))) {
    if (!opening.startsWith('@')) return lines.slice(1);
  }

  // The mark also opens the line of a message with an attachment, whose note follows the caption.
  const endsInNote = /^<.*>$/.test(ending) || first.raw.trimStart().startsWith(APP_MARK);
  const text = joinLines(lines);
  if (!ending || !endsInNote || RIGHT_TO_LEFT.test(ending) || !text.endsWith(ending)) return lines;
  return captionOf(text, text.slice(0, -ending.length).trim()).split('\n');
}

function textAfter(raw: string, position: number, skipped: number): string {
  return position < 0 ? '' : visibleText(raw.slice(position + skipped));
}
