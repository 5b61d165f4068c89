import type { Kind, Tone } from '@wingline/contracts';

import type { Submission } from '../routes';
import { EMPTY_ROW, inputOf, toMessages } from '../sessions';
import type { Services } from '../state';
import type { Draft, Screenshot, SessionInput } from '../storage';

export function blankDraft(kind: Kind, tone: Tone): Draft {
  return {
    kind,
    tone,
    inputMode: kind === 'reply' ? 'screenshot' : null,
    messages: kind === 'reply' ? [EMPTY_ROW] : [],
    context: null,
    goal: null,
    openerKind: kind === 'opener' ? 'opener' : null,
    profileText: null,
    interests: [],
    lookingFor: null,
    bioLength: kind === 'bio' ? 'short' : null,
    currentBio: null,
    profilePrompt: null,
    ownMessage: null,
    matchId: null,
    theirName: null,
    roundId: null,
    basedOn: null,
    mySpeaker: null,
    pendingText: '',
  };
}

/** Whether the user has written anything, as opposed to only making choices. */
export function hasText(draft: Draft): boolean {
  const { context, profileText, lookingFor, currentBio, profilePrompt, ownMessage } = draft;
  const fields = [context, profileText, lookingFor, currentBio, profilePrompt, ownMessage];
  return (
    draft.messages.some(row => row.text.trim()) ||
    [...draft.interests, ...fields, draft.pendingText].some(text => text?.trim())
  );
}

/** What to store of a form. Without text it keeps no match, who would otherwise get the next chat. */
export function worthKeeping(draft: Draft, defaultTone: Tone): Draft | null {
  if (hasText(draft)) return draft;
  const { kind, tone, goal, openerKind, bioLength, matchId } = draft;
  const blank = blankDraft(kind, defaultTone);
  const chosen = { ...blank, tone, openerKind, bioLength, goal: matchId ? null : goal };
  return JSON.stringify(chosen) === JSON.stringify(blank)
    ? null
    : { ...chosen, roundId: draft.roundId };
}

const tidy = (text: string | null) => text?.trim() || null;

export function toInput(draft: Draft, screenshots: readonly Screenshot[]): SessionInput {
  const fromScreenshot = screenshots.length > 0;
  const messages = draft.inputMode === 'text' ? toMessages(draft.messages) : [];
  const profileText = fromScreenshot ? null : tidy(draft.profileText);
  return inputOf({
    ...draft,
    inputMode: fromScreenshot ? 'screenshot' : draft.kind === 'reply' ? 'text' : null,
    messages,
    profileText,
    theirName: messages.length > 0 || profileText ? draft.theirName : null,
    context: tidy(draft.context),
    lookingFor: tidy(draft.lookingFor),
    currentBio: tidy(draft.currentBio),
    profilePrompt: tidy(draft.profilePrompt),
    ownMessage: tidy(draft.ownMessage),
  });
}

/** What is still unfinished once a draft is sent: rows typed before switching to a screenshot. */
function unsentPartOf({ kind, tone, inputMode, messages, mySpeaker, pendingText }: Draft) {
  const rest: Draft = {
    ...blankDraft(kind, tone),
    inputMode: 'text',
    messages,
    mySpeaker,
    pendingText,
  };
  return inputMode === 'screenshot' && hasText(rest) ? rest : null;
}

/** Removes what was sent from the stored draft, unless the user has written something else since. */
export async function retireDraft(
  { store, feedback }: Services,
  { input, screenshots }: Submission
) {
  const draft = store.state.getState().drafts[input.kind];
  if (draft?.roundId !== input.roundId) return;
  const isAsSent = JSON.stringify(toInput(draft, screenshots)) === JSON.stringify(input);
  if (isAsSent || !hasText(draft))
    await feedback.saved(store.saveDraft(input.kind, unsentPartOf(draft)));
}
