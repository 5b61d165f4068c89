import { daysWaiting, LONG_WAIT_DAYS } from '../matches';
import { countOf, languageName } from '../sessions';
import type { Match } from '../storage';
import type { ResultsView } from './resultsView';

/** The line under their name: their app, and the most telling thing about the chat. */
export function describeChat(
  { batch, messages }: ResultsView,
  match: Match | undefined,
  now: Date
): string {
  const waited = match ? daysWaiting(match, now) : 0;
  const count = (match?.chat ?? messages).length;
  const state = batch?.translation
    ? languageName(batch.translation.language)
    : waited >= LONG_WAIT_DAYS
      ? `no answer for ${waited} days`
      : count > 0 && countOf(count, 'message');
  return [match?.app, state].filter(Boolean).join(' · ') || 'New match';
}
