import { LIMITS, type GenerationResponse } from '@wingline/contracts';

import type { Send } from '../calls';
import {
  imagesOf,
  isUnread,
  requestFor,
  UNTOUCHED,
  wasReported,
  type Choices,
  type NewLine,
} from '../sessions';
import type { Session } from '../storage';
import type { Results } from './createResults';
import { replacedBy, withoutSessions } from './sameForm';

/** The request for a session, with the memory of its match and of no other. */
export function buildRequest(
  { services, submission, state, findMatch }: Results,
  session: Session,
  { tone, goal, intent, ownMessage }: Choices
): Parameters<Send>[0] {
  const match = findMatch(session.matchId);
  const remembered = match && withoutSessions(match, replacedBy(services, session, match.id));
  const { memoryUsed } = state.getState();
  // A line that was written with another match's memory may quote it.
  const shown = session.suggestions
    .filter(({ batch }) => memoryUsed[batch] === null || memoryUsed[batch] === session.matchId)
    .slice(-LIMITS.avoidedLines);
  return {
    ...requestFor(session, remembered, services.store.state.getState().settings.aboutMe),
    ...(isUnread(session) && imagesOf(submission.screenshots)),
    tone,
    goal: goal ?? undefined,
    intent: intent ?? undefined,
    draft: ownMessage ?? undefined,
    dismissedCaution: session.dismissedCaution ?? undefined,
    avoid: shown.length > 0 ? shown.map(({ text }) => text) : undefined,
  };
}

/** A response's suggestions, with whatever the user did to them as they arrived. */
export function linesIn(results: Results, response: GenerationResponse): NewLine[] {
  const { newId, now } = results.services;
  const { marks } = results.state.getState();
  const { suggestions, translation, requestId } = response;
  const createdAt = now().toISOString();
  return suggestions
    .map((text, at) => ({ text, meaning: translation?.suggestions[at] || null, ...UNTOUCHED }))
    .filter(({ text }) => !wasReported(results.session(), text))
    .map((line, position) => ({
      ...line,
      ...marks[line.text],
      id: newId(),
      position,
      requestId,
      createdAt,
    }));
}
