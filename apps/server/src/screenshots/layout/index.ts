import type { Message } from '@wingline/contracts';

import { intoRows } from '../geometry';
import { textOf, type Page } from '../page';

import { joinPages, type Row } from './join-pages';
import { readNamedChat, withNamedSenders } from './named-chat';
import { findParagraphs } from './profile';
import { readSidedChat, type Turn } from './sided-chat';
import { place } from './sides';
import { findSpeech } from './speech';
import { findThread } from './thread';

const toRows = (turns: Turn[]): Row[] =>
  turns.flatMap(({ sender, runs }) =>
    intoRows(runs).map((row, index) => ({ sender, text: textOf(row), startsMessage: index === 0 }))
  );

/** The chat across the pages, oldest first. Empty when they show none. */
export function readChat(pages: Page[]): Message[] {
  const threads = pages.map(findThread).map(thread => ({
    thread,
    speech: findSpeech(thread).map(block => place(block, thread.page)),
  }));
  const peers = threads.flatMap(({ speech }) => speech);
  const turns = threads.map(({ thread, speech }) => {
    const named = readNamedChat(thread);
    return named.length > 0
      ? named
      : withNamedSenders(readSidedChat(thread, speech, peers), thread);
  });
  return joinPages(turns.map(toRows));
}

/** A paragraph on each line. Empty when the pages hold no readable text. */
export function readProfile(pages: Page[]): string {
  const rows = pages.map(page =>
    toRows(findParagraphs(page).map(runs => ({ sender: 'them', runs })))
  );
  const paragraphs = joinPages(rows).map(({ text }) => text);
  return paragraphs.join('\n');
}
