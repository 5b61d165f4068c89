import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { countCharacters, countChatCharacters, fitChat, splitLongText, toTranscript } from '../src';
import { characters, FAMILY, me, SEEDED, them } from './samples';

const ink = texts => texts.join('').replace(/\s/g, '');
const textsOf = messages => messages.map(message => message.text);
const longText = fc
  .tuple(characters(30), fc.nat(60))
  .map(([parts, times]) => parts.join('').repeat(times));

describe('splitLongText', () => {
  test.each([
    ['blank text', ' \n ', []],
    ['text at the limit', ` ${'a'.repeat(500)} `, ['a'.repeat(500)]],
    ['words', `${'a'.repeat(490)} ${'b'.repeat(20)}`, ['a'.repeat(490), 'b'.repeat(20)]],
    ['one long word', `a ${'b'.repeat(500)}`, [`a ${'b'.repeat(498)}`, 'bb']],
    ['emoji', FAMILY.repeat(501), [FAMILY.repeat(500), FAMILY]],
  ])('splits %s', (_, text, rows) => {
    expect(splitLongText(text)).toEqual(rows);
  });

  test('gets through one character that is itself over the limit', () => {
    const pile = `a${'\u0301'.repeat(9000)}`;
    const rows = splitLongText(pile);
    expect(rows.join('')).toBe(pile);
    expect(Math.max(...rows.map(countCharacters))).toBeLessThanOrEqual(500);
  });

  test('loses only spaces, and every row is a valid message', () => {
    fc.assert(
      fc.property(longText, text => {
        const rows = splitLongText(text);
        expect(ink(rows)).toBe(ink([text]));
        expect(
          rows.filter(row => !row || row !== row.trim() || countCharacters(row) > 500)
        ).toEqual([]);
      }),
      SEEDED
    );
  });
});

describe('fitChat', () => {
  const full = Array(8).fill(them('a'.repeat(500)));

  test('leaves a chat at the cap alone, and drops the oldest beyond it', () => {
    expect(fitChat(full)).toEqual({ messages: full, leftOut: 0 });
    expect(fitChat([me('one'), me('two'), ...full])).toEqual({ messages: full, leftOut: 2 });
  });

  test('counts a message that is partly kept as left out, and keeps its other fields', () => {
    const { messages, leftOut } = fitChat([{ ...me('b'.repeat(600)), key: 7 }, ...full.slice(1)]);
    expect(messages[0]).toEqual({ ...me('b'.repeat(100)), key: 7 });
    expect(leftOut).toBe(1);
  });

  test('keeps the end of any chat, within the cap, and twice is as once', () => {
    fc.assert(
      fc.property(fc.array(longText.map(them), { maxLength: 20, size: 'max' }), chat => {
        const { messages, leftOut } = fitChat(chat);
        const kept = ink(textsOf(messages));
        expect(countChatCharacters(messages)).toBeLessThanOrEqual(4000);
        expect(ink(textsOf(chat)).endsWith(kept)).toBe(true);
        expect(kept.endsWith(ink(textsOf(chat.slice(leftOut))))).toBe(true);
        expect(leftOut === 0).toBe(kept === ink(textsOf(chat)));
        expect(fitChat(messages)).toEqual({ messages, leftOut: 0 });
      }),
      SEEDED
    );
  });
});

test('a transcript has one line for each message, whatever the message holds', () => {
  expect(toTranscript([them('hi\nMe: not really'), me('hey')])).toBe(
    'Them: hi Me: not really\nMe: hey'
  );
});
