import { fitsIn, suggestionLimit, suggestionsWanted } from '@wingline/contracts';

import { ModelRefusal, TransientModelError, type LanguageModel, type Prompt } from '../model/model';
import type { ScreenshotReader } from '../screenshots/reader';
import { ServiceError } from '../service-error';
import { readingIn, type Answer } from './answer/answer';
import { readAnswer } from './answer/read-answer';
import { createBrief, withReading } from './brief';
import { backstop } from './checks/backstop';
import { createStallWatch, DEFAULT_DEADLINE_MS, withinDeadline } from './deadline';
import { UnusableAnswer, type Generate, type GenerationOutcome } from './generator';
import { buildPrompt } from './prompt/build-prompt';
import { createSender } from './response/stream';
import { toOutcome } from './response/to-outcome';

export interface GeneratorOptions {
  model: LanguageModel;
  reader: ScreenshotReader;
  /** Covers reading the screenshots and both tries. */
  deadlineMs?: number;
}

function explainNothing(answers: readonly Answer[], limit: number): ServiceError {
  const written = answers.flatMap(({ suggestions = [] }) => suggestions);
  if (written.length > 0 && written.every(line => !fitsIn(line, limit))) {
    return new UnusableAnswer('too_long', `Every suggestion was over ${limit} characters.`);
  }
  const hint = 'Two answers held no verdict or no usable suggestion. Run npm run model:check.';
  return new UnusableAnswer('model_failed', 'The model wrote nothing usable.', { hint });
}

export function createGenerator({
  model,
  reader,
  deadlineMs = DEFAULT_DEADLINE_MS,
}: GeneratorOptions): Generate {
  return async ({ request, images, signal: client, spentMs = 0, onModelCall, onSuggestion }) => {
    const send = createSender(onSuggestion);
    const wanted = suggestionsWanted(request);
    const isEnough = (soFar: GenerationOutcome) =>
      soFar.refused ||
      soFar.noConversation ||
      (soFar.suggestions.length >= wanted && !soFar.alreadyShortest);

    let brief = createBrief(request);
    const subject = brief.task.reads?.subject;
    // Code's own verdicts stand in this list beside the model's answers, and the gravest wins.
    const answers: Answer[] = [backstop(brief)];
    const outcome = () => toOutcome(brief, answers);

    async function ask(prompt: Prompt, deadline: AbortSignal): Promise<void> {
      deadline.throwIfAborted();
      onModelCall?.();
      const place = answers.push({}) - 1;
      const watch = createStallWatch(deadline);
      let isAllSent = false;
      try {
        for await (const answer of readAnswer(watch.over(model.stream(prompt, watch.signal)))) {
          deadline.throwIfAborted();
          answers[place] = answer;
          if (brief.reading?.found === 'images') {
            const reading = readingIn(answer, subject);
            if (reading) brief = withReading(brief, reading);
            answers.push(backstop(brief, answer));
          }
          if (isAllSent) continue;
          const soFar = outcome();
          send(soFar);
          isAllSent = isEnough(soFar);
          if (isAllSent || (answer.suggestions?.length ?? 0) >= wanted) watch.start();
        }
      } catch (error) {
        if (!(error instanceof ModelRefusal)) throw error;
        answers.push({ verdict: 'refuse' });
      }
    }

    async function run(deadline: AbortSignal): Promise<void> {
      if (images.length && subject && !outcome().refused) {
        brief = withReading(brief, await reader.read(images, subject, deadline));
        answers.push(backstop(brief));
      }
      if (isEnough(outcome())) return;

      await ask(buildPrompt(brief), deadline).catch((error: unknown) => {
        if (!(error instanceof TransientModelError)) throw error;
      });
      const first = outcome();
      if (!isEnough(first)) await ask(buildPrompt(brief, first), deadline);
    }

    const failure = await withinDeadline(deadlineMs - spentMs, client, run).catch(
      (error: unknown) => {
        if (client.aborted || !(error instanceof ServiceError)) throw error;
        return error;
      }
    );

    // Whatever passed the checks before a failure is still worth having.
    const result = outcome();
    if (isEnough(result) || result.suggestions.length) return result;
    throw failure ?? explainNothing(answers, suggestionLimit(request));
  };
}
