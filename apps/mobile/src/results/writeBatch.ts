import type { GenerationResponse } from '@wingline/contracts';

import { GenerationFailure } from '../api';
import type { Send } from '../calls';
import { retireDraft } from '../forms';
import { markUnderage, matchFor, recognise, settleSentLines, type Recognition } from '../matches';
import {
  addBatch,
  describeBatch,
  hasRoomForBatch,
  imagesOf,
  startSession,
  withReading,
} from '../sessions';
import type { Session } from '../storage';
import { buildRequest, findMatch, linesIn, refuseIfMarked } from './askModel';
import type { Results } from './createResults';
import { unfileReplaced, withoutReplaced } from './replacedInput';
import type { Ask } from './resultsState';

/** The session as it would be before this batch, though it may not be stored yet. */
function sessionSoFar(results: Results): Session {
  const { services, submission, sourceHash, state } = results;
  const session = results.session();
  if (!session)
    return { ...startSession(submission.input, services.newId(), services.now()), sourceHash };
  if (state.getState().recognition) return session;
  // The form may have changed since it was last sent.
  const { context, openerKind, matchId } = submission.input;
  return { ...session, context, openerKind, matchId: matchId ?? session.matchId };
}

function withWhatWasRead(session: Session, response: Partial<GenerationResponse>): Session {
  const { messages = [], profileText = null, match } = response;
  return { ...withReading(session, { messages, profileText }), theirName: match?.name ?? null };
}

/** Refused input stays on screen, but leaves storage. */
async function withdraw(results: Results): Promise<void> {
  const { corrections } = results.state.getState();
  await results.change(session => ({
    ...withReading(session, corrections?.before ?? session),
    pendingText: '',
  }));
  await retireDraft(results.services, results.submission);
}

async function keepBatch(
  results: Results,
  session: Session,
  ask: Ask,
  response: GenerationResponse
) {
  const { newId, now } = results.services;
  const lines = linesIn(results, response);
  if (lines.length === 0) throw new GenerationFailure('server');
  const answer = results.state.getState().answer ?? '';
  const batch = { ...describeBatch(ask.choices, response), answer, createdAt: now().toISOString() };

  // Stars and typing may have reached the stored session while the cards were being written.
  const { batches, suggestions, reported, copiedLineId, pendingText } =
    results.session() ?? session;
  const isAnswered = [ask.choices.intent, ask.choices.ownMessage].includes(pendingText.trim());
  const facts = [...new Set([...session.facts, ...(response.match?.facts ?? [])])];
  const carried = { facts, reported, pendingText: isAnswered ? '' : pendingText };
  let next = { ...session, ...carried, batches, suggestions, copiedLineId };

  if (!hasRoomForBatch(next)) {
    const { sourceHash, dismissedCaution } = session;
    const successor = startSession({ ...session, basedOn: session.id }, newId(), now());
    next = { ...successor, ...carried, sourceHash, dismissedCaution };
  }
  const copied = lines.findLast(line => line.copied)?.id ?? next.copiedLineId;
  await results.save(addBatch({ ...next, copiedLineId: copied }, batch, lines));
}

/** The one path from an input to a saved set of cards, the first time and every time after. */
export async function writeBatch(results: Results, ask: Ask, send: Send): Promise<void> {
  const { services, submission, state, dispatch } = results;
  const { store } = services;
  if (store.state.getState().history !== 'loaded') await store.loadHistory();

  const before = sessionSoFar(results);
  const isRead = before.messages.length > 0 || before.profileText !== null;
  const unread = isRead ? [] : submission.screenshots;
  // Once it has been saved here, who the chat is with changes only when the user says so.
  const isSettled = !!results.session() && !!state.getState().recognition && unread.length === 0;
  const after = (response: Partial<GenerationResponse> = {}) =>
    unread.length > 0 ? withWhatWasRead(before, response) : before;

  function whoIsIn(session: Session): Recognition {
    const { matchId } = session;
    if (isSettled || (matchId && matchId === results.session()?.matchId && isRead)) {
      return matchId ? { is: 'chosen', matchId } : { is: 'unknown' };
    }
    const { ruledOut } = state.getState();
    return recognise(
      session,
      store.state.getState().matches.filter(({ id }) => !ruledOut.includes(id))
    );
  }

  try {
    const expected = whoIsIn(before);
    refuseIfMarked(results, expected);
    const match = withoutReplaced(
      results,
      findMatch(results, 'matchId' in expected ? expected.matchId : null)
    );
    const response = await send({
      ...buildRequest(results, before, match, ask.choices),
      ...imagesOf(unread),
      likeThis: ask.likeThis,
    }).catch(async (error: unknown) => {
      const refusal = error instanceof GenerationFailure ? error.details.response : undefined;
      if (refusal?.underage) {
        dispatch({
          type: 'recognised',
          recognition: await markUnderage(services, whoIsIn(after(refusal))),
        });
      }
      throw error;
    });

    const session = {
      ...after(response),
      ...(isSettled && { matchId: results.session()?.matchId ?? null }),
    };
    const recognition = whoIsIn(session);
    refuseIfMarked(results, recognition);
    const matchId = await matchFor(services, recognition, response.match?.app);
    if (!isSettled) dispatch({ type: 'recognised', recognition });
    dispatch({ type: 'remembered', matchId: match?.id ?? null });
    if (response.unreadScript) dispatch({ type: 'metUnreadScript' });

    await keepBatch(results, { ...session, matchId }, ask, response);
    if (isSettled) return;
    await unfileReplaced(results, session);
    await settleSentLines(services, { ...session, matchId });
  } catch (error) {
    if (error instanceof GenerationFailure && error.reason === 'refused') await withdraw(results);
    throw error;
  }
}
