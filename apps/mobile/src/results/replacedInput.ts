import { overlapsClearly } from '@wingline/contracts';

import type { Match, Session } from '../storage';
import type { Results } from './createResults';

/** What the same form sent earlier and the user took nothing from, such as a wrong screenshot. */
function replacedSessions({ services, submission, sourceHash }: Results): Session[] {
  return services.store.state
    .getState()
    .sessions.filter(
      session =>
        session.roundId === submission.input.roundId &&
        session.sourceHash !== sourceHash &&
        session.matchId !== null &&
        !session.suggestions.some(line => line.copied || line.sent)
    );
}

/** The match as it will be once the replaced input has left it. */
export function withoutReplaced(results: Results, match: Match | undefined): Match | undefined {
  const replaced = replacedSessions(results).map(({ id }) => id);
  if (!match || replaced.length === 0) return match;
  const stays = ({ sources }: { sources: string[] }) => sources.some(id => !replaced.includes(id));
  const profile = match.profile && stays(match.profile) ? match.profile : null;
  return { ...match, profile, chat: match.chat.filter(stays), facts: match.facts.filter(stays) };
}

/** It stays in History. A screenshot that the new one carries on from stays with the match too. */
export async function unfileReplaced(results: Results, { messages }: Session): Promise<void> {
  const { store, feedback } = results.services;
  for (const old of replacedSessions(results)) {
    if (old.inputMode === 'screenshot' && overlapsClearly(old.messages, messages)) continue;
    await feedback.saved(store.updateSession(old.id, latest => ({ ...latest, matchId: null })));
  }
}
