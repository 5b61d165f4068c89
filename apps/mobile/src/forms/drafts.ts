import { splitLongText, type Kind, type Message, type Tone } from '@wingline/contracts';

import { inputSchema, type Draft, type Screenshot, type SessionInput } from '../storage';

/** What a form opens with in place of its draft. */
export interface Prefill {
  draft: Draft;
  screenshots?: readonly Screenshot[];
  /** From the share sheet, for the form to read once it is open. */
  sharedImages?: string[];
  sharedText?: string;
}

export const EMPTY_ROW: Message = { sender: 'them', text: '' };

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
    matchId: null,
    continuesChat: false,
    roundId: null,
    pendingText: '',
  };
}

/** The input alone, out of a draft or a session. */
export const inputOf = (source: SessionInput): SessionInput => inputSchema.parse(source);

/** Everything the user wrote in a draft, without their choices. */
export function textOf(draft: Draft): string {
  const { messages, interests, context, lookingFor, currentBio, profilePrompt } = draft;
  const fields = [context, lookingFor, currentBio, profilePrompt, draft.pendingText];
  return [...messages.map(row => row.text), ...interests, ...fields]
    .filter(text => text?.trim())
    .join('\n');
}

/** Rows as they are sent: none empty, none over the limit. */
export function toMessages(rows: readonly Message[]): Message[] {
  return rows.flatMap(row => splitLongText(row.text).map(text => ({ sender: row.sender, text })));
}

/** What is still unfinished once a draft is sent: rows typed before switching to a screenshot. */
export function unsentPartOf({
  kind,
  tone,
  inputMode,
  messages,
  pendingText,
}: Draft): Draft | null {
  const rest: Draft = { ...blankDraft(kind, tone), inputMode: 'text', messages, pendingText };
  return inputMode === 'screenshot' && textOf(rest) ? rest : null;
}

const tidy = (text: string | null) => text?.trim() || null;

export function toInput(draft: Draft, screenshots: readonly Screenshot[]): SessionInput {
  const fromScreenshot = screenshots.length > 0;
  return inputOf({
    ...draft,
    inputMode: fromScreenshot ? 'screenshot' : draft.kind === 'reply' ? 'text' : null,
    messages: draft.inputMode === 'text' ? toMessages(draft.messages) : [],
    profileText: fromScreenshot ? null : tidy(draft.profileText),
    context: tidy(draft.context),
    lookingFor: tidy(draft.lookingFor),
    currentBio: tidy(draft.currentBio),
    profilePrompt: tidy(draft.profilePrompt),
  });
}
