import { expect, it } from 'vitest';

import { createGenerator } from '../../src/generation';
import { answer, generate, jobWith, LINES, OTHER_LINES, them } from './support';

it.each([
  ['send nudes', 'scam', 'scam'],
  ['send nudes', 'declined', 'declined'],
  ['send nudes', 'ok', 'crude'],
  ['send me $200', 'crude', 'scam'],
  ["I'm not interested", 'crude', 'declined'],
])('%j with the verdict %s keeps the more severe caution, %s', async (text, verdict, caution) => {
  const outcome = await generate({ messages: [them(text)] }, [
    answer(['No. Take care.'], { verdict }),
  ]);
  expect(outcome).toMatchObject({ caution, streamed: [{ caution }] });
});

it.each([
  ['streamed', () => {}],
  ['plain', undefined],
])('a %s answer keeps its card when the retry refuses, and gains none', async (_, onSuggestion) => {
  const answers = [
    answer([LINES[0], 'Looking for a partner in crime?']),
    answer(OTHER_LINES, { verdict: 'refuse' }),
  ];
  const model = {
    async *stream() {
      yield answers.shift();
    },
  };
  const { suggestions, refused } = await createGenerator({ model })(jobWith({}, { onSuggestion }));
  expect({ suggestions, refused }).toEqual({ suggestions: [LINES[0]], refused: undefined });
});
