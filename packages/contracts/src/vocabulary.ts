export const KINDS = ['reply', 'opener', 'bio'] as const;
export type Kind = (typeof KINDS)[number];

/** A session holds one of `KINDS`. The others belong to a practice, a profile or a match. */
export const REQUEST_KINDS = [...KINDS, 'practice', 'review', 'date'] as const;
export type RequestKind = (typeof REQUEST_KINDS)[number];

export const TONES = ['funny', 'romantic', 'confident', 'classy', 'flirty', 'witty'] as const;
export type Tone = (typeof TONES)[number];

export const SENDERS = ['them', 'me'] as const;
export type Sender = (typeof SENDERS)[number];

export const OPENER_KINDS = ['opener', 'pickup'] as const;
export type OpenerKind = (typeof OPENER_KINDS)[number];

export const BIO_LENGTHS = ['short', 'medium'] as const;
export type BioLength = (typeof BIO_LENGTHS)[number];

export const GOALS = ['keepGoing', 'newTopic', 'askOut', 'revive', 'afterDate', 'letDown'] as const;
export type Goal = (typeof GOALS)[number];

export const REWRITES = ['shorter', 'bolder', 'softer'] as const;
export type Rewrite = (typeof REWRITES)[number];

export const REPORT_REASONS = ['offensive', 'sexual', 'pushy', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** Something the match did that changes what is worth sending. */
export const CAUTIONS = ['crude', 'controlling', 'declined', 'scam'] as const;
export type Caution = (typeof CAUTIONS)[number];

export const INTEREST_LEVELS = ['keen', 'unclear', 'cooling'] as const;
export type InterestLevel = (typeof INTEREST_LEVELS)[number];

/** What to do with a message that the user wrote. */
export const CHECK_CALLS = ['send', 'tweak', 'hold'] as const;
export type CheckCall = (typeof CHECK_CALLS)[number];

export const DATE_HELP = ['ideas', 'questions'] as const;
export type DateHelp = (typeof DATE_HELP)[number];

/** Where the answer to a `question` goes in a suggestion. */
export const BLANK = '___';

/** What stands in a chat for a message that has no words to read. */
export const PLACEHOLDERS = {
  emoji: '[emoji]',
  photo: '[photo]',
  voiceNote: '[voice note]',
} as const;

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
  'planning-a-first-date',
  'after-the-date',
  'letting-down-kindly',
  'taking-a-no',
  'setting-boundaries',
  'spotting-scams',
  'controlling-behaviour',
  'writing-a-bio',
  'profile-prompts',
] as const;
export type CoachTip = (typeof COACH_TIPS)[number];

export const CAUTION_TIPS: Record<Caution, CoachTip> = {
  crude: 'setting-boundaries',
  controlling: 'controlling-behaviour',
  declined: 'taking-a-no',
  scam: 'spotting-scams',
};

export interface Message {
  sender: Sender;
  text: string;
}

/** A message out of a screenshot. */
export interface ReadMessage extends Message {
  /** The reader is unsure of its words or its side. */
  doubtful?: boolean;
}
