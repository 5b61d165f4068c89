import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createChatMerger, isSameMessage, joinChats, overlapsClearly } from '../src';
import { chat, chatInWindows, linesOf, SENTENCES } from './chat-windows';
import { SEEDED, them } from './samples';

const [A, B, C, D, E] = SENTENCES;
const join = (...parts) => linesOf(joinChats(...parts.map(part => chat(...part))));

const SAME = [
  ['See you at the café!', 'see you at the cafe'],
  ['that was fun 😀', 'that was fun [emoji]'],
  ['😀', '[emoji]'],
  ['I finally finished the puzzle', 'I finaIly finished the puzz1e'],
  ["I'll be there in the morning", "|'ll be there in the moming"],
  ['What are you up to this weekend?', 'wat r u up to this wknd'],
  ['Does he need a lawyer?', 'haha does he need a lawyer'],
  ['I do not think that is weird', "i don't think that is wierd"],
  ['That is sooo good', 'that is so good'],
  ['Shall we say Saturday at seven?', 'shall we say sat at 7'],
  [C, C.replace('the', 'tbe')],
];
const DIFFERENT = [
  ['shall we meet by the station at 7', 'shall we meet by the station at 8'],
  ['shall we meet by the station at 1', 'shall we meet by the station at 11'],
  ['shall we meet by the station at seven', 'shall we meet by the station at eleven'],
  ['my train gets in at 7am', 'my train gets in at 7pm'],
  ['I can make it', "I can't make it"],
  ['good news, it looks like I can', "good news, it looks like I can't"],
  ["I can come along but she can't", "I can't come along but she can"],
  ['I am really sure about all of this', 'I am really not sure about all of this'],
  ['puedo ir el viernes por la tarde', 'no puedo ir el viernes por la tarde'],
  ['ich kann morgen leider kommen', 'ich kann morgen leider nicht kommen'],
  ...[
    ['Friday', 'Sunday'],
    ['Monday', 'Sunday'],
    ['Tuesday', 'Thursday'],
    ['pizza', 'sushi'],
  ].map(words => words.map(word => `I was thinking we could maybe do ${word} if that suits you`)),
  ['nos vemos el viernes en la plaza', 'nos vemos el domingo en la plaza'],
  ['我们星期五一起去看电影吧', '我们星期六一起去看电影吧'],
  ['yes', 'no'],
  ['😀', '😢'],
];

describe('two readings', () => {
  test.each(SAME)('%j and %j are one message', (first, second) => {
    expect([isSameMessage(first, second), isSameMessage(second, first)]).toEqual([true, true]);
    expect(join([A, first], [second, B])).toHaveLength(3);
  });

  test.each(DIFFERENT)('%j and %j never merge', (first, second) => {
    expect([isSameMessage(first, second), isSameMessage(second, first)]).toEqual([false, false]);
    expect(join([A, first], [second, B])).toEqual([A, first, second, B]);
    expect(join([A, second], [first, B])).toEqual([A, second, first, B]);
    expect(join([A, first, B], [A, second, B])).toEqual([A, first, second, B]);
  });

  test.each([
    ['yes', 'yet'],
    ['दिल', 'दाल'],
    ['do you like hiking?', 'do you like biking?'],
  ])('%j and %j are one only if the lines around them agree', (first, second) => {
    expect(isSameMessage(first, second)).toBe(false);
    expect(join([A, first], [second, B])).toEqual([A, first, second, B]);
    expect(join([A, first, B], [A, second, B])).toEqual([A, first, B]);
  });
});

