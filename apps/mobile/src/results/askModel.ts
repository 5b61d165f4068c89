import { LIMITS, type GenerationResponse } from '@wingline/contracts';

import { refusalForAge, type Send } from '../calls';
import { matchIdsIn, type Recognition } from '../matches';
import { requestFor, UNTOUCHED, wasReported, type Choices, type NewLine } from '../sessions';
import type { Match, Session, SessionInput } from '../storage';
import type { Results } from './createResults';

export function buildRequest(
  { services }: Results,
  input: SessionInput | Session,
  match: Match | undefined,
  { tone, goal, intent, ownMessage }: Choices
): Parameters<Send>[0] {
  const session = 'batches' in input ? input : undefined;
  const shown = session?.suggestions.slice(-LIMITS.avoidedLines).map(line => line.text);
  return {
    ...requestFor(input, match, services.store.state.getState().settings.aboutMe),
    tone,
    goal: goal ?? undefined,
    intent: intent ?? undefined,
    draft: ownMessage ?? undefined,
    dismissedCaution: session?.dismissedCaution ?? undefined,
    avoid: shown?.length ? shown : undefined,
  };
}

export function findMatch({ services }: Results, id: string | null | undefined) {
  return services.store.state.getState().matches.find(match => match.id === id);
}

/** Stops a chat that is, or may be, with someone who was marked as under 18. */
export function refuseIfMarked(results: Results, recognition: Recognition): void {
  const marked = matchIdsIn(recognition)
    .map(id => findMatch(results, id))
    .find(match => match?.underage);
  if (!marked) return;
  results.dispatch({ type: 'recognised', recognition });
  throw refusalForAge(`An earlier chat with ${marked.name} gave an age under 18.`);
}

/** A response's suggestions, with whatever the user did to them as they arrived. */
export function linesIn(results: Results, response: GenerationResponse): NewLine[] {
  const { newId, now } = results.services;
  const { marks } = results.state.getState();
  const { suggestions, translation, requestId } = response;
  return suggestions
    .map((text, at) => ({ text, meaning: translation?.suggestions[at] || null }))
    .filter(({ text }) => !wasReported(results.session(), text))
    .map((line, position) => ({
      ...{ ...line, ...UNTOUCHED, ...marks[line.text] },
      ...{ id: newId(), position, requestId, createdAt: now().toISOString() },
    }));
}
