import hash from '@emotion/hash';
import { isSameMessage, overlapsClearly } from '@wingline/contracts';

import type { Submission } from '../routes';
import { startSession } from '../sessions';
import type { Services } from '../state';
import type { Match, Session, SessionInput } from '../storage';

// The user can go back to a form and send it again: as it was, edited, or holding another chat.

/** Two hashes with a space between: of what is to be answered, and of who the form says it is for. */
export function hashSource({ input, screenshots }: Submission): string {
  const { tone, goal, ownMessage, ...fields } = input;
  const chat = screenshots.length > 0 ? screenshots.flat().map(hash) : input.messages;
  const source = chat.length > 0 ? chat : input.kind === 'reply' ? input.matchId : fields;
  // The hash reads only the low byte of each character.
  return [source, input.matchId].map(part => hash(encodeURI(JSON.stringify(part)))).join(' ');
}

const sourceOf = ({ sourceHash }: Session) => sourceHash.split(' ')[0];
const addresseeOf = ({ sourceHash }: Session) => sourceHash.split(' ')[1];

function isEditOf(old: SessionInput, { messages, theirName }: SessionInput): boolean {
  const texts = new Set(messages.map(({ text }) => text));
  const kept = old.messages.filter(
    ({ text }, at) => texts.has(text) || isSameMessage(text, messages[at]?.text ?? '')
  );
  return old.theirName === theirName && 2 * kept.length > old.messages.length;
}

/**
 * The session that a submission adds to: the one that the same input made before, or a new one with
 * no batch. `isFiled` when an earlier visit has settled who the chat is with.
 */
export function sessionFor({ store, newId, now }: Services, submission: Submission) {
  const { input } = submission;
  const fresh = { ...startSession(input, newId(), now()), sourceHash: hashSource(submission) };
  const { sessions } = store.state.getState();
  const attempts = sessions.filter(({ roundId }) => roundId === input.roundId);

  const same = attempts.find(old => sourceOf(old) === sourceOf(fresh));
  if (same) return { session: same, isFiled: addresseeOf(same) === addresseeOf(fresh) };

  const edited = attempts.find(
    old => old.matchId && addresseeOf(old) === addresseeOf(fresh) && isEditOf(old, input)
  );
  const session = {
    ...fresh,
    matchId: (edited ?? input).matchId,
    pendingText: (edited ?? sessions.find(({ id }) => id === input.basedOn))?.pendingText ?? '',
    reported: [...new Set(sessions.flatMap(({ reported }) => reported))],
  };
  return { session, isFiled: edited !== undefined };
}

/** What the same form gave a match before and the user took nothing from, such as a wrong screenshot. */
export function replacedBy({ store }: Services, session: Session, matchId: string): Session[] {
  return store.state
    .getState()
    .sessions.filter(
      old =>
        old.roundId === session.roundId &&
        old.matchId === matchId &&
        sourceOf(old) !== sourceOf(session) &&
        !old.suggestions.some(line => line.copied || line.sent) &&
        (old.messages.length > 0
          ? !isEditOf(old, session) && !overlapsClearly(old.messages, session.messages)
          : old.profileText !== null && old.profileText !== session.profileText)
    );
}

/** The match as it would be had these sessions never been filed under it. */
export function withoutSessions(match: Match, sessions: readonly Session[]): Match {
  const ids = sessions.map(({ id }) => id);
  if (!match.filed.some(({ id }) => ids.includes(id))) return match;
  const stays = ({ sources }: { sources: string[] }) => sources.some(id => !ids.includes(id));
  const profile = match.profile && stays(match.profile) ? match.profile : null;
  return { ...match, profile, chat: match.chat.filter(stays), facts: match.facts.filter(stays) };
}
