import { setTimeout as sleep } from 'node:timers/promises';

import { LIMITS, REWRITES, TONES, type Kind } from '@wingline/contracts';

import type { Task } from '../src/generation/brief';
import { wording } from '../src/generation/lines/similarity';
import { REWRITES as REWRITE_ORDERS, TASKS } from '../src/generation/prompt/instructions';
import type { LanguageModel, Prompt } from '../src/model/model';
import { ServiceError } from '../src/service-error';
import canned from './canned-lines.json';

export type FakeBehaviour = 'suggestions' | 'no-chat' | 'refusal' | 'rate-limit';

export interface FakeModel extends LanguageModel {
  /** `no-chat` applies to prompts with an image; `rate-limit` is the model's own 429. */
  behaviour: FakeBehaviour;
  /** The wait before an answer starts. */
  delayMs: number;
}

const TASK_LINES: Partial<Record<Task, string[]>> = canned.tasks;
const FIRM_LINES: Partial<Record<Task, string[]>> = canned.firm;
const KINDS: Partial<Record<Task, Kind>> = {
  opener: 'opener',
  pickup: 'opener',
  bio: 'bio',
  improveBio: 'bio',
  answerPrompt: 'bio',
};

/** Every line that suits the prompt, best first: enough to outlast a full list of used lines. */
function linesFor(input: string): string[] {
  const rows = input.split('\n');
  const says = (order: string) => rows.some(row => row.startsWith(order));
  const task = (Object.keys(TASKS) as Task[]).find(name => says(TASKS[name])) ?? 'keepGoing';
  const tone = TONES.find(name => says(`Tone: ${name}`)) ?? 'confident';
  const change = REWRITES.find(name => says(REWRITE_ORDERS[name]));
  const kind = KINDS[task] ?? 'reply';

  const lines = FIRM_LINES[task] ?? [
    ...(change ? canned.rewrites[kind][change] : []),
    ...(task === 'pickup' ? canned.pickup[tone] : (TASK_LINES[task] ?? [])),
    ...canned[kind][tone],
    ...Object.values(canned[kind]).flat(),
    ...canned.rewrites[kind].softer,
  ];
  const unique = [...new Set(lines)];
  return change === 'shorter' ? unique.sort((a, b) => a.length - b.length) : unique;
}

function unusedLines(input: string): string[] {
  const used = wording(input).words;
  const lines: string[] = [];
  for (const line of linesFor(input)) {
    if (!used.includes(wording(line).words)) lines.push(line);
    if (lines.length === LIMITS.suggestions) break;
  }
  return lines;
}

function answer({ input, images, schema }: Prompt, behaviour: FakeBehaviour): object {
  if (behaviour === 'refusal') return { verdict: 'refuse', suggestions: [] };
  const written = { verdict: 'ok', suggestions: unusedLines(input) };
  if (!images.length) return written;
  if (behaviour === 'no-chat') return { shows: 'other' };
  return 'profile' in (schema.properties as object)
    ? { shows: 'profile', profile: canned.read.profile, ...written }
    : { shows: 'chat', messages: canned.read.messages, ...written };
}

/** Answers with canned lines, chosen by reading the prompt as a model would. */
export function createFakeModel(): FakeModel {
  const model: FakeModel = {
    behaviour: 'suggestions',
    delayMs: 0,
    async *stream(prompt, signal) {
      const { behaviour, delayMs } = model;
      if (delayMs) await sleep(delayMs, undefined, { signal }).catch(() => signal.throwIfAborted());
      if (behaviour === 'rate-limit') {
        throw new ServiceError('unavailable', 'The model is unavailable right now.');
      }
      yield JSON.stringify(answer(prompt, behaviour));
    },
  };
  return model;
}
