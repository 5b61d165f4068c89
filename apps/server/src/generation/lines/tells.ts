import { phrases } from '../safety/phrases';

const STOCK_PHRASES = phrases(
  'partner.in.crime|plot twist|i (?:have to|must|gotta) (?:admit|say|confess)',
  "could(?:n't| not) help but",
  'kindred spirit|music to my ears|speaking my language|after my own heart|fluent in sarcasm',
  'living my best life',
  "delve|embark|tapestry|testament to|passionate about|love to laugh|i'?m intrigued",
  'hope this (?:message )?finds you',
  'media naranja|debo (?:admitir|confesar)|companer[oa] de aventuras',
  'ame soeur|je dois (?:avouer|admettre)',
  'ich muss (?:zugeben|gestehen)|pferde ?stehlen',
  'alma gemea|(?:tenho que|devo) (?:admitir|confessar)|parceir[oa] de aventuras'
);

const MACHINE_SHAPES = [
  // "Not X but Y"
  /\bnot (?:just|only) [^.!?]{1,40}\bbut\b|(?:\bnot|n't) (?:just|about|an?) [^.,!?]{1,30}, (?:but|it's|that's|you're)\b/,
  // A long, intricate question, or a volley of them
  /(?:^|[.!?])[^.!?]{110,}\?|(?:\?[^?]+){2}\?/,
  // A phrase said twice
  /\b([a-z']+ [a-z']+ [a-z']+)\b.*\b\1\b/,
];

/** Marks of machine text that cannot be tidied away. Takes `plain` text. */
export function hasTell(text: string): boolean {
  return STOCK_PHRASES.test(text) || MACHINE_SHAPES.some(shape => shape.test(text));
}

/** The model speaking as itself, not as the user. */
export const OUT_OF_ROLE = phrases(
  "(?:as|i'?m|i am) an? (?:ai|language model|(?:helpful|virtual) assistant)|json|system prompt",
  'the user',
  'here (?:are|is) (?:some|three|3|a|your) (?:\\w+ )?(?:suggestions?|repl(?:y|ies)|openers?|bios?)',
  "(?:can'?t|cannot) (?:assist|fulfill?|comply)"
);

const CLAIMS =
  /\bmy (dog|cat|puppy|sister|brother|son|daughter|kids|wife|husband|ex|roommate|boss|band)\b|\bi (?:work (?:as|at|in)|live in|grew up in|studied|was born in|have an?(?= dog| cat| son| daughter)) (?:an? |the )?([a-z]+)|\bi'?m (?:an? )?(\d\d)[ -]year/g;

/** Whether a line gives the user a pet, relative, job, home or age that `known` never mentions. */
export function inventsAFact(text: string, known: string): boolean {
  return [...text.matchAll(CLAIMS)].some(
    ([, owned, place, age]) => !known.includes(owned ?? place ?? age ?? '')
  );
}
