export const KINDS = ['reply', 'opener', 'bio'] as const;
export type Kind = (typeof KINDS)[number];

export const TONES = ['funny', 'romantic', 'confident', 'classy', 'flirty', 'witty'] as const;
export type Tone = (typeof TONES)[number];

export const SENDERS = ['them', 'me'] as const;
export type Sender = (typeof SENDERS)[number];

export const OPENER_KINDS = ['opener', 'pickup'] as const;
export type OpenerKind = (typeof OPENER_KINDS)[number];

export const BIO_LENGTHS = ['short', 'medium'] as const;
export type BioLength = (typeof BIO_LENGTHS)[number];

export const GOALS = ['keepGoing', 'newTopic', 'askOut', 'revive', 'letDown'] as const;
export type Goal = (typeof GOALS)[number];

export const REWRITES = ['shorter', 'bolder', 'softer'] as const;
export type Rewrite = (typeof REWRITES)[number];

export const REPORT_REASONS = ['offensive', 'sexual', 'pushy', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** Something the match did that changes what is worth sending. */
export const CAUTIONS = ['crude', 'declined', 'scam'] as const;
export type Caution = (typeof CAUTIONS)[number];

/** The bundled articles that a coach's note may link to. */
export const COACH_TIPS = [
  'specific-openers',
  'pickup-lines',
  'follow-up-questions',
  'changing-topic',
  'short-answers',
  'double-texting',
  'quiet-chats',
  'making-the-ask',
  'letting-down-kindly',
  'taking-a-no',
  'setting-boundaries',
  'spotting-scams',
  'writing-a-bio',
  'profile-prompts',
] as const;
export type CoachTip = (typeof COACH_TIPS)[number];

export interface Message {
  sender: Sender;
  text: string;
}
