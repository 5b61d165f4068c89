import { fitsIn, foldText, isBlank, LIMITS } from '@wingline/contracts';

import type { Draft } from '../storage';

const IDEAS = [
  ...['cooking', 'hiking', 'live music', 'travel', 'films', 'dogs', 'reading', 'coffee'],
  ...['running', 'board games', 'photography', 'dancing', 'climbing', 'museums', 'gardening'],
];
const IDEAS_SHOWN = 6;
const SEPARATOR = /[,;\n\t•，、،]/;

type InterestFields = Pick<Draft, 'interests' | 'pendingText'>;

const holds = (interests: readonly string[], candidate: string) =>
  interests.some(interest => foldText(interest) === foldText(candidate));

export const listsInterests = (text: string) => SEPARATOR.test(text);

/** Adds each interest in `text`. Whatever doesn't fit stays in the field. */
export function addInterests(current: readonly string[], text: string): InterestFields {
  const interests = [...current];
  const leftOver: string[] = [];
  for (const part of text.split(SEPARATOR)) {
    const interest = part.replace(/\s+/g, ' ').trim();
    if (isBlank(interest) || holds(interests, interest)) continue;
    const fits = interests.length < LIMITS.interests && fitsIn(interest, LIMITS.interestChars);
    (fits ? interests : leftOver).push(interest);
  }
  return { interests, pendingText: leftOver.join(', ') };
}

/** Why the text in the field can't be added, or null. */
export function interestProblem(fields: InterestFields): string | null {
  const { interests, pendingText } = addInterests(fields.interests, fields.pendingText);
  if (!pendingText) return null;
  return interests.length < LIMITS.interests
    ? `Keep each interest to ${LIMITS.interestChars} characters`
    : `A bio takes up to ${LIMITS.interests} interests`;
}

export function bioProblem(fields: InterestFields): string | null {
  const { interests } = addInterests(fields.interests, fields.pendingText);
  return interestProblem(fields) ?? (interests.length > 0 ? null : 'Add at least one interest');
}

export function interestIdeas(chosen: readonly string[]): string[] {
  if (chosen.length >= LIMITS.interests) return [];
  return IDEAS.filter(idea => !holds(chosen, idea)).slice(0, IDEAS_SHOWN);
}
