import { fitChat, joinChats, type Sender } from '@wingline/contracts';

import { namesAgree } from '../matches';
import { senderNamed, type Paste } from '../paste';
import type { Draft } from '../storage';

type Rows = Draft['messages'];
export type PastedChat = Pick<Draft, 'messages' | 'mySpeaker' | 'theirName'>;

export const NEITHER = '';

export const speakersIn = (rows: Rows): string[] => [
  ...new Set(rows.flatMap(row => row.speaker ?? [])),
];

const filled = (rows: Rows) => rows.filter(row => row.text.trim());

/** A phone number is no name to file anyone under. */
const asName = (label: string | null | undefined) => (label && /\p{L}/u.test(label) ? label : null);

/** The one speaker who is not the user, or else a name that came from elsewhere. */
function theirNameIn(rows: Rows, mySpeaker: string | null, known: string | null) {
  const speakers = speakersIn(rows);
  const others = speakers.filter(name => name !== mySpeaker);
  if (mySpeaker !== null && others.length === 1) return asName(others[0]);
  return known && speakers.includes(known) ? null : known;
}

export function chooseSpeaker({ messages, theirName }: PastedChat, mySpeaker: string): PastedChat {
  return {
    mySpeaker,
    theirName: theirNameIn(messages, mySpeaker, theirName),
    messages: messages.map(row =>
      row.speaker ? { ...row, sender: row.speaker === mySpeaker ? 'me' : 'them' } : row
    ),
  };
}

/** Gives each row its label back, for labels that were not names after all. */
export const withLabelsAsText = ({ messages }: PastedChat): PastedChat => ({
  mySpeaker: null,
  theirName: null,
  messages: messages.map(({ speaker, ...row }) =>
    speaker ? { ...row, text: `${speaker}: ${row.text}` } : row
  ),
});

/** Rows as the user edited them. Who they say is the user, and so who the match is, follows. */
export function withRows({ mySpeaker, theirName }: PastedChat, messages: Rows): PastedChat {
  if (filled(messages).length === 0) {
    // Once a chat has gone, its name must not label the next.
    const unnamed = messages.map(row => (row.speaker ? { ...row, speaker: undefined } : row));
    return { messages: unnamed, mySpeaker, theirName: null };
  }
  const [mine = [], theirs = []] = (['me', 'them'] as const).map(side =>
    speakersIn(messages.filter(({ sender }) => sender === side))
  );
  const isPlain = mine.length <= 1 && !mine.some(name => theirs.includes(name));
  const shown = mine[0] ?? (mySpeaker && theirs.includes(mySpeaker) ? NEITHER : mySpeaker);
  return isPlain && shown !== mySpeaker
    ? { messages, mySpeaker: shown, theirName: theirNameIn(messages, shown, theirName) }
    : { messages, mySpeaker, theirName };
}

/** Which speaker is the user, where that is plain without asking. */
function knownSpeaker(
  chat: PastedChat,
  rows: Rows,
  paste: Paste,
  matchName?: string
): string | null {
  const speakers = speakersIn(rows);
  const answered = speakersIn(filled(chat.messages));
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

/** The row that a chat was pasted into. Lines that name no one take its side. */
export interface PasteTarget {
  index: number;
  sender: Sender;
}

/** Merges a paste into the rows that hold text. `cut` counts older messages that did not fit. */
export function addPaste(
  chat: PastedChat,
  paste: Paste,
  { matchName, into }: { matchName?: string; into?: PasteTarget } = {}
): { chat: PastedChat; cut: number } {
  // Cut first, since a whole export takes seconds to merge.
  const added = fitChat(
    paste.messages.map(({ speaker, text }): Rows[number] => {
      if (speaker === null) return { sender: into?.sender ?? 'them', text };
      const named = senderNamed(speaker);
      return named
        ? { sender: named, text }
        : { sender: speaker === chat.mySpeaker ? 'me' : 'them', text, speaker };
    })
  );
  const place = (into?.index ?? chat.messages.length) + 1;
  const [above, below] = [
    filled(chat.messages.slice(0, place)),
    filled(chat.messages.slice(place)),
  ];
  const { messages, leftOut } = fitChat(joinChats(above, added.messages, below));

  const mySpeaker = knownSpeaker(chat, messages, paste, matchName);
  const known = asName(paste.heading) ?? (filled(chat.messages)[0] ? chat.theirName : null);
  const joined = { messages, mySpeaker, theirName: theirNameIn(messages, mySpeaker, known) };
  // Sides that the user has switched by hand stay so, unless the speaker is news.
  const isNews = mySpeaker !== null && mySpeaker !== chat.mySpeaker;
  return {
    chat: isNews ? chooseSpeaker(joined, mySpeaker) : joined,
    cut: Math.max(added.leftOut, leftOut),
  };
}
