import { fitChat, joinChats, LIMITS, takeCharacters, type RequestKind } from '@wingline/contracts';

import type { Reading } from '../screenshots/reader';
import type { TextRequest } from './generator';
import { createMasks, type Masks } from './prompt/masks';
import { bio } from './tasks/bio';
import { check } from './tasks/check';
import { date } from './tasks/date';
import { opener } from './tasks/opener';
import { practice } from './tasks/practice';
import { reply } from './tasks/reply';
import { review } from './tasks/review';
import type { Task } from './tasks/task';

/** What the prompt and the checks both work from. */
export interface Brief {
  /** With whatever was read from its screenshots. */
  request: TextRequest;
  task: Task;
  reading?: Reading;
  masks: Masks;
}

const TASKS: Record<RequestKind, (request: TextRequest, isUnread: boolean) => Task> = {
  reply: (request, isUnread) =>
    request.draft && !request.rewrite ? check(request) : reply(request, isUnread),
  opener,
  bio,
  practice,
  review,
  date,
};

export function createBrief(request: TextRequest): Brief {
  return { request, task: TASKS[request.kind](request, false), masks: createMasks() };
}

export function withReading(brief: Brief, reading: Reading): Brief {
  const request = { ...brief.request };
  if (reading.found === 'chat') {
    request.messages = fitChat(joinChats(request.messages ?? [], reading.messages)).messages;
  }
  if (reading.found === 'profile') {
    request.profileText = takeCharacters(reading.text, LIMITS.profileTextChars);
  }
  const task = TASKS[request.kind](request, reading.found === 'images');
  return { ...brief, request, task, reading };
}
