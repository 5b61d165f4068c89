import type { Draft } from '../format';
import { joinLines } from '../lines';
import { captionBefore, isMediaNote, withoutAttachedFile } from './whatsappMedia';
import { EDIT_NOTE, STOCK_MESSAGE } from './whatsappPhrases';

const LONGEST_NOTE = 260;
const POLL_TITLE = /^(?:POLL|UMFRAGE|ENCUESTA|SONDAGE|ENQUETE|SONDAGGIO|PEILING|ANKET|ОПРОС) ?:$/;
const POLL_OPTION = /^[^\sa-z:]{4,10}(?: [^\sa-z:]{4,10})? ?: (.{1,200}) \([^()]{1,20}\)$/;

/** Takes `<This message was edited>`, `<Media omitted>` or `<attached: …>` off a line's end. */
function withoutAngledNote(line: string): string {
  const start = line.endsWith('>') ? line.lastIndexOf('<') : -1;
  if (start < 0 || line.length - start > LONGEST_NOTE) return line;
  const note = line.slice(start + 1, -1).trim();
  const before = line.slice(0, start).trim();
  if (EDIT_NOTE.test(note)) return before;
  return isMediaNote(note) ? captionBefore(before) : line;
}

export function isPoll(lines: readonly string[]): boolean {
  return POLL_TITLE.test(lines[0] ?? '') && lines.some(line => POLL_OPTION.test(line));
}

/** What is left of a message without the wording that WhatsApp uses on every phone. */
export function typedInWhatsApp({ lines }: Pick<Draft, 'lines'>): string {
  // Someone wrote a poll's question and options, so only its labels and votes go.
  if (isPoll(lines)) return joinLines(lines.slice(1).map(line => line.replace(POLL_OPTION, '$1')));
  // An attachment whose caption was edited has two notes.
  const captions = lines.map(line => withoutAngledNote(withoutAngledNote(line)));
  const text = joinLines(withoutAttachedFile(captions));
  return STOCK_MESSAGE.test(text) ? '' : text;
}

export function typedOnAndroid(draft: Draft): string {
  const text = typedInWhatsApp(draft);
  // The export's word for a call, or for media that could be viewed only once.
  return text === 'null' ? '' : text;
}
