import { joinChats } from '@wingline/contracts';

import { gapAcross, intoRows, overlaps } from '../geometry';
import { countLetters, type Page, type Word } from '../page';
import type { Reading } from '../reader';
import { runsIn } from './blocks';
import { readNamedChat } from './named-chat';
import { isLegible, type Run } from './runs';
import { readSidedChat } from './sided-chat';
import { findSpeech } from './speech';
import { findThread } from './thread';
import { findUnread } from './unread';
import { isSentence, isWordy, nameIn } from './wording';

function readPage(page: Page) {
  const thread = findThread(page);
  const unread = findUnread(thread);
  const figures = thread.figures.filter(figure => !unread.some(block => overlaps(block, figure)));
  const read = { ...thread, figures, blocks: thread.blocks.filter(b => !unread.includes(b)) };
  const [speech, named] = [findSpeech(read), readNamedChat(read)];
  const hasBubbles = speech.some(block => block.isBubble && isWordy(block));
  const isNamed = named.some(({ sender }) => sender === 'me' || !hasBubbles);
  return { messages: isNamed ? named : readSidedChat(read, speech), name: thread.name, unread };
}

export function readChat(pages: Page[]): Reading {
  const parts = pages.map(readPage);
  const messages = joinChats(...parts.map(part => part.messages));
  const name = parts.find(part => part.name && part.messages.length > 0)?.name;
  const cause = parts.some(part => part.unread.length > 0) && { unreadScript: true };
  if (messages.length === 0) return { found: 'nothing', ...cause };
  return { found: 'chat', messages, ...(name && { name }), ...cause };
}

const SPACE = 0.45; // In font sizes: the widest gap between the words of one phrase.
/** An age that stands between icons gets a line of its own, where the age check looks for it. */
function withLoneAge({ words, text }: Run): string {
  const isApart = (a: Word) => words.every(b => a === b || gapAcross(a, b) > a.size * SPACE);
  const hasAge = words.some(word => /^\d\d$/.test(word.text) && isApart(word));
  return hasAge ? text.replace(/ ?\b(\d\d)\b ?/, '\n$1\n').trim() : text;
}

/** Every readable line below the status bar, in reading order. */
export function readProfile(pages: Page[]): Reading {
  const threads = pages.map(findThread);
  const unread = threads.flatMap(findUnread);
  const parts = threads.map(({ all, clock }) =>
    intoRows(runsIn(all.filter(block => !(unread.includes(block) && isWordy(block)))))
      .flat()
      .filter(run => run.top >= (clock?.bottom ?? 0) && countLetters(run.text) > 1)
      .filter(run => isLegible(run) || isSentence(run))
      .map(run => ({ ...run, text: withLoneAge(run), sender: 'them' as const }))
  );
  const lines = joinChats(...parts);
  const name = lines.slice(0, 3).map(nameIn).find(Boolean);
  if (!lines.some(isWordy)) return { found: 'nothing', ...(unread[0] && { unreadScript: true }) };
  return { found: 'profile', text: lines.map(line => line.text).join('\n'), ...(name && { name }) };
}
