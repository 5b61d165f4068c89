import { LIMITS } from '@wingline/contracts';

import { ModelRefusal, TransientModelError, type LanguageModel } from '../model/model';
import type { ScreenshotReader } from '../screenshots/reader';
import { ServiceError } from '../service-error';
import { parseAnswer } from './answer-parser';
import { subjectOf } from './brief';
import { DEFAULT_DEADLINE_MS, withinDeadline } from './deadline';
import { Draft } from './draft';
import type { Generate } from './generator';
import { buildPrompt } from './prompt/build-prompt';

export interface GeneratorOptions {
  model: LanguageModel;
  reader: ScreenshotReader;
  /** Covers reading the screenshots and both tries. */
  deadlineMs?: number;
}

export function createGenerator({
  model,
  reader,
  deadlineMs = DEFAULT_DEADLINE_MS,
}: GeneratorOptions): Generate {
  async function ask(draft: Draft, isRetry: boolean, signal: AbortSignal): Promise<void> {
    signal.throwIfAborted();
    const prompt = buildPrompt(draft.brief, draft.unreadImages, isRetry);
    try {
      for await (const part of parseAnswer(
        model.stream(prompt, signal),
        prompt.images.length > 0
      )) {
        signal.throwIfAborted();
        draft.take(part);
        // An answer that is all but over is read to its end, so that its connection can be reused.
        const isLastPart = 'position' in part && part.position === LIMITS.suggestions - 1;
        if (draft.isSettled && !isLastPart) return;
      }
    } catch (error) {
      if (error instanceof ModelRefusal) draft.take({ verdict: 'refuse' });
      else if (isRetry || !(error instanceof TransientModelError)) throw error;
    }
  }

  return async ({ request, images, signal: client, onSuggestion, onModelCall, spentMs = 0 }) => {
    const draft = new Draft(request, onSuggestion);
    let failure: ServiceError | undefined;
    try {
      await withinDeadline(deadlineMs - spentMs, client, async signal => {
        if (images.length && !draft.isSettled) {
          draft.take({ reading: await reader.read(images, subjectOf(request), signal) });
        }
        if (!draft.isSettled) onModelCall?.();
        if (!draft.isSettled) await ask(draft, false, signal);
        if (!draft.isSettled) await ask(draft, true, signal);
      });
    } catch (error) {
      if (client.aborted || !(error instanceof ServiceError)) throw error;
      failure = error;
    }

    // Whatever passed the checks before a failure is still worth having.
    const outcome = draft.finish();
    if (outcome) return outcome;
    const hint = 'Two answers held no usable suggestion. Check that the model can follow a schema.';
    throw failure ?? new ServiceError('model_failed', 'The model wrote nothing usable.', { hint });
  };
}
