import type { Logger } from '../logger';
import { toServiceError } from '../service-error';
import { createChatClient, type CallOptions } from './chat-client';
import { readCompletion, ThinkingOverran } from './completion';
import {
  guessDialects,
  openChoices,
  toRequestBody,
  withoutField,
  type Dialect,
  type Overrides,
} from './dialect';
import { joinImages } from './join-images';
import { learnOnce } from './learn-once';
import { TransientModelError, type LanguageModel, type Prompt } from './model';
import { probeDialect, probeImageCap } from './probe';
import { RequestRejected, translateUpstreamError } from './upstream-error';

interface OpenAiModelOptions extends Overrides {
  baseUrl: string;
  name: string;
  apiKey?: string;
}

/** `stream` learns what it needs by itself. These start that early, and are safe to leave alone. */
export interface ProbedModel extends LanguageModel {
  learnDialect(): Promise<Dialect>;
  learnImageCap(): Promise<number>;
}

/** The longest that a probe holds up a user. A dialect can be guessed; a cap on images cannot. */
const PATIENCE_MS = { dialect: 2000, imageCap: 15_000 };

/** A model behind any server that speaks the chat completions API. */
export function createOpenAiModel(
  { baseUrl, name, apiKey, ...overrides }: OpenAiModelOptions,
  logger?: Logger
): ProbedModel {
  const post = createChatClient(baseUrl, apiKey);
  const choices = openChoices(overrides);

  async function* ask(prompt: Prompt, dialect: Dialect, options: CallOptions) {
    try {
      const body = { model: name, ...toRequestBody(prompt, dialect, overrides) };
      yield* readCompletion(await post(body, options));
    } catch (error) {
      options.signal.throwIfAborted();
      throw translateUpstreamError(error, { prompt, fields: dialect.fields });
    }
  }

  async function probeAndLog(): Promise<Dialect> {
    try {
      const { fields, thinks } = await probeDialect(ask, choices);
      logger?.info({ fields: fields.map(field => field.label), thinks }, 'probed the model');
      return { fields, thinks };
    } catch (cause) {
      const { hint } = toServiceError(cause).details;
      logger?.warn({ hint, cause }, 'could not probe the model');
      throw cause;
    }
  }

  const learned = learnOnce(probeAndLog, PATIENCE_MS.dialect);
  const imageCap = learnOnce(
    () => probeImageCap(ask, learned.known()?.fields ?? []),
    PATIENCE_MS.imageCap
  );

  /** Tries the dialects in turn. A refit holds for this prompt alone: only probes are remembered. */
  async function* answer(
    whole: Prompt,
    [dialect, ...others]: [Dialect, ...Dialect[]],
    signal: AbortSignal
  ): AsyncGenerator<string, void> {
    const prompt = await joinImages(whole, imageCap.known() ?? Infinity, signal);
    let hasWritten = false;
    try {
      for await (const { text } of ask(prompt, dialect, { signal })) {
        hasWritten ||= text !== '';
        if (text) yield text;
      }
    } catch (error) {
      if (error instanceof ThinkingOverran && !dialect.thinks) {
        return yield* answer(whole, [{ ...dialect, thinks: true }], signal);
      }
      if (!(error instanceof RequestRejected)) throw error;
      if (hasWritten)
        throw new TransientModelError('The model server broke off its answer.', error);

      const sent = prompt.images.length;
      const sentTooMany = sent > 1 && sent > ((await imageCap.soon(signal)) ?? Infinity);
      const next = sentTooMany ? dialect : (others.shift() ?? withoutField(dialect, error.field));
      if (!next) throw error;
      yield* answer(whole, [next, ...others], signal);
    }
  }

  return {
    learnDialect: learned.learn,
    learnImageCap: imageCap.learn,
    async *stream(prompt, signal) {
      const dialect = await learned.soon(signal);
      yield* answer(prompt, dialect ? [dialect] : guessDialects(choices), signal);
    },
  };
}