describe('joinChats', () => {
  // prettier-ignore
  test.each([
    ['keeps the order given when nothing overlaps', [[C, D], [A, B]], [C, D, A, B]],
    ['orders screenshots picked newest first', [[C, D], [B, C], [A, B]], [A, B, C, D]],
    ['takes a part that starts earlier than the last', [[B, C], [A, B, C, D]], [A, B, C, D]],
    ['adds nothing for a part seen before', [[A, B, C, D], [B, C]], [A, B, C, D]],
    ['orders two parts by a third that bridges them', [[D, E], [A, B], [B, C, D]], [A, B, C, D, E]],
    ['fills in a bubble that one reading missed', [[A, B, D], [B, C, D, E]], [A, B, C, D, E]],
    ['joins on one short line at the seam', [[A, 'haha'], ['haha', B]], [A, 'haha', B]],
    ['keeps a line said twice running', [[A, 'haha', 'haha'], ['haha', 'haha', B]], [A, 'haha', 'haha', B]],
    ['keeps a short line said again', [['haha', `>${A}`], ['haha']], ['haha', `>${A}`, 'haha']],
    ['keeps a repeat away from the seam', [['haha', '>right?'], ['haha', '>so']], ['haha', '>right?', 'haha', '>so']],
    ['keeps a long line said again on another day', [[A, B, E], [C, D, E]], [A, B, E, C, D, E]],
    ['keeps a greeting that is returned', [[A, '>good morning'], ['good morning', B]], [A, '>good morning', 'good morning', B]],
    ['keeps an answer that echoes', [[`>${A}`], [`${A} too`, B]], [`>${A}`, `${A} too`, B]],
    ['keeps the sides set before a plain paste', [[A, `>${B}`, 'ok', '>cool'], [B, 'ok', 'cool', C]], [A, `>${B}`, 'ok', '>cool', C]],
    ['prefers an emoji to its placeholder', [[A, 'nice [emoji]', '[emoji]'], ['nice 🎉', '😀', B]], [A, 'nice 🎉', '😀', B]],
    ['completes a bubble cut at the foot', [[A, 'I finally finished the puz'], [C, D]], [A, C, D]],
    ['completes a bubble cut at the top', [[A, C], ['that covered my table', D]], [A, C, D]],
    ['completes cut bubbles, newest first', [['pleading guilty', C, D], [A, B, 'I finally']], [A, B, C, D]],
  ])('%s', (_, parts, expected) => {
    expect(join(...parts)).toEqual(expected);
  });

  test('prefers the reading that is not in doubt, with its side', () => {
    const doubtful = { ...them(B.replace('lawyer', 'Iavvjor')), doubtful: true };
    const whole = chat(A, `>${B}`, C);
    expect(joinChats([them(A), doubtful], whole)).toEqual(whole);
    expect(joinChats(whole, [doubtful, them(C)])).toEqual(whole);
  });

  test('rebuilds a chat from any overlapping windows, in any order', () => {
    fc.assert(
      fc.property(chatInWindows, ({ lines, windows }) => {
        expect(join(...windows)).toEqual(lines);
        expect(join(...windows, ...windows)).toEqual(lines);
      }),
      SEEDED
    );
  });

  test('rebuilds it when every other window is misread', () => {
    const misread = line => line.replace(/(?<= \w{4})\w/, 'x').replace('😀', '[emoji]');
    fc.assert(
      fc.property(chatInWindows, ({ lines, windows }) => {
        const joined = join(...windows.map((rows, at) => (at % 2 ? rows.map(misread) : rows)));
        expect(joined.map(misread)).toEqual(lines.map(misread));
      }),
      SEEDED
    );
  });

  test('rebuilds it when it is stored and reopened between windows', () => {
    fc.assert(
      fc.property(chatInWindows, ({ lines, windows }) => {
        const stored = windows.reduce((text, window) => {
          const merger = createChatMerger(JSON.parse(text));
          merger.add(chat(...window));
          return JSON.stringify(merger.stretches.map(stretch => stretch.map(line => line.row)));
        }, '[]');
        expect(linesOf(JSON.parse(stored).flat())).toEqual(lines);
      }),
      SEEDED
    );
  });

  test('keeps every row of each part in order, however repetitive', () => {
    const part = fc.array(fc.constantFrom('ha', '>ha', 'ok', '>yes', A));
    fc.assert(
      fc.property(fc.array(part, { maxLength: 4 }), parts => {
        const texts = chat(...join(...parts)).map(row => row.text);
        for (const rows of parts) {
          let at = 0;
          expect(chat(...rows).every(({ text }) => (at = texts.indexOf(text, at) + 1))).toBe(true);
        }
      }),
      SEEDED
    );
  });
});

describe('overlapsClearly', () => {
  const OPENER =
    'Settle a debate for me: is a hot dog a sandwich, and would you defend it in court?';
  const SMALL_TALK = ['hey', '>hey, how are you?', "I'm good thanks, how's your weekend going?"];
  const later = Array.from({ length: 100 }, (_, at) => `message ${at}`);
  const twice = lines => [lines, lines];

  // prettier-ignore
  test.each([
    ['their message and the answer to it', [C, A, `>${B}`], [A, `>${B}`, D]],
    ['a misread overlap', [A, `>${B}`, C], [`>${B.toUpperCase()}!`, C.replace('the', 'tbe'), D]],
    ['a plain paste', [A, `>${B}`, C], [A, B, C, D]],
    ['a screenshot from far back', [A, `>${B}`, C, ...later], [A, `>${B}`, C]],
  ])('accepts %s', (_, stored, messages) => {
    expect(overlapsClearly(chat(...stored), chat(...messages))).toBe(true);
  });

  // prettier-ignore
  test.each([
    ['greetings', ...twice(['hey', '>hey', 'how are you'])],
    ['small talk', ...twice(SMALL_TALK)],
    ['small talk in Russian', ...twice(['привет, как твои дела?', '>отлично', 'хорошо, спасибо, а у тебя?'])],
    ['the same opener', ...twice([`>${OPENER}`, 'haha', 'how are you'])],
    ['the same opener after small talk', ...twice([...SMALL_TALK, `>${OPENER}`, `>${A}`])],
    ['the same opener in a plain paste', [`>${OPENER}`, 'hey'], [OPENER, 'hey']],
    ['the same opener in two plain pastes', ...twice([OPENER, 'hey'])],
    ['chats that start alike and part ways', [A, '>haha', B, C], [A, '>haha', D, E]],
    ['photos', ...twice(['[photo]', '>[photo]', '[voice note]', '[photo]'])],
    ['nothing', [], [A]],
  ])('turns down %s', (_, stored, messages) => {
    expect(overlapsClearly(chat(...stored), chat(...messages))).toBe(false);
  });
});
