import { GenerationFailure } from '../api';
import { refusalForAge } from '../calls';
import { chosenAs, markUnderage, matchIdsIn, recognise, type Recognition } from '../matches';
import { isUnread } from '../sessions';
import type { Session } from '../storage';
import type { Results } from './createResults';
import { withoutSessions } from './sameForm';

async function whoIsIn({ services, state }: Results, session: Session): Promise<Recognition> {
  const { store } = services;
  if (!session.matchId && !session.theirName && !session.messages[0]) return chosenAs(null);
  if (store.state.getState().history !== 'loaded') await store.loadHistory();

  const { recognition, ruledOut } = state.getState();
  if (recognition) return chosenAs(session.matchId);
  const matches = store.state.getState().matches.filter(({ id }) => !ruledOut.includes(id));
  // A chat always overlaps what it has put there itself.
  return recognise(
    session,
    matches.map(match => withoutSessions(match, [session]))
  );
}

/** Who a chat is with. Refuses one that is, or may be, with someone marked as under 18. */
export async function identify(results: Results, session: Session): Promise<Recognition> {
  const recognition = await whoIsIn(results, session);
  const marked = matchIdsIn(recognition)
    .map(results.findMatch)
    .find(match => match?.underage);
  if (!marked) return recognition;

  const ageStop = { matchId: marked.id, mayBeAnother: recognition.is === 'unsure' };
  results.dispatch({ type: 'stoppedForAge', ageStop });
  throw refusalForAge(`An earlier chat with ${marked.name} gave an age under 18.`);
}

/** An answer that ended without saying who is in the screenshot could be for someone who is marked. */
export function failIfUnchecked({ services }: Results, session: Session): void {
  if (!isUnread(session) || session.theirName || session.matchId) return;
  const { matches } = services.store.state.getState();
  if (matches.some(({ underage }) => underage)) throw new GenerationFailure('server');
}

/** Marks whoever a chat that was refused for age is with, going by the chat over the form. */
export async function markForAge(results: Results, session: Session): Promise<void> {
  const said = await whoIsIn(results, session);
  const shown = said.is === 'unsure' ? await whoIsIn(results, { ...session, matchId: null }) : said;
  const matchId = await markUnderage(results.services, shown);
  if (matchId)
    results.dispatch({ type: 'stoppedForAge', ageStop: { matchId, mayBeAnother: false } });
}
