import {
  CAUTIONS,
  type Caution,
  type Goal,
  type Message,
  type OpenerKind,
} from '@wingline/contracts';

import type { ScreenshotSubject } from '../screenshots/reader';
import type { GenerationJob } from './generator';
import { detectLanguage, type Language } from './language';
import { findCaution } from './safety/cautions';
import { measureVoice, type Voice } from './voice';

export type TextRequest = GenerationJob['request'];

/** What the suggestions are for. */
export type Task = Goal | Caution | OpenerKind | 'followUp' | 'bio' | 'improveBio' | 'answerPrompt';

/** What the prompt, the checks and the coach's note all work from. */
export interface Brief {
  request: TextRequest;
  chat: readonly Message[];
  task: Task;
  caution?: Caution;
  voice?: Voice;
  language?: Language;
}

export function subjectOf({ kind }: TextRequest): ScreenshotSubject {
  return kind === 'opener' ? 'profile' : 'chat';
}

/** Whether the task is to say or accept a no, where plain and usual words are the right ones. */
export function isFirm(task: Task): task is Caution | 'letDown' {
  return task === 'letDown' || CAUTIONS.some(caution => caution === task);
}

function chooseTask(request: TextRequest): Task {
  if (request.kind === 'opener') return request.openerKind ?? 'opener';
  if (request.kind === 'bio') {
    if (request.profilePrompt) return 'answerPrompt';
    return request.currentBio ? 'improveBio' : 'bio';
  }
  const goal = request.goal ?? 'keepGoing';
  return goal === 'keepGoing' && request.messages?.at(-1)?.sender === 'me' ? 'followUp' : goal;
}

function languageSample(request: TextRequest, chat: readonly Message[]): string {
  if (request.kind === 'reply') return chat.map(message => message.text).join(' ');
  if (request.kind === 'opener') return request.profileText || request.context || '';
  return [request.currentBio, request.profilePrompt, request.lookingFor].join(' ');
}

/** A caution outranks the goal: nobody is helped to ask out a match who has said no. */
export function withCaution(brief: Brief, caution: Caution | undefined): Brief {
  if (!caution || brief.request.kind !== 'reply') return brief;
  const isLeavingAnyway = caution === 'crude' && brief.task === 'letDown';
  return { ...brief, caution, task: isLeavingAnyway ? 'letDown' : caution };
}

export function createBrief(request: TextRequest): Brief {
  const chat = request.kind === 'reply' ? (request.messages ?? []) : [];
  const brief = {
    request,
    chat,
    task: chooseTask(request),
    voice: measureVoice(chat),
    language: detectLanguage(languageSample(request, chat)),
  };
  return withCaution(brief, findCaution(chat));
}
