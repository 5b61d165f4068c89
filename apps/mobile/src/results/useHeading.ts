import type { HeaderProps } from '../components/frame/Header';
import { daysWaiting, LONG_WAIT_DAYS } from '../matches';
import { useAppNavigation } from '../routes';
import { countOf, kindLabel, languageName } from '../sessions';
import { useMatch, useNow } from '../state';
import type { Match, SessionInput } from '../storage';
import type { ResultsView } from './resultsView';
import { useResultsState } from './useResults';

export const resultsTitle = (input: SessionInput) =>
  input.kind === 'reply' ? 'Your replies' : `Your ${kindLabel(input).toLowerCase()}s`;

/** The line under their name: their app, and the most telling thing about the chat. */
function describeChat(
  { batch, session }: ResultsView,
  match: Match | undefined,
  now: Date
): string {
  const waited = match ? daysWaiting(match, now) : 0;
  const count = (match?.chat ?? session.messages).length;
  const state = batch?.translation
    ? languageName(batch.translation.language)
    : waited >= LONG_WAIT_DAYS
      ? `no answer for ${waited} days`
      : count > 0 && countOf(count, 'message');
  return [match?.app, state].filter(Boolean).join(' · ') || 'New match';
}

/** The header of Results: who the chat is with, where that is known. */
export function useHeading(view: ResultsView): HeaderProps {
  const navigation = useAppNavigation();
  const now = useNow();
  const match = useMatch(view.session.matchId);
  const isUnsure = useResultsState(({ recognition }) => recognition?.is === 'unsure');

  const name = match?.name ?? view.session.theirName;
  if (!name) return { title: resultsTitle(view.session) };
  const detail = isUnsure && !match ? 'Which match?' : describeChat(view, match, now);
  const onPress = match && (() => navigation.navigate('Match', { matchId: match.id }));
  return { title: name, person: { detail, onPress } };
}
