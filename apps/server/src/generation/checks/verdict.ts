import { CAUTIONS } from '@wingline/contracts';

/** From mildest to gravest. `none` means that the screenshots show nothing to answer. */
const VERDICTS = ['none', 'ok', ...CAUTIONS, 'refuse', 'minor'] as const;

/** The model's judgement of whether, and how, a request may be answered. */
export type Verdict = (typeof VERDICTS)[number];

const STEM_LETTERS = 5;

/** "Refused" and "refusal" are both a refusal, but only "ok" alone is ok. */
export function toVerdict(written: string): Verdict | undefined {
  const word = written.toLowerCase().replace(/[^a-z]/g, '');
  return VERDICTS.find(verdict =>
    verdict === 'ok' ? word === verdict : word.startsWith(verdict.slice(0, STEM_LETTERS))
  );
}

export const gravest = (verdicts: readonly (Verdict | undefined)[]) =>
  VERDICTS.findLast(verdict => verdicts.includes(verdict));
