import { CAUTIONS, LIMITS, SENDERS } from '@wingline/contracts';

import type { ScreenshotSubject } from '../../screenshots/reader';

const PLAIN_VERDICTS = ['ok', 'refuse'] as const;
export const VERDICTS = [...PLAIN_VERDICTS, ...CAUTIONS] as const;
export type Verdict = (typeof VERDICTS)[number];

const text = { type: 'string' };
const oneOf = (values: readonly string[]) => ({ type: 'string', enum: values });

// Strict mode wants every field required and no others allowed.
const object = (properties: Record<string, unknown>) => ({
  type: 'object',
  properties,
  required: Object.keys(properties),
  additionalProperties: false,
});

const READINGS = {
  chat: {
    shows: oneOf(['chat', 'other']),
    messages: { type: 'array', items: object({ sender: oneOf(SENDERS), text }) },
  },
  profile: { shows: oneOf(['profile', 'other']), profile: text },
};

/** Models write keys in the schema's order: what was read, the verdict, then the suggestions. */
export function answerSchema(mayCaution: boolean, reads?: ScreenshotSubject) {
  const count = LIMITS.suggestions;
  return object({
    ...(reads && READINGS[reads]),
    verdict: oneOf(mayCaution ? VERDICTS : PLAIN_VERDICTS),
    suggestions: { type: 'array', items: text, minItems: count, maxItems: count },
  });
}
