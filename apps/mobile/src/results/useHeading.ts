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

/** The most telling thing about the chat. */
function describeChat(
  { batch, session }: ResultsView,
  match: Match | undefined,
  now: Date
): string {
  const waited = match ? daysWaiting(match, now) : 0;
  const count = (match?.chat ?? session.messages).length;
  if (batch?.translation) return languageName(batch.translation.language);
  if (waited >= LONG_WAIT_DAYS) return `no answer for ${waited} days`;
  return count > 0 ? countOf(count, 'message') : 'New match';
}

/** The header of Results: who the chat is with, where that is known. */
export function useHeading(view: ResultsView): HeaderProps {
  const navigation = useAppNavigation();
  const now = useNow();
  const match = useMatch(view.session.matchId);
  const isUnsure = useResultsState(({ recognition }) => recognition?.is === 'unsure');

  const name = match?.name ?? view.session.theirName;
  if (!name) return { title: resultsTitle(view.session) };
  const about = isUnsure && !match ? 'Which match?' : describeChat(view, match, now);
  const detail = match?.app ? `${match.app} · ${about}` : about;
  const onPress = match && (() => navigation.navigate('Match', { matchId: match.id }));
  return { title: name, person: { detail, onPress } };
}
