import type { Prompt } from './model';

/** What the operator has set. The probe is not asked about any of it. */
export interface Overrides {
  /** Null leaves it out. */
  temperature?: number | null;
  maxTokensField?: 'max_tokens' | 'max_completion_tokens' | 'none';
  /** Added to every request. Null removes a field. */
  extraBody?: Record<string, unknown>;
}

/** A field of a request that some servers reject. */
export interface Field {
  name: string;
  label: string;
  valueFor(prompt: Prompt): unknown;
}

/** Fields that do the same job, best first. A request can do without them all. */
export type Ladder = Field[];

/** How one server likes to be asked. */
export interface Dialect {
  fields: Field[];
  /** The model thinks before it answers, so its token cap needs room for that. */
  thinks: boolean;
}

const DEFAULT_TEMPERATURE = 0.8;
const THINKING_TOKENS = 4096;

const fixed = (name: string, value: unknown): Field => ({
  name,
  label: `${name}: ${JSON.stringify(value)}`,
  valueFor: () => value,
});
const tokenCap = (name: string): Field => ({
  name,
  label: name,
  valueFor: prompt => prompt.maxTokens,
});

const UNSTORED = fixed('store', false);
const LITTLE_THINKING = ['minimal', 'low'].map(effort => fixed('reasoning_effort', effort));

const strictSchema = (label: string, adapt: (schema: object) => unknown): Field => ({
  name: 'response_format',
  label: `response_format: {"type":"json_schema"}${label}`,
  valueFor: ({ schema }) => ({
    type: 'json_schema',
    json_schema: { name: 'answer', strict: true, schema: adapt(schema) },
  }),
});
const withoutLengths = (schema: object): unknown =>
  JSON.parse(JSON.stringify(schema), (key, value: unknown) =>
    key === 'minItems' || key === 'maxItems' ? undefined : value
  );

const LADDERS: Ladder[] = [
  [tokenCap('max_tokens'), tokenCap('max_completion_tokens')],
  [fixed('reasoning_effort', 'none'), ...LITTLE_THINKING],
  [UNSTORED],
  [
    strictSchema('', schema => schema),
    strictSchema(' without list lengths', withoutLengths),
    fixed('response_format', { type: 'json_object' }),
  ],
  [fixed('temperature', DEFAULT_TEMPERATURE)],
];
const THINKING_SWITCHES: Ladder = [
  fixed('thinking', { type: 'disabled' }),
  fixed('chat_template_kwargs', { enable_thinking: false }),
  fixed('reasoning', { enabled: false }),
];

/** What is left for the probe to find out. */
export function openChoices({ temperature, maxTokensField, extraBody = {} }: Overrides) {
  const settled = Object.keys(extraBody);
  if (temperature !== undefined) settled.push('temperature');
  if (maxTokensField) settled.push('max_tokens');
  const setsThinking = /think|reasoning/.test(JSON.stringify(extraBody));
  if (setsThinking) settled.push('reasoning_effort');
  return {
    ladders: LADDERS.filter(ladder => ladder.every(({ name }) => !settled.includes(name))),
    /** For a model that thinks at any effort. */
    thinkingSwitches: setsThinking ? [] : THINKING_SWITCHES,
  };
}

export type Choices = ReturnType<typeof openChoices>;

export const bestOf = (ladders: Ladder[]) => ladders.flatMap(ladder => ladder.slice(0, 1));

export const asksForThinking = (fields: Field[]) =>
  fields.some(field => LITTLE_THINKING.includes(field));

/** What to try, in order, while nothing is known. Every server takes the last. */
export function guessDialects({ ladders }: Choices): [Dialect, ...Dialect[]] {
  const best = bestOf(ladders);
  const using = (fields: Field[]) => ({ fields, thinks: false });
  return [using(best), using(best.filter(field => field === UNSTORED)), using([])];
}

/** The dialect less a field that one prompt was rejected for. `store` is never given up so. */
export function withoutField(dialect: Dialect, name: string | undefined): Dialect | undefined {
  if (!name || name === UNSTORED.name) return undefined;
  return { ...dialect, fields: dialect.fields.filter(field => field.name !== name) };
}

function toMessages({ instructions, images, input }: Prompt) {
  const pictures = images.map(image => ({
    type: 'image_url',
    image_url: { url: `data:image/jpeg;base64,${image.toString('base64')}` },
  }));
  // Servers refuse json_object unless a message has that word in it.
  const system = /json/i.test(instructions) ? instructions : `${instructions}\nAnswer in JSON.`;
  return [
    { role: 'system', content: system },
    { role: 'user', content: images.length ? [...pictures, { type: 'text', text: input }] : input },
  ];
}

export function toRequestBody(prompt: Prompt, dialect: Dialect, overrides: Overrides) {
  const { temperature, maxTokensField = 'none', extraBody = {} } = overrides;
  const maxTokens = prompt.maxTokens + (dialect.thinks ? THINKING_TOKENS : 0);
  const body: Record<string, unknown> = { temperature: temperature ?? undefined };
  if (maxTokensField !== 'none') body[maxTokensField] = maxTokens;
  for (const field of dialect.fields) body[field.name] = field.valueFor({ ...prompt, maxTokens });
  for (const [name, value] of Object.entries(extraBody)) body[name] = value ?? undefined;
  return { ...body, messages: toMessages(prompt), stream: true };
}
