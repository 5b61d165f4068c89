import { fitsIn, foldText, LIMITS } from '@wingline/contracts';

import type { Draft } from '../storage';
import { splitList } from './splitList';

const IDEAS = [
  ...['cooking', 'hiking', 'live music', 'travel', 'films', 'dogs', 'reading', 'coffee'],
  ...['running', 'board games', 'photography', 'dancing', 'climbing', 'museums', 'gardening'],
];
const IDEAS_SHOWN = 6;

type InterestFields = Pick<Draft, 'interests' | 'pendingText'>;

const holds = (interests: readonly string[], candidate: string) =>
  interests.some(interest => foldText(interest) === foldText(candidate));

/** Adds each interest in `text`. Whatever doesn't fit stays in the field. */
export function addInterests(current: readonly string[], text: string): InterestFields {
  const interests = [...current];
  const leftOver: string[] = [];
  for (const interest of splitList(text)) {
    if (holds(interests, interest)) continue;
    const fits = interests.length < LIMITS.interests && fitsIn(interest, LIMITS.interestChars);
    (fits ? interests : leftOver).push(interest);
  }
  return { interests, pendingText: leftOver.join(', ') };
}

/** The fields once `text` is in the box. A pasted list is added whole; typing, at a comma or Return. */
export function typeInterests({ interests, pendingText }: InterestFields, text: string) {
  const growth = text.length - pendingText.length;
  const isKeystroke = Math.abs(growth) <= 1;
  const isInBrackets = text.lastIndexOf('(') > text.lastIndexOf(')');
  const endsItem = growth > 0 && /\D[,;，；、،]$/.test(text) && !isInBrackets;
  const adds = text.includes('\n') || endsItem || (!isKeystroke && splitList(text).length > 1);
  return adds ? addInterests(interests, text) : { interests, pendingText: text };
}

/** Why the text in the field can't be added, or null. */
export function interestProblem(fields: InterestFields): string | null {
  const { interests, pendingText } = addInterests(fields.interests, fields.pendingText);
  if (!pendingText) return null;
  return interests.length < LIMITS.interests
    ? `Keep each interest to ${LIMITS.interestChars} characters`
    : `A bio takes up to ${LIMITS.interests} interests`;
}

export function bioProblem(fields: InterestFields & Pick<Draft, 'currentBio'>): string | null {
  const { interests } = addInterests(fields.interests, fields.pendingText);
  const hasFacts = interests.length > 0 || fields.currentBio?.trim();
  return interestProblem(fields) ?? (hasFacts ? null : 'Add at least one interest');
}

export function interestIdeas(chosen: readonly string[]): string[] {
  if (chosen.length >= LIMITS.interests) return [];
  return IDEAS.filter(idea => !holds(chosen, idea)).slice(0, IDEAS_SHOWN);
}
