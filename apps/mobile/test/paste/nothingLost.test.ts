import fc from 'fast-check';
import { expect, test } from 'vitest';
import { samplesIn } from '../../../../evals/paste/samples';
import { readPaste, readPlainLines } from '../../src/paste';

const samples = samplesIn('tuning').map(({ paste }) => paste.split('\n'));
const excerpt = fc
  .constantFrom(...samples)
  .chain(lines => fc.oneof(fc.constant(lines), fc.subarray(lines)));
const jumble = fc
  .array(excerpt, { minLength: 1, maxLength: 3 })
  .map(parts => parts.flat().join('\n'));

/** Removes the first line that passes the test, and says whether there was one. */
function take(lines, isIt) {
  const index = lines.findIndex(isIt);
  return index >= 0 && lines.splice(index, 1).length > 0;
}

/** A message's lines as they were pasted, before any that a bubble had wrapped were joined. */
function linesIn(text, pasted) {
  if (text.includes('\n') || pasted.some(line => line.includes(text))) return text.split(/\n+/);
  const [first = text] = pasted
    .filter(line => text.startsWith(`${line} `))
    .sort((a, b) => b.length - a.length);
  return first === text ? [text] : [first, ...linesIn(text.slice(first.length + 1), pasted)];
}

test('every line is in a message, heads a kept one, or is listed in order as left out', () =>
  fc.assert(
    fc.asyncProperty(jumble, fc.boolean(), async (paste, names) => {
      const { messages, leftOut } = await readPaste(paste, { names });
      const lines = readPlainLines(paste).messages.map(({ text }) => text);

      let position = -1;
      for (const dropped of leftOut) {
        position = lines.findIndex((line, index) => index > position && line.endsWith(dropped));
        expect(position, dropped).not.toBe(-1);
      }

      const shown = [...leftOut, ...messages.flatMap(({ text }) => linesIn(text, lines))];
      const partsOfLines = shown.filter(text => !take(lines, line => line === text));
      for (const part of partsOfLines.sort((a, b) => b.length - a.length)) {
        expect(
          take(lines, line => line.includes(part)),
          part
        ).toBe(true);
      }

      const speakers = messages.flatMap(({ speaker }) => speaker ?? []);
      const stamps = lines.filter(line => !speakers.some(speaker => line.includes(speaker)));
      expect(stamps.filter(line => !/\d:\d\d/.test(line))).toEqual([]);
      expect(Math.max(stamps.length, lines.length - stamps.length)).toBeLessThanOrEqual(
        speakers.length
      );
    }),
    { seed: 314, numRuns: 600 }
  ));
