import { GenerationFailure } from '../api';
import { refusalForAge } from '../calls';
import {
  chosenAs,
  markUnderage,
  matchIdsIn,
  namesAgree,
  recognise,
  type Recognition,
} from '../matches';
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
    matches.map(match => withoutSessions(match, [session])),
    store.state.getState().sessions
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

/** Asks the user, if a screenshot that was sent under a match reads as someone else's. */
export async function isSomeoneElse(results: Results, seen: Session): Promise<boolean> {
  const recognition = await identify(results, seen);
  const match = results.findMatch(seen.matchId);
  if (!match || recognition.is !== 'unsure') return false;

  const { name } = recognition;
  const other = name && !namesAgree(name, match.name) ? name : 'someone else';
  const isThem = await results.services.feedback.ask({
    title: `Is this ${match.name}?`,
    detail: `The screenshot seems to show ${other}. If so, I'll start again without what I remember of ${match.name}.`,
    answers: [`Yes, it's ${match.name}`],
    decline: `No, it's ${other}`,
    harmless: true,
  });
  if (isThem) results.dispatch({ type: 'recognised', recognition: chosenAs(match.id) });
  else results.dispatch({ type: 'ruledOut', matchId: match.id });
  return !isThem;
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
