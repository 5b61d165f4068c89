import { GenerationFailure } from '../api';
import type { Send } from '../calls';
import { addLines } from '../sessions';
import { buildRequest, findMatch, linesIn } from './askModel';
import type { Results } from './createResults';
import type { Ask } from './resultsState';

/** Fills the place of a line that has already been removed, so its text cannot travel. */
export async function replaceReported(results: Results, { choices, replaces }: Ask, send: Send) {
  const session = results.session();
  if (!session || !replaces) return;
  const { batch, position, requestId, reason } = replaces;
  const response = await send({
    ...buildRequest(results, session, findMatch(results, session.matchId), choices),
    report: { requestId, reason },
  });
  const line = linesIn(results, response).find(
    ({ text }) => !session.suggestions.some(shown => shown.text === text)
  );
  if (!line) throw new GenerationFailure('server');
  await results.change(latest => addLines(latest, batch, [{ ...line, position }]));
}
