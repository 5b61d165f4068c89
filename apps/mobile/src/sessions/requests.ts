import {
  fitChat,
  LIMITS,
  takeCharacters,
  type GenerationRequest,
  type Message,
} from '@wingline/contracts';

import { chatUpTo, factsOf, type Match, type Screenshot, type SessionInput } from '../storage';

// Between them, these name every stored field that leaves the phone.

const unlessEmpty = <Item>(items: Item[]) => (items.length > 0 ? items : undefined);

export const toSentChat = (chat: readonly Message[]) =>
  unlessEmpty(fitChat(chat).messages.map(({ sender, text }) => ({ sender, text })));

/** What is remembered of one match. Their name, their app and the date are not part of it. */
export function memoryOf(match: Match | undefined): Partial<GenerationRequest> {
  if (!match) return {};
  return {
    notes: takeCharacters(match.notes, LIMITS.contextChars) || undefined,
    facts: unlessEmpty(factsOf(match).slice(-LIMITS.facts)),
    profileText: match.profile?.text,
  };
}

export function imagesOf(screenshots: readonly Screenshot[]): Partial<GenerationRequest> {
  const [imageBase64, ...more] = screenshots.flat();
  return { imageBase64, moreImagesBase64: unlessEmpty(more) };
}

export function requestFor(input: SessionInput, match: Match | undefined, aboutMe: string) {
  const memory = memoryOf(match);
  const isContinued = match && input.kind === 'reply';
  return {
    ...memory,
    kind: input.kind,
    messages: toSentChat(isContinued ? chatUpTo(match, input) : input.messages),
    context: input.context ?? undefined,
    openerKind: input.openerKind ?? undefined,
    profileText: input.profileText ?? memory.profileText,
    interests: unlessEmpty(input.interests),
    lookingFor: input.lookingFor ?? undefined,
    bioLength: input.bioLength ?? undefined,
    currentBio: input.currentBio ?? undefined,
    profilePrompt: input.profilePrompt ?? undefined,
    aboutMe: aboutMe || undefined,
  } satisfies Partial<GenerationRequest>;
}
