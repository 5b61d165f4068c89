import { BLANK } from '@wingline/contracts';

import { GenerationFailure } from '../api';
import type { Send } from '../calls';
import { addLines } from '../sessions';
import { askForLine } from './askModel';
import type { Results } from './createResults';
import { linesIn } from './keepBatch';
import type { Ask } from './resultsState';

/** Fills the place of a line that has already been removed, so its text cannot travel. */
export async function replaceReported(results: Results, { choices, replaces }: Ask, send: Send) {
  if (!replaces) return;
  const { batch, position, requestId, reason } = replaces;
  const response = await askForLine(results, send, { choices, report: { requestId, reason } });
  const session = results.session();
  if (!response || !session) return;

  const canFillBlank = session.batches.some(({ number, question }) => number === batch && question);
  const line = linesIn(results, response)
    .filter(({ text }) => canFillBlank || !text.includes(BLANK))
    .find(({ text }) => !session.suggestions.some(shown => shown.text === text));
  if (!line) throw new GenerationFailure('server');
  await results.change(latest => addLines(latest, batch, [{ ...line, position }]));
}
