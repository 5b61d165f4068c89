/** Takes an app's own words out of a message. Each step keeps the lines' count, and blanks some. */

import type { Heading } from './layout';
import { visibleText, type Line } from './lines';
import { hasSeconds } from './stamps';
import { CHAT_NOTICE, EDIT_NOTE, EVENT, OWN_EVENT, STOCK_MESSAGE } from './wording/exports';
import * as media from './wording/media';

const POLL_TITLE = /^(?:POLL|UMFRAGE|ENCUESTA|SONDAGE|ENQUETE|SONDAGGIO|PEILING|ANKET|ОПРОС) ?:$/;
const POLL_OPTION = /^[^\sa-z:]{4,10}(?: [^\sa-z:]{4,10})? ?: (.{1,200}) \([^()]{1,20}\)$/;

/** What the person wrote on each line of a message. */
export function typedLines(lines: readonly Line[], heading: Heading): string[] {
  const texts = lines.map(line => line.text);
  if (heading.source === 'plain' || texts.length === 0) return texts;
  // Someone wrote a poll's question and options, so only its labels and votes go.
  if (POLL_TITLE.test(texts[0] ?? '') && texts.some(text => POLL_OPTION.test(text))) {
    return texts.map((text, n) => (n === 0 ? '' : text.replace(POLL_OPTION, '$1')));
  }
  const steps = [withoutQuoting, withoutNotes, withoutAttachedFile, withoutPlaceholders];
  return steps.reduce((typed, step) => step(typed, heading), withoutMarkedText(lines, heading));
}

// An iPhone's export puts this left-to-right mark before the app's own words, in any language.
const APP_MARK = '\u200e';
const LONGEST_NOTICE = 600;
// The mark also turns up before a mention, a shared link and typed right-to-left text.
const READS_AS_TYPED = /^[@\u05d0-\u05ea\u0620-\u064a]|^[^“"„«]*[?!]|https?:/;

function withoutMarkedText(lines: readonly Line[], { stamp }: Heading): string[] {
  // The mark also opens the line of a message with an attachment, whose note follows the caption.
  const hasAttachment = lines[0]?.raw.startsWith(`${APP_MARK}[`);
  return lines.map(({ text, raw }, n) => {
    if (!raw.includes(APP_MARK) || !hasSeconds(stamp?.text)) return text;
    const markedFrom = (start: number) => {
      const isMarked = raw[start] === APP_MARK && raw.length - start <= LONGEST_NOTICE;
      const marked = isMarked ? visibleText(raw.slice(start)) : '';
      return READS_AS_TYPED.test(marked) ? '' : marked;
    };
    if (n === 0 && markedFrom(raw.indexOf(`: ${APP_MARK}`) + 2) === text) return '';
    const note = n === lines.length - 1 ? markedFrom(raw.lastIndexOf(APP_MARK)) : '';
    const isNote = note && text.endsWith(note) && (hasAttachment || /^<.*>$/.test(note));
    return isNote ? captionIn(text.slice(0, -note.length)) : text;
  });
}

/** What precedes an attachment's note is its caption, unless it only names a document. */
const captionIn = (text: string) => (media.DOCUMENT.test(text.trim()) ? '' : text.trim());

/** Takes off the quotation marks round a table's cell, and the quote above a reply. */
function withoutQuoting(texts: string[], { source, mark, text }: Heading): string[] {
  const cell =
    source === 'table' && (texts.length > 1 || /[,;]/.test(mark ?? '')) ? texts.join('\n') : '';
  if (cell.startsWith('"') && cell.endsWith('"')) {
    return cell.slice(1, -1).replace(/""/g, '"').split('\n');
  }
  const reply = source === 'log' && !text ? texts.findIndex(line => !line.startsWith('>')) : 0;
  return texts.map((line, n) => (n < reply ? '' : line));
}

const LONGEST_NOTE = 260;

/** Takes `<This message was edited>`, `<Media omitted>` or `<attached: …>` off a line's end. */
function withoutAngledNote(text: string): string {
  const start = text.endsWith('>') ? text.lastIndexOf('<') : -1;
  if (start < 0 || text.length - start > LONGEST_NOTE) return text;
  const note = text.slice(start + 1, -1).trim();
  if (EDIT_NOTE.test(note)) return text.slice(0, start).trim();
  return media.isMediaNote(note) ? captionIn(text.slice(0, start)) : text;
}

/** Drops the notes beside a message, and the lists of reactions and attachments below it. */
function withoutNotes(texts: string[], { source }: Heading): string[] {
  const extras = texts.findIndex(text => media.EXTRAS.test(text));
  return texts.map((text, n) => {
    if (extras >= 0 && n >= extras) return '';
    if (source === 'window')
      return media.BARE_MEDIA.test(text) ? '' : text.replace(media.EDIT_MARK, '');
    // An attachment whose caption was edited has two notes.
    return withoutAngledNote(withoutAngledNote(text)).replace(media.EXPORTER_NOTE, '').trim();
  });
}

/** Drops `IMG-20270104-WA0001.jpg (file attached)` from above its caption. */
function withoutAttachedFile(texts: string[]): string[] {
  const [opening = '', below = ''] = texts;
  if (!/[)>]/.test(opening.slice(-1)) || !media.ATTACHED_FILE.test(opening)) return texts;
  const repeatsName = media.DOCUMENT.test(below) || opening.startsWith(`${below}.`);
  return texts.map((text, n) => (n < (repeatsName ? 2 : 1) ? '' : text));
}

/** Drops a message that is all the app's, and tags such as `[Photo]` above a caption or a reply. */
function withoutPlaceholders(texts: string[], heading: Heading): string[] {
  const { source, mark, stamp } = heading;
  // WhatsApp's exports have no tags, so square brackets there were typed.
  const isWhatsApp = isDashedLog(heading) || (mark?.startsWith('[') && hasSeconds(stamp?.text));
  const hasTags = source !== 'labels' && !isWhatsApp;
  const isAllTheApps = isStockMessage(texts.join('\n').trim(), heading);
  const start = texts.findIndex(text => text && !(hasTags && media.TAG.test(text)));
  return texts.map((text, n) => (isAllTheApps || start < 0 || n < start ? '' : text));
}

const isDashedLog = ({ source, mark }: Heading) => source === 'log' && / [-–] /.test(mark ?? '');

function isStockMessage(text: string, heading: Heading): boolean {
  const { source, speaker } = heading;
  if (text.length > LONGEST_NOTICE) return false;
  if (STOCK_MESSAGE.test(text)) return true;
  // Android's word for a call, or for media that could be viewed only once.
  if (isDashedLog(heading)) return text === 'null';
  if (source === 'labels') return false;
  const isAboutSpeaker =
    (speaker && text.startsWith(speaker) && OWN_EVENT.test(text.slice(speaker.length).trim())) ||
    [` added ${speaker}`, ` removed ${speaker}`].some(ending => text.endsWith(ending));
  return isAboutSpeaker || [media.OMISSION, CHAT_NOTICE, EVENT].some(stock => stock.test(text));
}
