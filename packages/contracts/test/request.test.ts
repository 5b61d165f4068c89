import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  decodedBytes,
  fitChat,
  generationRequestSchema,
  suggestionLimit,
  suggestionsWanted,
} from '../src';
import { characters, FAMILY, SEEDED, them } from './samples';

const installId = '9f1c2b6e-4a7d-4c3b-8e5f-0a1b2c3d4e5f';
const REPLY = { installId, kind: 'reply', tone: 'funny', messages: [them('hi')] };

const parse = fields => generationRequestSchema.safeParse({ ...REPLY, ...fields });
const faultyFields = fields => [
  ...new Set(parse(fields).error?.issues.map(issue => issue.path[0])),
];

describe('generationRequestSchema', () => {
  test.each([
    ['a typed reply', {}],
    ['a screenshot alone', { messages: undefined, imageBase64: 'AAAA' }],
    ['an opener with only a tone', { kind: 'opener', messages: undefined }],
    ['a bio with one interest', { kind: 'bio', messages: null, interests: ['cooking'] }],
    ['null for what is unused', { context: null, imageBase64: null, bioLength: null }],
    ['a chat at the cap', { messages: Array(8).fill(them(FAMILY.repeat(500))) }],
  ])('accepts %s', (_, fields) => {
    expect(parse(fields).success).toBe(true);
  });

  test.each([
    ['installId', 'is not a UUID', { installId: 'me' }],
    ['kind', 'is unknown', { kind: 'poem' }],
    ['tone', 'is missing', { tone: undefined }],
    ['messages', 'is empty in a reply', { messages: [] }],
    ['messages', 'has a blank row', { messages: [them(' \n')] }],
    ['messages', 'has an unknown sender', { messages: [{ sender: 'system', text: 'hi' }] }],
    [
      'messages',
      'is over the cap',
      { messages: [...Array(8).fill(them('a'.repeat(500))), them('a')] },
    ],
    ['interests', 'is empty in a bio', { kind: 'bio', interests: [] }],
    ['interests', 'has eleven', { interests: Array(11).fill('a') }],
    ['avoid', 'has sixteen', { avoid: Array(16).fill('a') }],
    ['imageBase64', 'comes with a bio', { kind: 'bio', interests: ['a'], imageBase64: 'AAAA' }],
    ['moreImagesBase64', 'comes alone', { moreImagesBase64: ['AAAA'] }],
    [
      'moreImagesBase64',
      'has twelve',
      { imageBase64: 'AAAA', moreImagesBase64: Array(12).fill('AAAA') },
    ],
    ['rewrite', 'asks for an unknown change', { rewrite: { text: 'hi', change: 'louder' } }],
    ['report', 'has no reason', { report: { requestId: 'r' } }],
  ])('names %s when it %s', (field, _, fields) => {
    expect(faultyFields(fields)).toEqual([field]);
  });

  test.each([
    ['context', 300],
    ['lookingFor', 150],
    ['aboutMe', 300],
    ['profileText', 1500],
    ['currentBio', 500],
    ['profilePrompt', 100],
    ['likeThis', 600],
    ['messages', 500, text => [them(text)]],
    ['interests', 30, text => [text]],
  ])('%s takes %i characters and no more', (field, max, wrap = text => text) => {
    expect(faultyFields({ [field]: wrap(FAMILY.repeat(max)) })).toEqual([]);
    expect(faultyFields({ [field]: wrap('a'.repeat(max + 1)) })).toEqual([field]);
  });

  test('trims text, lowers the install ID and drops unknown fields', () => {
    const fields = { installId: installId.toUpperCase(), messages: [them(' hi ')], extra: 1 };
    expect(parse(fields).data).toEqual(REPLY);
  });

  test('refuses a huge list once, not item by item', () => {
    expect(parse({ messages: Array(50_000).fill(0) }).error.issues).toHaveLength(1);
  });

  test('accepts any chat that has been fitted', () => {
    const message = fc
      .tuple(characters(30), fc.nat(60))
      .map(([parts, times]) => them(`a${parts.join('').repeat(times)}`));
    fc.assert(
      fc.property(fc.array(message, { minLength: 1 }), chat => {
        const { messages } = fitChat(chat);
        expect(parse({ messages }).data.messages).toEqual(messages);
      }),
      SEEDED
    );
  });

  test('blames only the field that holds an arbitrary value, and never throws', () => {
    const field = fc.constantFrom(...Object.keys(generationRequestSchema.shape));
    const value = fc.oneof(fc.jsonValue(), fc.array(fc.jsonValue().map(them)));
    fc.assert(
      fc.property(field, value, (name, json) => {
        expect(faultyFields({ [name]: json }).filter(faulty => faulty !== name)).toEqual([]);
      }),
      { ...SEEDED, numRuns: 1000 }
    );
  });
});

test.each([
  [{ kind: 'reply', bioLength: 'medium' }, 200],
  [{ kind: 'opener' }, 200],
  [{ kind: 'bio' }, 150],
  [{ kind: 'bio', bioLength: 'medium' }, 300],
])('a suggestion for %j has at most %i characters', (request, limit) => {
  expect(suggestionLimit(request)).toBe(limit);
});

test('a rewrite asks for one suggestion, and anything else for three', () => {
  const requests = [
    { rewrite: { text: 'hi', change: 'bolder' } },
    { report: { requestId: 'r', reason: 'pushy' } },
    {},
  ];
  expect(requests.map(suggestionsWanted)).toEqual([1, 3, 3]);
});

test('decodedBytes is the size of what was encoded, padded or not', () => {
  fc.assert(
    fc.property(fc.uint8Array(), fc.constantFrom('base64', 'base64url'), (bytes, encoding) => {
      expect(decodedBytes(Buffer.from(bytes).toString(encoding))).toBe(bytes.length);
    }),
    SEEDED
  );
});
