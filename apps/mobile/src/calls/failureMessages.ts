import { LIMITS } from '@wingline/contracts';

import type { FailureReason, GenerationFailure } from '../api';

export interface FailureMessage {
  title: string;
  detail: string;
  /** Whether the same input could succeed a second time. */
  retries: boolean;
}

export const IMAGE_TOO_LARGE = 'Image too large';
export const NO_CONVERSATION = "Couldn't find a conversation in this image — try Type mode";

const INPUT_IS_KEPT = 'Everything you entered is still here.';
const passing = (title: string, detail = INPUT_IS_KEPT) => ({ title, detail, retries: true });
const lasting = (title: string, detail: string) => ({ title, detail, retries: false });

const MESSAGES: Record<Exclude<FailureReason, 'rateLimited'>, FailureMessage> = {
  timeout: passing('Taking too long — retry'),
  connection: passing('The connection dropped'),
  server: passing("Couldn't write suggestions just now"),
  tooLarge: lasting(IMAGE_TOO_LARGE, 'Try fewer or smaller screenshots.'),
  badInput: lasting("Couldn't read that input", 'Try another screenshot, or type it instead.'),
  screenshotsUnavailable: lasting(
    "Screenshots can't be read just now",
    'Type or paste it instead.'
  ),
  noConversation: lasting(NO_CONVERSATION, 'Nothing was saved.'),
  noProfile: lasting(
    "Couldn't find a profile in this image",
    'Use a screenshot that shows their bio or prompts, or describe them instead.'
  ),
  refused: lasting(
    "This request can't be helped with",
    "Wingline doesn't write anything explicit, hurtful or pressuring, or for chats with anyone under 18."
  ),
};

export function describeFailure({ reason, retryAfter }: GenerationFailure): FailureMessage {
  if (reason !== 'rateLimited') return MESSAGES[reason];
  return passing(
    `Slow down — try again in ${retryAfter} s`,
    `You can generate up to ${LIMITS.generationsPerHour} times an hour. ${INPUT_IS_KEPT}`
  );
}
