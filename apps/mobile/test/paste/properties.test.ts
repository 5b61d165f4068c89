import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { readPaste } from '../../src/paste';
import { LAYOUTS } from './layouts';

const messagesIn = async paste => (await readPaste(paste)).messages;
const check = (...parts) => fc.assert(fc.asyncProperty(...parts), { seed: 314, numRuns: 150 });
const joined = (item, separator, maxLength) =>
  fc.array(item, { minLength: 1, maxLength, size: 'max' }).map(items => items.join(separator));

const WORDS = `pub Tonight? 7:30 PM 14/03/26 - — note: :) <3 [sic] (ish) "ha" omitted deleted call
  https://example.com/a?b=1:2 café 今晚 مرحبا 👨‍👩‍👧 🇬🇧`.split(/\s+/);
const sentence = joined(fc.constantFrom(...WORDS), ' ', 8);
// Later lines open with a few plain words, or they could be headings in their own right.
const laterLine = fc
  .tuple(fc.constantFrom('\n', '\n\n'), sentence)
  .map(([gap, words]) => `${gap}and then, well ${words}`);
const text = fc
  .tuple(sentence, fc.array(laterLine, { maxLength: 2 }))
  .map(parts => parts.flat().join(''));
const names = fc.shuffledSubarray(
  ['Noor', 'Kit Jones', 'Zoë 🌻', '+44 7700 900123', '小明', 'نور'],
  { minLength: 2, maxLength: 2 }
);
const chat = fc
  .tuple(names, fc.array(text, { minLength: 4, maxLength: 10 }))
  .map(([pair, texts]) => texts.map((text, index) => ({ speaker: pair[index % 2], text })));

const written = (layout, messages) =>
  messages.map(({ speaker, text }) => layout(speaker, text)).join('');
const anyLayout = fc.constantFrom(...Object.values(LAYOUTS));

afterEach(() => vi.restoreAllMocks());

test.each(Object.entries(LAYOUTS))('any chat written as %s is read back whole', (_, layout) =>
  check(chat, async messages => {
    expect(await messagesIn(written(layout, messages))).toEqual(messages);
  })
);

test.each([
  ['Windows line ends', paste => paste.replace(/\r?\n/g, '\r\n')],
  ['old Mac line ends', paste => paste.replace(/\r?\n/g, '\r')],
  ['Unicode line ends', paste => paste.replace(/\r?\n/g, '\u2028')],
  ['a byte-order mark and blank lines', paste => `\ufeff\n\n${paste}\n\n`],
  ['indents and trailing spaces', paste => paste.replace(/^.+$/gm, '  $&  ')],
  ['non-breaking spaces', paste => paste.replaceAll(' ', '\u00a0')],
  ['zero-width spaces', paste => paste.replaceAll(' ', ' \u200b')],
  ['colour and control codes', paste => paste.replace(/^.+$/gm, '\x1b[32m$&\x1b[0m\0')],
  ['a Markdown fence', paste => `\`\`\`text\n${paste}\`\`\`\n`],
])('%s change nothing', (_, mangle) =>
  check(chat, anyLayout, async (messages, layout) => {
    expect(await messagesIn(mangle(written(layout, messages)))).toEqual(messages);
  })
);

test('wherever a paste starts, the messages after that point are read whole', () =>
  check(chat, text, anyLayout, fc.nat(), async (messages, earlier, layout, cut) => {
    const before = layout(messages[1].speaker, earlier);
    const read = await messagesIn(before.slice(cut % before.length) + written(layout, messages));
    expect(read.slice(-messages.length)).toEqual(messages);
  }));

test('plain lines come back one to a row', () =>
  check(fc.array(laterLine), async lines => {
    expect(await messagesIn(lines.join(''))).toEqual(
      lines.map(line => ({ speaker: null, text: line.trim() }))
    );
  }));

test('no input throws or gives a blank row', () => {
  const scrap = fc
    .tuple(anyLayout, fc.string(), fc.string(), fc.nat(40))
    .map(([layout, speaker, text, cut]) => layout(speaker, text).slice(cut));
  const junk = fc.oneof(
    scrap,
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\n', '\u200e', '\ud83d', '```')
  );
  return check(joined(junk, '', 30), async paste => {
    for (const { speaker, text } of await messagesIn(paste)) {
      expect(text).toMatch(/^\S(.*\S)?$/s);
      expect(speaker).not.toBe('');
    }
  });
});

test.each(['', ' \n\u200b\n'])('%j has no messages', async paste => {
  expect(await messagesIn(paste)).toEqual([]);
});

test('a 1 MB export is read in full, with other work running in between', async () => {
  let now = 0;
  vi.spyOn(Date, 'now').mockImplementation(() => (now += 0.01));
  let turns = 0;
  const otherWork = setInterval(() => (turns += 1));
  const messages = await messagesIn(
    LAYOUTS['WhatsApp, Android']('Noor', 'ha '.repeat(25)).repeat(10_500)
  );
  clearInterval(otherWork);
  expect(messages).toHaveLength(10_500);
  expect(turns).toBeGreaterThan(5);
});
