import { exactly } from '../patterns';
import { recurring } from '../recurring';
import { ATTACHED, MEDIA, OMITTED } from './whatsappPhrases';

const FILE = String.raw`[^<>]{1,200}\.\w{2,5}`;
const DOCUMENT_NAME = /^[^:?!]{1,200}\.(?:pdf|docx?|xlsx?|pptx?|od[ts]|txt|csv|zip|vcf|epub)$/i;
const PAGE_COUNT = / • \d{1,5} \S{1,12}$/;

const NAMES_MEDIA = new RegExp(`(?:^|[^a-z])${MEDIA}(?![a-z])`, 'i');
const SAYS_OMITTED = new RegExp(`(?:^|[^a-z])${OMITTED}(?![a-z])`, 'i');
const NAMES_FILE = new RegExp(String.raw`^(?:attached: |[^:：]{2,24}[:：] ?\d{8}-)${FILE}$`);

const FILE_THEN_NOTE = new RegExp(`^(${FILE}) ([(<][^()<>]{2,40}[)>])$`);
const ANDROID_FILE = /^[A-Z]{3}-\d{8}-WA\d{4}\.\w{0,5} \([^()]{2,40}\)$/;
const ATTACHED_NOTE = exactly(
  String.raw`\(${ATTACHED}\)|<(?:attached|angehängt|adjunto|anexado)>`,
  'i'
);

/** `image omitted`, as an iPhone writes it, with the name of the file if it is a document. */
export const OMISSION = exactly(
  `(?:${FILE}(?: • [^•]{1,20})? )?${MEDIA} ?已?${OMITTED}|لم يتم إدراج ${MEDIA}`,
  'i'
);

/** Whether the words in a pair of angle brackets stand for an attachment. */
export function isMediaNote(note: string): boolean {
  if (NAMES_FILE.test(note)) return true;
  // The English wording is known exactly, so `<embarrassing photo omitted>` is somebody's joke.
  if (note.includes('omitted')) return OMISSION.test(note);
  return NAMES_MEDIA.test(note) && SAYS_OMITTED.test(note);
}

/** In a language with no listed wording, the placeholder gives itself away by coming back. */
export function unlistedPlaceholders(messages: readonly string[]): Set<string> {
  const notes = messages.filter(text => /^<[^a-z\d<>][^<>]{0,30} [^<>]{2,30}>$/.test(text));
  return recurring(notes.some(note => isMediaNote(note.slice(1, -1))) ? [] : notes);
}

/** What precedes an attachment's note is its caption, unless it only names a document. */
export function captionBefore(text: string): string {
  const caption = text.replace(PAGE_COUNT, '');
  return DOCUMENT_NAME.test(caption) ? '' : caption;
}

/** Drops `IMG-20270104-WA0001.jpg (file attached)` from above its caption. */
export function withoutAttachedFile(lines: readonly string[]): readonly string[] {
  const [opening = '', below = ''] = lines;
  if (!opening.endsWith(')') && !opening.endsWith('>')) return lines;
  const [, file = '', note = ''] = FILE_THEN_NOTE.exec(opening) ?? [];
  if (!ANDROID_FILE.test(opening) && !ATTACHED_NOTE.test(note)) return lines;
  const repeatsName = DOCUMENT_NAME.test(below) || file.startsWith(`${below}.`);
  return lines.slice(repeatsName ? 2 : 1);
}
