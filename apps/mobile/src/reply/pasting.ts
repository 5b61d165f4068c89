import { fitChat, joinChats, LIMITS } from '@wingline/contracts';

import { namesAgree } from '../matches';
import { senderNamed, type Paste } from '../paste';
import type { Draft } from '../storage';

type Rows = Draft['messages'];
export type PastedChat = Pick<Draft, 'messages' | 'mySpeaker' | 'theirName'>;

export const NEITHER = '';
const COMPARED_CHARS = 200;
const STAMPED_LINE = /\d[:.]\d\d[^:]{1,60}: \S/;

export const speakersIn = (rows: Rows): string[] => [
  ...new Set(rows.flatMap(row => row.speaker ?? [])),
];

export function chooseSpeaker(rows: Rows, mySpeaker: string): PastedChat {
  const [other, ...more] = speakersIn(rows).filter(name => name !== mySpeaker);
  return {
    mySpeaker,
    // A phone number is no name to file anyone under.
    theirName: other && more.length === 0 && /\p{L}/u.test(other) ? other : null,
    messages: rows.map(row =>
      row.speaker ? { ...row, sender: row.speaker === mySpeaker ? 'me' : 'them' } : row
    ),
  };
}

/** Which speaker is the user, where that is plain without asking. */
function knownSpeaker(
  chat: PastedChat,
  rows: Rows,
  paste: Paste,
  matchName?: string
): string | null {
  const speakers = speakersIn(rows);
  const answered = speakersIn(chat.messages);
  if (chat.mySpeaker && speakers.includes(chat.mySpeaker)) return chat.mySpeaker;
  if (chat.mySpeaker === NEITHER && speakers.every(name => answered.includes(name))) return NEITHER;
  if (paste.messages.some(({ speaker }) => speaker && senderNamed(speaker) === 'me'))
    return NEITHER;

  const theirs = matchName ?? paste.heading;
  const others = speakers.filter(name => !theirs || !namesAgree(name, theirs));
  return speakers.length - others.length === 1 && others.length <= 1
    ? (others[0] ?? NEITHER)
    : null;
}

interface PasteOptions {
  matchName?: string;
  /** The side of lines that name no one. */
  sender?: Rows[number]['sender'];
}

/** Merges a paste into the rows that hold text, keeping the newest that fit. */
export function addPaste(
  chat: PastedChat,
  paste: Paste,
  { matchName, sender = 'them' }: PasteOptions = {}
) {
  const added = paste.messages.map(({ speaker, text }): Rows[number] => {
    if (speaker === null) return { sender, text };
    const named = senderNamed(speaker);
    return named
      ? { sender: named, text }
      : { sender: speaker === chat.mySpeaker ? 'me' : 'them', text, speaker };
  });
  const typed = chat.messages.filter(row => row.text.trim());
  const { messages, leftOut } = fitChat(joinChats(typed, added));

  const mine = knownSpeaker(chat, messages, paste, matchName);
  const isNews = mine !== null && mine !== chat.mySpeaker;
  const sided = isNews
    ? chooseSpeaker(messages, mine)
    : { messages, mySpeaker: mine, theirName: null };
  const heading = paste.heading && /\p{L}/u.test(paste.heading) ? paste.heading : null;
  return {
    chat: { ...sided, theirName: sided.theirName ?? heading ?? (typed[0] ? chat.theirName : null) },
    cut: leftOut,
  };
}

/** Parts what one edit put into a field from the text that it left there. */
export function splitEdit(before: string, after: string): { inserted: string; kept: string } {
  let start = 0;
  while (start < before.length && before[start] === after[start]) start += 1;
  const isInsertion = after.length > before.length && after.endsWith(before.slice(start));
  return isInsertion
    ? { inserted: after.slice(start, start + after.length - before.length), kept: before }
    : { inserted: after, kept: '' };
}

/** Whether one edit put a chat into a field, as opposed to a few letters or one message. */
export function isBulkPaste(before: string, after: string): boolean {
  if (Math.abs(after.length - before.length) <= 1) return false;
  const known = new Set(before.split(/[\r\n]+/));
  const { inserted, kept } = splitEdit(before, after);
  const lines = inserted.split(/[\r\n]+/).filter(line => line.trim() && (kept || !known.has(line)));
  return (
    lines.length > 1 ||
    after.length - before.length > LIMITS.messageChars ||
    (STAMPED_LINE.test(inserted) && !STAMPED_LINE.test(before))
  );
}

/** Completes a full field's text from the paste that filled it. Null if that was other text. */
export function completePaste(cut: string, clipboard: string): string | null {
  const [field = '', copied = ''] = [cut, clipboard].map(text => text.replace(/\r\n?/g, '\n'));
  const start =
    copied.length > COMPARED_CHARS ? field.indexOf(copied.slice(0, COMPARED_CHARS)) : -1;
  return start < 0 ? null : field.slice(0, start) + copied;
}
