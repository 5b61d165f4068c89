import { LIMITS, type GenerationRequest, type GenerationResponse } from '@wingline/contracts';

import { refusalIn, type Send } from '../calls';
import { choicesOf, imagesOf, isUnread, linesOf, requestFor, type Choices } from '../sessions';
import type { Session } from '../storage';
import type { Results } from './createResults';
import { replacedBy, withoutSessions } from './sameForm';
import { markForAge } from './whoItIs';

/** This visit's lines, for the model not to repeat. Any that may quote another match are left out. */
function linesShown({ state }: Results, session: Session, { intent, ownMessage }: Choices) {
  const { memoryUsed } = state.getState();
  return session.batches
    .filter(({ number }) => memoryUsed[number] === null || memoryUsed[number] === session.matchId)
    .filter(batch => batch.intent === intent && choicesOf(batch).ownMessage === ownMessage)
    .flatMap(({ number }) => linesOf(session, number).map(({ text }) => text))
    .filter(text => text !== ownMessage)
    .slice(-LIMITS.avoidedLines);
}

/** The request for a session, with the memory of its match and of no other. */
export function buildRequest(
  results: Results,
  session: Session,
  choices: Choices
): Parameters<Send>[0] {
  const { services, submission, findMatch } = results;
  const { tone, goal, intent, ownMessage } = choices;
  const match = findMatch(session.matchId);
  const remembered = match && withoutSessions(match, replacedBy(services, session, match.id));
  const shown = linesShown(results, session, choices);
  return {
    ...requestFor(session, remembered, services.store.state.getState().settings.aboutMe),
    ...(isUnread(session) && imagesOf(submission.screenshots)),
    tone,
    goal: goal ?? undefined,
    intent: intent ?? undefined,
    draft: ownMessage ?? undefined,
    dismissedCaution: session.dismissedCaution ?? undefined,
    avoid: shown.length > 0 ? shown : undefined,
  };
}

/** Asks for one line in place of another: a rewrite, or the replacement for a report. */
export async function askForLine(
  results: Results,
  send: Send,
  {
    choices,
    ...fields
  }: Pick<GenerationRequest, 'report' | 'rewrite' | 'avoid'> & { choices: Choices }
): Promise<GenerationResponse | undefined> {
  const session = results.session();
  if (!session) return undefined;
  try {
    return await send({ ...buildRequest(results, session, choices), ...fields });
  } catch (error) {
    if (refusalIn(error)?.underage) await markForAge(results, session);
    throw error;
  }
}
