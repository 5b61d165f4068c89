import { fitChat, LIMITS, takeCharacters, type Message } from '@wingline/contracts';

import { intoRows } from '../geometry';
import { textOf, type Page } from '../page';
import { countLetters } from './app-wording';
import { findBlocks } from './blocks';
import { joinPages, type Row } from './join-pages';
import { readNamedChat } from './named-chat';
import { readSidedChat, type Turn } from './sided-chat';
import { place } from './sides';
import { findSpeech } from './speech';
import { findThread } from './thread';

const toRows = (turns: Turn[]): Row[] =>
  turns.flatMap(({ sender, runs }) =>
    intoRows(runs).map((row, index) => ({ sender, text: textOf(row), startsMessage: index === 0 }))
  );

/** The chat across the pages, oldest first and within the caps. Empty when they show none. */
export function readChat(pages: Page[]): Message[] {
  const threads = pages
    .map(findThread)
    .map(thread => ({
      thread,
      speech: findSpeech(thread).map(block => place(block, thread.page.width)),
    }));
  const peers = threads.flatMap(({ speech }) => speech);
  const turns = threads.map(({ thread, speech }) => {
    const named = readNamedChat(thread);
    return named.length > 0 ? named : readSidedChat(thread, speech, peers);
  });
  return fitChat(joinPages(turns.map(toRows))).messages;
}

export function readProfile(pages: Page[]): string {
  const paragraphs = pages.map(page =>
    toRows(
      findBlocks(page).map(block => ({
        sender: 'them',
        runs: block.runs.filter(run => run.confidence > 0.8 && countLetters(run.text) > 3),
      }))
    )
  );
  return takeCharacters(
    joinPages(paragraphs)
      .map(({ text }) => text)
      .join('\n'),
    LIMITS.profileTextChars
  );
}
