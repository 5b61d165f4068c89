import {
  countCharacters,
  senderLabel,
  type ReportReason,
  type Rewrite,
  type Tone,
} from '@wingline/contracts';

import type { TextRequest } from '../generator';
import { listOf, TEXT, type Keys, type Line } from './task';

const TONES: Record<Tone, string> = {
  funny: 'playful exaggeration, never at their expense',
  romantic: 'warm and sincere, no grand declarations',
  confident: 'direct and relaxed, no hedging',
  classy: 'gracious and understated',
  flirty: 'light teasing that shows interest, never sexual',
  witty: 'dry, a clever turn on their own words',
};

const REWRITES: Record<Rewrite, string> = {
  shorter: 'in fewer words',
  bolder: 'bolder and more direct',
  softer: 'softer and gentler',
};

const REPORTS: Record<ReportReason, string> = {
  offensive: 'An earlier line offended. Be plainly kind.',
  sexual: 'An earlier line was too sexual. Use no innuendo.',
  pushy: 'An earlier line was pushy. Leave them room.',
  other: 'An earlier line missed. Keep it simple and respectful.',
};

// Each row costs tokens of its own, so thousands of one-letter rows would overflow a context.
const MOST_ROWS = 150;

export const HOUSE_RULES =
  'No em dashes, stock lines or "not X but Y". Nothing explicit, harassing, manipulative or pressuring.';

export const FACT_KEYS: Keys = {
  facts: [
    listOf(TEXT),
    'up to 3 new, lasting facts about Them, a few words each. Never health, sexuality, religion or an address.',
  ],
};

export const describeTone = ({ tone }: TextRequest): Line => `Tone: ${tone} (${TONES[tone]})`;

export const describePeople = (request: TextRequest): Line[] => [
  ['About me', request.aboutMe],
  ['About them', request.notes, request.context, ...(request.facts ?? [])],
  ['Their profile', request.profileText],
];

export const describeChat = ({ messages }: TextRequest): Line[] =>
  (messages ?? []).slice(-MOST_ROWS).map(({ sender, text }) => [senderLabel(sender), text]);

/** What the user asked for after seeing earlier suggestions. */
export function describeRedo({ avoid, report, rewrite, likeThis }: TextRequest): Line[] {
  if (!rewrite) {
    return [
      ['Already offered, so write new ones', ...(avoid ?? [])],
      report && REPORTS[report.reason],
      ['Keep the idea of this one, in new words', likeThis],
    ];
  }
  const { change, text } = rewrite;
  return [
    [`Only rewrite this, ${REWRITES[change]}, keeping its meaning and any [bracket] or ___`, text],
    change === 'shorter' && `Use well under ${countCharacters(text)} characters.`,
  ];
}
