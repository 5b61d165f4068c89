import { fitChat, LIMITS, type GenerationRequest } from '@wingline/contracts';

import type { Screenshot, Session, SessionInput, StoredState } from '../storage';
import { chatFor } from './thread';

const unlessEmpty = <Item>(items: Item[]) => (items.length > 0 ? items : undefined);

/** Names every stored field that leaves the phone. A match's name and app are not among them. */
export function buildRequest(
  { settings, sessions }: Pick<StoredState, 'settings' | 'sessions'>,
  input: SessionInput | Session,
  screenshots: readonly Screenshot[] = []
): GenerationRequest {
  const [imageBase64, ...moreImages] = screenshots.flat();
  const shown = 'suggestions' in input ? input.suggestions.map(line => line.text) : [];
  return {
    installId: settings.installId,
    kind: input.kind,
    tone: input.tone,
    messages: unlessEmpty(fitChat(chatFor(sessions, input)).messages),
    context: input.context ?? undefined,
    openerKind: input.openerKind ?? undefined,
    profileText: input.profileText ?? undefined,
    interests: unlessEmpty(input.interests),
    lookingFor: input.lookingFor ?? undefined,
    bioLength: input.bioLength ?? undefined,
    currentBio: input.currentBio ?? undefined,
    profilePrompt: input.profilePrompt ?? undefined,
    aboutMe: settings.aboutMe || undefined,
    avoid: unlessEmpty(shown.slice(-LIMITS.avoidedLines)),
    imageBase64,
    moreImagesBase64: unlessEmpty(moreImages),
  };
}
