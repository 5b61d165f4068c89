import OpenAI from 'openai';

import { ModelRefusal, TransientModelError, type LanguageModel, type Prompt } from './model';
import { translateUpstreamError } from './upstream-error';

export interface OpenAiModelOptions {
  baseUrl: string;
  name: string;
  apiKey?: string;
  /** Null leaves it out, for models that accept none. */
  temperature?: number | null;
  maxTokensField?: 'max_tokens' | 'max_completion_tokens' | 'none';
  /** Added to every request, such as a switch that turns thinking off. Null removes a field. */
  extraBody?: Record<string, unknown>;
}

const DEFAULT_TEMPERATURE = 0.8;

function toMessages(prompt: Prompt): OpenAI.ChatCompletionMessageParam[] {
  const images = prompt.images.map(image => ({
    type: 'image_url' as const,
    image_url: { url: `data:image/jpeg;base64,${image.toString('base64')}` },
  }));
  return [
    { role: 'system', content: prompt.instructions },
    {
      role: 'user',
      content: images.length ? [...images, { type: 'text', text: prompt.input }] : prompt.input,
    },
  ];
}

/** A model behind any server that speaks OpenAI's chat completions API. */
export function createOpenAiModel({
  baseUrl,
  name,
  apiKey,
  temperature = DEFAULT_TEMPERATURE,
  maxTokensField = 'max_tokens',
  extraBody,
}: OpenAiModelOptions): LanguageModel {
  // The client would take an empty address to mean OpenAI's own.
  if (!baseUrl) throw new Error('A model needs a base URL.');

  // Every option is given, or the client would fill it from OPENAI_* variables.
  const client = new OpenAI({
    baseURL: baseUrl,
    // It insists on a key; the null header keeps this one from being sent.
    apiKey: apiKey || 'unused',
    defaultHeaders: apiKey ? {} : { Authorization: null },
    adminAPIKey: null,
    organization: null,
    project: null,
    webhookSecret: null,
    maxRetries: 0,
    // Its log quotes prompts and answers.
    logLevel: 'off',
  });

  const overrides = Object.fromEntries(
    Object.entries(extraBody ?? {}).map(([field, value]) => [field, value ?? undefined])
  );
  const toBody = (prompt: Prompt): OpenAI.ChatCompletionCreateParamsStreaming => ({
    model: name,
    store: false,
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'answer', strict: true, schema: prompt.schema },
    },
    ...(temperature !== null && { temperature }),
    ...(maxTokensField !== 'none' && { [maxTokensField]: prompt.maxTokens }),
    ...overrides,
    messages: toMessages(prompt),
    stream: true,
  });

  return {
    async *stream(prompt, signal) {
      let ending: string | undefined;
      try {
        const chunks = await client.chat.completions.create(toBody(prompt), { signal });
        for await (const chunk of chunks) {
          // Compatible servers leave these out of usage and closing chunks.
          const choice = chunk.choices?.[0];
          if (choice?.delta?.refusal || choice?.finish_reason === 'content_filter') {
            ending = 'refusal';
            break;
          }
          if (choice?.delta?.content) yield choice.delta.content;
          ending = choice?.finish_reason ?? ending;
        }
      } catch (error) {
        signal.throwIfAborted();
        throw translateUpstreamError(error, prompt.images.length > 0);
      }
      if (ending === 'refusal') throw new ModelRefusal();
      if (ending) return;
      // The client ends an aborted or cut stream as if it were whole.
      signal.throwIfAborted();
      throw new TransientModelError('The model server ended its stream without finishing.');
    },
  };
}
