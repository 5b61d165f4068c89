import { setTimeout as sleep } from 'node:timers/promises';

import type { LanguageModel } from '../src/model/model';
import { ServiceError } from '../src/service-error';
import { cannedAnswer } from './canned-answer';

type FakeBehaviour = 'suggestions' | 'no-chat' | 'refusal' | 'rate-limit';

interface FakeModel extends LanguageModel {
  /** `no-chat` applies to prompts with an image; `rate-limit` is the model's own 429. */
  behaviour: FakeBehaviour;
  /** The wait before an answer starts. */
  delayMs: number;
}

const REFUSAL = { verdict: 'refuse', reason: 'The stand-in was told to refuse.' };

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
      if (behaviour === 'refusal') yield JSON.stringify(REFUSAL);
      else if (behaviour === 'no-chat' && prompt.images.length) yield '{"verdict":"none"}';
      else yield JSON.stringify(cannedAnswer(prompt));
    },
  };
  return model;
}
