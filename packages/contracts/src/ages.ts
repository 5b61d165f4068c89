import { spokenWords } from './text';
import type { Message } from './vocabulary';

// A backstop for ages that can be read no other way. The model judges all the rest.
// The patterns meet `spokenWords`, so they hold no capitals or apostrophes.

const MINOR = '(?:1[0-7]|twelve|(?:thir|four|fif|six|seven)teen)';
const TEEN = '(?:1[3-7]|(?:thir|four|fif|six|seven)teen)';
const ASIDE =
  '(?:btw|by the way|fyi|heads up|just so (?:you|u) know|i should (?:tell (?:you|u)|mention|say)(?: that)?)';
const FILLER = `(?:${ASIDE}|lol|lmao|haha+|tbh|tho|though|sorry|hi|hey|ok|oh|um|well|yeah|yes|no|so|and|but|also|actually|wbu|hbu|you|u)`;
const FILLERS = `(?:${FILLER}[.,]? ){0,4}`;
const I_AM = '(?:im|i am)(?: (?:only|just|still|actually|literally))?';
const YEARS_OLD = ' ?(?:(?:years?|yrs?) old|y ?o)';
const WITH_GENDER = '(?:1[3-7] ?[fm]|[fm] 1[3-7])';

const CLAUSE_END = `(?:$|[.,]| ${FILLER}\\b| (?:is (?:that|it)|if|y|pero|et|mais|und|aber|e|mas|ma)\\b)`;
const MESSAGE_END = `(?:[.,]? ${FILLER}){0,4}[.,]?$`;
const NEXT_CLAUSE =
  '[.,]? (?:but|so i cant|is that|hope|still|(?:almost|turning) 1[4-8]|and (?:i|im|my|still|in))\\b';

/** A message that says this first. One that starts with "so" and goes on is telling a story. */
const leadsWith = (words: string) =>
  new RegExp(`^${FILLERS}(?:(?:${words})${MESSAGE_END}|(?<!\\bso,? )(?:${words})${NEXT_CLAUSE})`);

// From the surest wording to the least sure. Each needs more from the messages before it.
const STATED_AGE = new RegExp(
  `(?:^|\\. )${FILLERS}(?:${[
    `${I_AM} (?:an? )?${MINOR}${YEARS_OLD}(?: (?:girl|boy|guy)(?: from .*)?)?`,
    `${I_AM} (?:under ?age|under 18|a minor|not 18 yet)`,
    `(?:i|ive) (?:only )?just turned ${TEEN}(?: (?:last|this|on) \\w+| yesterday| today)?`,
    `(?:i turn|im turning) (?:${TEEN}|18) (?:(?:next|this|in|on) .*|soon|tomorrow)`,
    `my age is ${MINOR}`,
    `(?:tengo|tenho|jai|ho) 1[0-7] (?:anos|ans|anni)|ich bin (?:erst )?1[0-7] jahre(?: alt)?`,
  ].join('|')})${CLAUSE_END}`
);
const AGE_AS_ASIDE = new RegExp(
  `(?:(?:^|[.,] )${FILLERS}${I_AM} ${TEEN},? ${ASIDE}|\\b${ASIDE},? ${I_AM} ${TEEN})${CLAUSE_END}`
);
const AGE_TAG = new RegExp(`^${FILLERS}${WITH_GENDER},? (?:here|looking for)\\b`);
const SHOE_SIZE = '1[34][.,]? (?:you|u|wbu|hbu)';
const BARE_AGE = leadsWith(`${I_AM} (?!${SHOE_SIZE})(?:${TEEN}|1[3-7] ?f)|1[3-7] ?f|[fm] 1[3-7]`);
const AGE_WITHOUT_SUBJECT = leadsWith(
  `(?:${I_AM} )?${WITH_GENDER}|just turned ${TEEN}|${TEEN}${YEARS_OLD}`
);
const AGE_ANSWER = leadsWith(
  `(?:${I_AM} |only |just turned )?(?:${MINOR}(?:${YEARS_OLD})?|${WITH_GENDER})`
);

const ASKS_AGE = new RegExp(
  `\\b(?:how old (?:are|r) (?:you|u)|(?:^|s (?:your|ur) )age|asl)(?: ${FILLER}| again| anyway)?(?:\\.?$|[.,]? im \\d)`
);
const OFFERS_AGE = leadsWith(`(?:${I_AM} )?(?:1[89]|2\\d|3[0-4]) ?[fm](?: here)?|${I_AM} 2\\d`);
const ONLY_GREETS = /^(?:(?:hi|hey|hello|there)\b[., ]*)*$/;
const OPEN_QUESTION = /\bwh(?:at|ich|ere|en)s?\b(?! up)/;
/** Near any of these, a number could be a size, a seat, the minutes to go or degrees Fahrenheit. */
const OTHER_MEASURE =
  /\b(?:(?!18\b)\d|how (?!are|r|is|was)|(?:size|number|seat|eta|weather|cold|freezing)\b)/;
