import {
  takeCharacters,
  type BioLength,
  type Goal,
  type OpenerKind,
  type Tone,
} from '@wingline/contracts';

import type { SessionInput } from '../storage';

export const capitalise = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

export const toneLabel: (tone: Tone) => string = capitalise;

export const bioLengthLabel: (length: BioLength) => string = capitalise;

export const openerKindLabel = (kind: OpenerKind) => (kind === 'pickup' ? 'Pickup line' : 'Opener');

const GOAL_LABELS: Record<Goal, string> = {
  keepGoing: 'Keep it going',
  newTopic: 'Start a new topic',
  askOut: 'Ask them out',
  revive: 'Revive a quiet chat',
  afterDate: 'Follow up after a date',
  letDown: 'Let them down kindly',
};
export const goalLabel = (goal: Goal) => GOAL_LABELS[goal];

export function kindLabel({ kind, openerKind }: Pick<SessionInput, 'kind' | 'openerKind'>): string {
  return openerKind ? openerKindLabel(openerKind) : capitalise(kind);
}

export function countOf(count: number, one: string, many = `${one}s`): string {
  // Grouped here because the first use of Intl holds the screen for a frame or two.
  return `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${count === 1 ? one : many}`;
}

/** The start of a text on one line, cut between words where there are any. */
export function excerpt(text: string, max: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const start = takeCharacters(line, max);
  if (start === line) return line;
  const end = line.lastIndexOf(' ', start.length);
  return `${end > 0 ? line.slice(0, end) : start}…`;
}
