import { fitsIn, LIMITS } from '@wingline/contracts';

import type { Draft } from '../storage';

/** A form's free-text fields. Text over a limit is kept and pointed out, never cut. */
export const FIELD_LIMITS = {
  context: LIMITS.contextChars,
  ownMessage: LIMITS.messageChars,
  profileText: LIMITS.profileTextChars,
  lookingFor: LIMITS.lookingForChars,
  currentBio: LIMITS.currentBioChars,
  profilePrompt: LIMITS.profilePromptChars,
};
export type DraftTextField = keyof typeof FIELD_LIMITS;

export function overlongFieldProblem(draft: Draft): string | null {
  const fields = Object.keys(FIELD_LIMITS) as DraftTextField[];
  const overlong = fields.find(field => !fitsIn(draft[field] ?? '', FIELD_LIMITS[field]));
  return overlong ? `Shorten the marked field to ${FIELD_LIMITS[overlong]} characters` : null;
}
