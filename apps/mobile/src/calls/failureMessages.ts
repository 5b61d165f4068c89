import { LIMITS, type LimitName } from '@wingline/contracts';

import type { FailureReason, GenerationFailure } from '../api';

interface FailureMessage {
  title: string;
  detail: string;
  /** Whether the same input could succeed a second time. */
  retries: boolean;
}

export const IMAGE_TOO_LARGE = 'Image too large';
export const NO_CONVERSATION = "Couldn't find a conversation in this image — try Type mode";
export const NO_PROFILE = "Couldn't find a profile in this image";
export const UNREAD_SCRIPT =
  "Some of this screenshot is in an alphabet that this server can't read. Paste the text instead.";

const MOST_SECONDS_SHOWN = 90;
const INPUT_IS_KEPT = 'Everything you entered is still here.';
const passing = (title: string, detail = INPUT_IS_KEPT) => ({ title, detail, retries: true });
const lasting = (title: string, detail: string) => ({ title, detail, retries: false });

const MESSAGES: Record<FailureReason, FailureMessage> = {
  timeout: passing('Taking too long — retry'),
  connection: passing('The connection dropped'),
  rateLimited: passing('Slow down'),
  busy: passing('Wingline is busy'),
  server: passing("Couldn't write suggestions just now"),
  tooLong: passing(
    'Everything written came out too long',
    'Retry, or choose a longer length or fewer details.'
  ),
  tooLarge: lasting(IMAGE_TOO_LARGE, 'Try fewer or smaller screenshots.'),
  badInput: lasting("Couldn't read that input", 'Try another screenshot, or type it instead.'),
  screenshotsUnavailable: lasting(
    "Screenshots can't be read just now",
    'Type or paste it instead.'
  ),
  noConversation: lasting(NO_CONVERSATION, 'Nothing was saved.'),
  noProfile: lasting(
    NO_PROFILE,
    'Use a screenshot that shows the bio or prompts, or type them instead.'
  ),
  refused: lasting(
    "This request can't be helped with",
    "Wingline doesn't write anything explicit, hurtful or pressuring, or for chats with anyone under 18."
  ),
};

const LIMIT_REASONS: Record<LimitName, string> = {
  install: `You've used your ${LIMITS.generationsPerHour} generations for this hour.`,
  address: 'Many people on this network are using Wingline. Mobile data may work sooner.',
  total: 'Wingline has reached its own limit for this hour.',
};

/** `wait` is the seconds that are left of the failure's `retryAfter`. */
export function wordFailure({ reason, details }: GenerationFailure, wait: number): FailureMessage {
  const { title, detail, retries } = MESSAGES[reason];
  const time = wait > MOST_SECONDS_SHOWN ? `${Math.ceil(wait / 60)} min` : `${wait} s`;
  const isOver = reason === 'rateLimited' && wait === 0;
  return {
    title: isOver ? 'You can try again now' : wait ? `${title} — try again in ${time}` : title,
    detail:
      (wait > 0 && details.limit && LIMIT_REASONS[details.limit]) ||
      details.response?.reason ||
      detail,
    retries,
  };
}
