import { fitsIn, foldText, isBlank, LIMITS } from '@wingline/contracts';

import type { Draft } from '../storage';

const IDEAS = [
  ...['cooking', 'hiking', 'live music', 'travel', 'films', 'dogs', 'reading', 'coffee'],
  ...['running', 'board games', 'photography', 'dancing', 'climbing', 'museums', 'gardening'],
];
const IDEAS_SHOWN = 6;
// A comma inside brackets, as in "films (horror, mostly)", parts nothing.
const SEPARATOR = /[,;，；、،](?![^()]{0,30}\))|[\r\n\t•·|]|\s[/–—-]\s|\s(?=#\p{L})/u;
const LIST_MARKS =
  /^(?:(?:[-*–—>]|\(?\d{1,2}[.)]|and|&|\p{L}{1,12}(?: \p{L}{1,12})?:)(?: |$)|#(?=\p{L}))/u;
const WRAPPING = /^["“](.*)["”]$|^([^.]*)\.$/;

const toInterest = (part: string) =>
  part.replace(/\s+/g, ' ').trim().replace(LIST_MARKS, '').replace(WRAPPING, '$1$2');

type InterestFields = Pick<Draft, 'interests' | 'pendingText'>;

const holds = (interests: readonly string[], candidate: string) =>
  interests.some(interest => foldText(interest) === foldText(candidate));

export const listsInterests = (text: string) =>
  SEPARATOR.test(text) && (text.endsWith('\n') || text.lastIndexOf('(') <= text.lastIndexOf(')'));

/** Adds each interest in `text`. Whatever doesn't fit stays in the field. */
export function addInterests(current: readonly string[], text: string): InterestFields {
  const interests = [...current];
  const leftOver: string[] = [];
  for (const part of text.split(SEPARATOR)) {
    const interest = toInterest(part);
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

export function bioProblem(fields: InterestFields & Pick<Draft, 'currentBio'>): string | null {
  const { interests } = addInterests(fields.interests, fields.pendingText);
  const hasFacts = interests.length > 0 || fields.currentBio?.trim();
  return interestProblem(fields) ?? (hasFacts ? null : 'Add at least one interest');
}

export function interestIdeas(chosen: readonly string[]): string[] {
  if (chosen.length >= LIMITS.interests) return [];
  return IDEAS.filter(idea => !holds(chosen, idea)).slice(0, IDEAS_SHOWN);
}
