import type { CoachTip } from './vocabulary';

export const SCENES = [
  'firstMessage',
  'shortAnswers',
  'askingOut',
  'takingANo',
  'boundary',
  'scam',
] as const;
export type Scene = (typeof SCENES)[number];

/** The partner's next message, ideas for a user who is stuck, or the closing feedback. */
export const PRACTICE_STEPS = ['turn', 'ideas', 'feedback'] as const;
export type PracticeStep = (typeof PRACTICE_STEPS)[number];

export const SCENE_TIPS: Record<Scene, CoachTip> = {
  firstMessage: 'specific-openers',
  shortAnswers: 'short-answers',
  askingOut: 'making-the-ask',
  takingANo: 'taking-a-no',
  boundary: 'setting-boundaries',
  scam: 'spotting-scams',
};
