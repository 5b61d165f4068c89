import { readFileSync } from 'node:fs';

import { LIMITS } from '@wingline/contracts';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';

import type { Environment } from './environment';

const required = (expected: string) => (issue: { input?: unknown }) =>
  issue.input === undefined ? 'is not set' : `must be ${expected}`;

const whole = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

const oneOf = <const Value extends string>(...values: [Value, ...Value[]]) =>
  z.enum(values, `must be one of ${values.join(', ')}`);

const converted = <Value>(convert: (text: string) => Value, message: string) =>
  z.string().transform((text, context) => {
    try {
      return convert(text);
    } catch {
      context.addIssue(message);
      return z.NEVER;
    }
  });

const port = whole(0, 65_535);
const count = whole(1, 1_000_000_000);
const file = converted(path => readFileSync(path), 'must name a file that can be read');
const jsonObject = converted(
  text => z.record(z.string(), z.unknown()).parse(JSON.parse(text)),
  'must be a JSON object'
);
const temperature = converted(
  text => (text === 'none' ? null : z.coerce.number().min(0).max(2).parse(text)),
  'must be a number from 0 to 2, or none'
);

/** Every setting, as docs/OPERATIONS.md describes it. */
export const settingsSchema = z.object({
  DATABASE_URL: z
    .string({ error: required('text') })
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),

  MODEL_BASE_URL: z.url({ protocol: /^https?$/, error: required('an http(s):// address') }),
  MODEL_NAME: z.string({ error: required('text') }),
  MODEL_API_KEY: z.string().optional(),
  MODEL_ON_PRIVATE_NETWORK: z.stringbool('must be true or false').default(false),
  MODEL_TEMPERATURE: temperature.optional(),
  MODEL_MAX_TOKENS_FIELD: oneOf('max_tokens', 'max_completion_tokens', 'none').optional(),
  MODEL_EXTRA_BODY: jsonObject.optional(),
  MODEL_DEADLINE_MS: whole(1, LIMITS.clientTimeoutMs - 1).optional(),

  SCREENSHOT_READER: oneOf('model', 'ocr').default('model'),
  OCR_LANGUAGES: z
    .string()
    .transform(text => text.split(/[\s,+]+/).filter(Boolean))
    .optional(),
  OCR_LANGUAGE_DIR: z.string().optional(),

  HOST: z.string().optional(),
  PORT: port.default(8787),
  TLS_CERT_FILE: file.optional(),
  TLS_KEY_FILE: file.optional(),
  TRUST_PROXY: whole(0, 10).default(0),

  ADDRESS_HASH_KEY: z.string().optional(),
  ADDRESS_LIMIT_PER_HOUR: count.default(600),
  TOTAL_LIMIT_PER_HOUR: count.default(20_000),
  MAX_REQUESTS_IN_FLIGHT: count.default(2000),
  MAX_MEGABYTES_IN_FLIGHT: whole(16, 65_536).default(48),

  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  LOG_LEVEL: oneOf('trace', 'debug', 'info', 'warn', 'error', 'silent').default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

function isThisMachine(hostname: string): boolean {
  const host = hostname.replace(/^\[|\]$/g, '');
  if (!ipaddr.isValid(host)) return host === 'localhost';
  return ['loopback', 'unspecified'].includes(ipaddr.process(host).range());
}

/** The app tells its users that their chat travels encrypted. */
function keepsChatsPrivate({ MODEL_BASE_URL: url, MODEL_ON_PRIVATE_NETWORK }: Settings): boolean {
  // An address that cannot be read is reported under its own name.
  if (MODEL_ON_PRIVATE_NETWORK || !URL.canParse(url)) return true;
  const { protocol, hostname } = new URL(url);
  return protocol !== 'http:' || isThisMachine(hostname);
}

// These run even when another setting is wrong, so that one start names every problem.
const always = () => true;

export const productionSchema = settingsSchema
  .extend({ ADDRESS_HASH_KEY: z.string('is not set. Make one with: openssl rand -hex 32') })
  .refine(keepsChatsPrivate, {
    error:
      'MODEL_BASE_URL must be https:// or on this machine. ' +
      'If only a private network lies between, set MODEL_ON_PRIVATE_NETWORK=true',
    when: always,
  })
  .refine(settings => !settings.TLS_CERT_FILE === !settings.TLS_KEY_FILE, {
    error: 'TLS_CERT_FILE and TLS_KEY_FILE must be set together',
    when: always,
  })
  .refine(settings => settings.TLS_CERT_FILE || settings.TLS_KEY_FILE || settings.TRUST_PROXY, {
    error: 'Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY if a proxy in front serves HTTPS',
    when: always,
  });

/** Throws an error that names each wrong setting and never its value, which may be a secret. */
export function parseSettings<Parsed>(schema: z.ZodType<Parsed>, environment: Environment): Parsed {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => [...path, message].join(' '));
  throw new Error(['Check these settings (see .env.example):', ...problems].join('\n  '));
}

export const toModelOptions = (settings: Omit<Settings, 'DATABASE_URL'>) => ({
  baseUrl: settings.MODEL_BASE_URL,
  name: settings.MODEL_NAME,
  apiKey: settings.MODEL_API_KEY,
  temperature: settings.MODEL_TEMPERATURE,
  maxTokensField: settings.MODEL_MAX_TOKENS_FIELD,
  extraBody: settings.MODEL_EXTRA_BODY,
});

export const toReaderOptions = (
  settings: Pick<Settings, 'SCREENSHOT_READER' | 'OCR_LANGUAGES' | 'OCR_LANGUAGE_DIR'>
) => ({
  kind: settings.SCREENSHOT_READER,
  languages: settings.OCR_LANGUAGES,
  languageDir: settings.OCR_LANGUAGE_DIR,
});
