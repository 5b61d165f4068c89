import type { GenerationResponse } from '@wingline/contracts';

import { refusalIn, type Send } from '../calls';
import { retireDraft } from '../forms/drafts';
import { matchFor, matchIdIn, settleQuestions } from '../matches';
import { isUnread, readingIn, tidyReading, withInput, type Choices } from '../sessions';
import type { Session, SessionInput } from '../storage';
import { buildRequest } from './askModel';
import type { Results } from './createResults';
import { keepBatch, withoutSentWords } from './keepBatch';
import type { Ask } from './resultsState';
import { replacedBy } from './sameForm';
import { failIfUnchecked, identify, isSomeoneElse, markForAge } from './whoItIs';

/** What the user may have changed since the session was saved, on the form or in What I read. */
function latestInput({ submission, state }: Results): Partial<SessionInput> {
  const { context, openerKind, ownMessage, matchId } = submission.input;
  const { corrections, recognition } = state.getState();
  return {
    context,
    openerKind,
    ownMessage,
    ...(!recognition && { matchId }),
    ...(corrections && tidyReading(corrections.now)),
  };
}

/** What a response read in the screenshots, if they went with the request. */
function takeReading(results: Results, asked: Session, response: Partial<GenerationResponse>) {
  if (!isUnread(asked)) return {};
  const notes = { app: response.match?.app, unreadScript: response.unreadScript };
  results.dispatch({ type: 'read', notes });
  return readingIn(response);
}

/** Refused input stays on screen, but leaves storage. */
async function withdraw(results: Results, choices: Choices): Promise<void> {
  const { corrections } = results.state.getState();
  await results.change(session =>
    withoutSentWords(corrections ? withInput(session, corrections.before) : session, choices)
  );
  await retireDraft(results.services, results.submission);
}

/** The match to file a chat under, unless that is settled already. */
async function chooseMatch(results: Results, seen: Session): Promise<Partial<SessionInput>> {
  failIfUnchecked(results, seen);
  const recognition = await identify(results, seen);
  const { recognition: settled, reading } = results.state.getState();
  if (settled || !results.session()) return {};
  const matchId = await matchFor(results.services, recognition, reading.app);
  results.dispatch({ type: 'recognised', recognition });
  return { matchId };
}

/** After a save: drops the draft, unfiles what this chat replaces, and settles open questions. */
async function tidyUp({ services, submission }: Results, session: Session): Promise<void> {
  const { store, feedback } = services;
  await retireDraft(services, submission);
  const { matchId } = session;
  for (const { id } of matchId ? replacedBy(services, session, matchId) : []) {
    await feedback.saved(store.updateSession(id, old => withInput(old, { matchId: null })));
  }
  await settleQuestions(services, session);
}

/** The one path from an input to a saved set of cards, the first time and every time after. */
export async function writeBatch(results: Results, ask: Ask, send: Send): Promise<void> {
  const { choices, likeThis } = ask;
  const before = results.session();
  if (!before) return;
  const input = latestInput(results);
  const asked = withInput(before, input);

  try {
    const memoryUsed = matchIdIn(await identify(results, asked));
    const request = buildRequest(results, { ...asked, matchId: memoryUsed }, choices);
    const response = await send({ ...request, likeThis });
    const read = takeReading(results, asked, response);
    const seen = withInput(asked, read);
    if (isUnread(asked) && memoryUsed && (await isSomeoneElse(results, seen))) {
      // These cards drew on the wrong person's memory, so they are never kept.
      await results.change(latest => withInput(latest, { ...read, matchId: null }));
      results.dispatch({ type: 'started', ask });
      return writeBatch(results, ask, send);
    }
    const filing = await chooseMatch(results, seen);

    // The user may have typed in the session meanwhile, or deleted it.
    const latest = results.session();
    if (!latest) return;
    const session = withInput(latest, { ...input, ...read, ...filing });
    if (await keepBatch(results, session, { choices, response, memoryUsed }))
      await tidyUp(results, session);
  } catch (error) {
    const refusal = refusalIn(error);
    if (refusal?.underage && !results.state.getState().ageStop) {
      await markForAge(results, withInput(asked, takeReading(results, asked, refusal)));
    }
    if (refusal) await withdraw(results, choices);
    throw error;
  }
}