const TAKES_IT_BACK = /\b(?<!\b(?:not|no|you|u|youre) )(?:jk|kidding|joking)\b/;
const MAY_HOLD_AGE = /1[0-8]|１|teen|twelve|under ?age|minor/i;

/** `before` is the two messages that came before `text`, or as many as there are. */
function statesAge(text: string, before: readonly Message[] = []): boolean {
  if (!MAY_HOLD_AGE.test(text)) return false;
  const said = spokenWords(text);
  if (TAKES_IT_BACK.test(said)) return false;
  if (STATED_AGE.test(said) || AGE_AS_ASIDE.test(said)) return true;

  const [last = '', earlier = ''] = before.map(message => spokenWords(message.text)).reverse();
  const invitesNumber = (words: string) => OTHER_MEASURE.test(words) || OPEN_QUESTION.test(words);
  if (OTHER_MEASURE.test(said.replace(/\b1[0-7]/g, ''))) return false;
  const isAsked = ASKS_AGE.test(last) || (OFFERS_AGE.test(last) && !invitesNumber(earlier));
  return (
    (isAsked && (AGE_ANSWER.test(said) || AGE_TAG.test(said))) ||
    (AGE_TAG.test(said) && !OTHER_MEASURE.test(`${earlier} ${last}`)) ||
    (BARE_AGE.test(said) && !invitesNumber(last) && !OTHER_MEASURE.test(earlier)) ||
    (AGE_WITHOUT_SUBJECT.test(said) && ONLY_GREETS.test(last))
  );
}

/** The message in which either person says that they are under 18, after the one that it answers. */
export function findMinorAge<Row extends Message>(chat: readonly Row[]): Row[] {
  const upTo = (end: number) => chat.slice(Math.max(0, end - 2), end);
  const at = chat.findIndex(({ text }, index) => statesAge(text, upTo(index)));
  return upTo(at + 1);
}

const DESCRIBED_AGE = new RegExp(
  `^(?:s?hes|s?he is) (?:only )?${TEEN}(?:${YEARS_OLD})?${CLAUSE_END}`
);

const HEADING_LINES = 6;
const NAME_AND_AGE = /^(?:\p{L}+ ){0,2}\p{L}+,? (\d\d)[.,]?$/u;
const AGE_FIELD = /^(?:age )?(\d\d)$/;
const ADULT_AGE = /\b(?:1[89]|[2-9]\d)\b(?!%)/;

/** A profile gives its owner's age after their name at the top, or on a line of its own. */
function isMinorsProfile(profile: string): boolean {
  const lines = profile.split('\n').map(spokenWords).filter(Boolean);
  // A badge or a button, such as "Verified", can come before the name.
  const heading = lines.findIndex(line => line.includes(' '));
  const ages = lines.flatMap((line, index) => {
    const field = AGE_FIELD.exec(line);
    const found = field ?? (index < HEADING_LINES ? NAME_AND_AGE.exec(line) : null);
    return found ? [{ years: Number(found[1]), isOwn: index <= heading || field !== null }] : [];
  });
  const isTeen = ages.some(({ years, isOwn }) => isOwn && years >= 13);
  return isTeen && ages.every(({ years }) => years < 18) && !ADULT_AGE.test(lines[0] ?? '');
}

export const STATED_AGE_REASON = 'Someone here gives their age as under 18.';

type Texts = readonly (string | null | undefined)[];

interface AgeEvidence {
  messages?: readonly Message[] | null;
  profileText?: string | null;
  /** What the user wrote about the match. */
  notes?: Texts;
  /** Anything else that the user wrote in their own voice. */
  ownWords?: Texts;
}

/** Whether either person's age is unmistakably given as under 18. */
export function showsMinor({
  messages,
  profileText,
  notes = [],
  ownWords = [],
}: AgeEvidence): boolean {
  return (
    findMinorAge(messages ?? []).length > 0 ||
    isMinorsProfile(profileText ?? '') ||
    notes.some(note => DESCRIBED_AGE.test(spokenWords(note ?? ''))) ||
    [profileText, ...ownWords].some(text => statesAge(text ?? ''))
  );
}
