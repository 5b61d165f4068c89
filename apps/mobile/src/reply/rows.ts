import { fitChat } from '@wingline/contracts';

import type { Draft } from '../storage';
import { senderNamed, type PastedMessage } from '../paste';

export type ChatRow = Draft['messages'][number];

export const flipSender = (row: ChatRow): ChatRow => ({
  ...row,
  sender: row.sender === 'me' ? 'them' : 'me',
});

/** Adds a paste after the rows that hold text, keeping the newest that fit. */
export function appendPaste(rows: readonly ChatRow[], pasted: readonly PastedMessage[]) {
  const myName = speakerChosen(rows);
  const added = pasted.map(({ speaker, text }): ChatRow => {
    if (speaker === null) return { sender: 'them', text };
    const sender = senderNamed(speaker);
    return sender
      ? { sender, text }
      : { sender: speaker === myName ? 'me' : 'them', text, speaker };
  });
  return fitChat([...rows.filter(row => row.text.trim()), ...added]);
}

export function speakersIn(rows: readonly ChatRow[]): string[] {
  return [...new Set(rows.flatMap(row => row.speaker ?? []))];
}

export function speakerChosen(rows: readonly ChatRow[]): string | undefined {
  return rows.find(row => row.speaker && row.sender === 'me')?.speaker;
}

export function chooseSpeaker(rows: readonly ChatRow[], myName: string): ChatRow[] {
  return rows.map(row =>
    row.speaker ? { ...row, sender: row.speaker === myName ? 'me' : 'them' } : row
  );
}
