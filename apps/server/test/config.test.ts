import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import {
  parseSettings,
  productionSchema,
  settingsSchema,
  toModelOptions,
  toReaderOptions,
} from '../src/config';

const LEAST = {
  DATABASE_URL: 'postgres://127.0.0.1/wingline',
  MODEL_BASE_URL: 'http://127.0.0.1:8080/v1',
  MODEL_NAME: 'some-model',
  TRUST_PROXY: '1',
  ADDRESS_HASH_KEY: 'a key that the servers share',
};
const parse = settings => parseSettings(productionSchema, { ...LEAST, ...settings });

it('names every missing setting at once', () => {
  expect(() => parseSettings(productionSchema, {})).toThrow(
    /DATABASE_URL is not set.*MODEL_BASE_URL is not set.*MODEL_NAME is not set.*ADDRESS_HASH_KEY is not set.*TRUST_PROXY/s
  );
});

it('limits by default, and leaves the model its own defaults', () => {
  const settings = parse({});

  expect(settings).toMatchObject({ ADDRESS_LIMIT_PER_HOUR: 600, TOTAL_LIMIT_PER_HOUR: 20_000 });
  expect(toModelOptions(settings)).toEqual({ baseUrl: LEAST.MODEL_BASE_URL, name: 'some-model' });
});

it('reads the options of the model and the reader', () => {
  const settings = parse({
    MODEL_TEMPERATURE: 'none',
    MODEL_MAX_TOKENS_FIELD: 'max_completion_tokens',
    MODEL_EXTRA_BODY: '{"top_k":20}',
    SCREENSHOT_READER: 'ocr',
    OCR_LANGUAGES: 'eng, spa+fra',
  });

  expect(toModelOptions(settings)).toMatchObject({
    temperature: null,
    maxTokensField: 'max_completion_tokens',
    extraBody: { top_k: 20 },
  });
  expect(toReaderOptions(settings)).toEqual({ kind: 'ocr', languages: ['eng', 'spa', 'fra'] });
  expect(parse({ MODEL_TEMPERATURE: '0' }).MODEL_TEMPERATURE).toBe(0);
});

it.each([
  ['DATABASE_URL', 'mysql://user:secret@127.0.0.1/wingline'],
  ['MODEL_BASE_URL', 'secret:8080'],
  ['MODEL_ON_PRIVATE_NETWORK', 'secret'],
  ['MODEL_TEMPERATURE', 'secret'],
  ['MODEL_MAX_TOKENS_FIELD', 'secret'],
  ['MODEL_EXTRA_BODY', '["secret"]'],
  ['MODEL_EXTRA_BODY', '{secret'],
  ['MODEL_DEADLINE_MS', '30000'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0'],
  ['TLS_CERT_FILE', 'no/secret.pem'],
  ['TLS_KEY_FILE', import.meta.filename],
  ['TOTAL_LIMIT_PER_HOUR', '0'],
])('refuses a wrong %s (%#) by name, without repeating it', (name, value) => {
  expect(() => parse({ [name]: value })).toThrow(name);
  expect(() => parse({ [name]: value })).not.toThrow('secret');
});

it.each([
  'https://model.example/v1',
  'http://localhost:11434/v1',
  'http://127.0.0.2/v1',
  'http://[::1]:8080/v1',
])('takes the model address %s', MODEL_BASE_URL => {
  expect(parse({ MODEL_BASE_URL })).toMatchObject({ MODEL_BASE_URL });
});

it.each([
  'http://model.example/v1',
  'HTTP://192.0.2.7/v1',
  'http://127.0.0.1.example/v1',
  'http://localhost@model.example/v1',
])('takes %s only on a network declared private', MODEL_BASE_URL => {
  const declared = MODEL_ON_PRIVATE_NETWORK => parse({ MODEL_BASE_URL, MODEL_ON_PRIVATE_NETWORK });

  expect(() => declared(undefined)).toThrow('MODEL_ON_PRIVATE_NETWORK');
  expect(() => declared('false')).toThrow('MODEL_ON_PRIVATE_NETWORK');
  expect(declared('true')).toMatchObject({ MODEL_BASE_URL });
});

it.each(['.env.example', 'docs/OPERATIONS.md'])('%s covers every setting', path => {
  const text = readFileSync(new URL(`../../../${path}`, import.meta.url), 'utf8');

  expect(Object.keys(settingsSchema.shape).filter(name => !text.includes(name))).toEqual([]);
});
