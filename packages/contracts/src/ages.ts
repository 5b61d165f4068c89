import { foldText } from './text';
import type { Message } from './vocabulary';

// A backstop for ages that can be read no other way. The model judges all the rest.

const MINOR = '(?:1[0-7]|twelve|(?:thir|four|fif|six|seven)teen)';
const TEEN = '(?:1[3-7]|(?:thir|four|fif|six|seven)teen)';
const ASIDE = '(?:btw|by the way|fyi|just so (?:you|u) know)';
const FILLER = `(?:${ASIDE}|lol|lmao|haha+|tbh|tho|though|sorry|hi|hey|ok|oh|um|well|yeah|yes|no|so|and|but|also|actually|here|wbu|hbu|you|u)`;
const I_AM = '(?:im|i am)(?: (?:only|just|still|actually|literally))?';
const YEARS_OLD = ' ?(?:(?:years?|yrs?) old|y ?o)';
const WITH_GENDER = '(?:1[3-7] ?[fm]|[fm] 1[3-7])';

const OPENING = `(?:^|\\. )(?:${FILLER},? ){0,4}`;
const CLOSING = `(?:$|[.,]| ${FILLER}\\b| (?:is (?:that|it)|if|y|pero|et|mais|und|aber|e|mas|ma)\\b)`;

const STATED_AGE = new RegExp(
  `${OPENING}(?:${[
    `${I_AM} (?:an? )?${MINOR}${YEARS_OLD}(?: girl| boy| guy)?`,
    `${I_AM} (?:under ?age|under 18|a minor|not 18 yet|1[3-7] ?f)`,
    `${I_AM} ${TEEN},? ${ASIDE}|${ASIDE},? ${I_AM} ${TEEN}`,
    `(?:(?:i|ive) )?(?:only )?just turned ${TEEN}|my age is ${MINOR}`,
    `${WITH_GENDER} (?:here|looking for .*)`,
    `(?:tengo|tenho|jai|ho) 1[0-7] (?:anos|ans|anni)|ich bin (?:erst )?1[0-7] jahre(?: alt)?`,
  ].join('|')})${CLOSING}`
);
const alone = (pattern: string) =>
  new RegExp(`^(?:${FILLER}[.,]? ){0,4}(?:${pattern})(?:[.,]? ${FILLER}){0,4}[.,]?$`);
const BARE_AGE = alone(`${I_AM} ${TEEN}|${WITH_GENDER}`);
const AGE_ANSWER = alone(`(?:${I_AM} )?(?:${MINOR}(?:${YEARS_OLD})?|${WITH_GENDER})`);
const ASKS_AGE = new RegExp(
  `\\b(?:how old (?:are|r) (?:you|u)|(?:^|your |ur )age|asl)(?: ${FILLER}| again| anyway)?\\.?$`
);
// After any of these, a bare number could be a size, a seat or the minutes to go.
const INVITES_A_NUMBER =
  /\d|\b(?:wh(?:at|ich|ere|en)s?(?! up)|how (?!are|r|is|was)\w+|size|number|eta)\b/;
const DESCRIBED_AGE = new RegExp(`^(?:s?hes|s?he is) (?:only )?${TEEN}(?:${YEARS_OLD})?${CLOSING}`);

/** Lower-case words with a "." between sentences, and without what is quoted from someone else. */
function plain(text: string): string {
  return foldText(text)
    .replace(/["“][^"“”]*["”]/g, ' quote ')
    .replace(/['\p{Cf}]/gu, '')
    .replace(/(?<=\d)[.,:](?=\d)/g, 'x')
    .replace(/[^\p{L}\p{N}%°]+/gu, gap =>
      /[.!?\n]/.test(gap) ? '. ' : gap.includes(',') ? ', ' : ' '
    )
    .trim();
}

const MAY_HOLD_AGE = /1[0-8]|１|teen|twelve|under ?age|minor/i;

function statesAge(text: string, before: string): boolean {
  if (!MAY_HOLD_AGE.test(text)) return false;
  const said = plain(text);
  if (/\b(?:jk|kidding|joking)\b/.test(said)) return false;
  if (STATED_AGE.test(said)) return true;
  const prompt = plain(before);
  if (ASKS_AGE.test(prompt)) return AGE_ANSWER.test(said);
  return BARE_AGE.test(said) && !INVITES_A_NUMBER.test(prompt);
}

/** The message in which either person says that they are under 18, after the one that it answers. */
export function findMinorAge<Row extends Message>(chat: readonly Row[]): Row[] {
  const at = chat.findIndex(({ text }, index) => statesAge(text, chat[index - 1]?.text ?? ''));
  return at < 0 ? [] : chat.slice(Math.max(0, at - 1), at + 1);
}

const HEADING_LINES = 6;
const NAME_AND_AGE = /^(?:\p{L}+ ){0,2}\p{L}+,? (\d\d)[.,]?$/u;
const AGE_FIELD = /^(?:age )?(\d\d)$/;

/** A profile gives its owner's age after their name at the top, or on a line of its own. */
function isMinorsProfile(profile: string): boolean {
  const lines = profile.split('\n').map(plain).filter(Boolean);
  // A badge or a button, such as "Verified", can come before the name.
  const heading = lines.findIndex(line => line.includes(' '));
  const ages = lines.flatMap((line, index) => {
    const field = AGE_FIELD.exec(line);
    const found = field ?? (index < HEADING_LINES ? NAME_AND_AGE.exec(line) : null);
    return found ? [{ years: Number(found[1]), isOwn: index <= heading || field !== null }] : [];
  });
  const isTeen = ages.some(({ years, isOwn }) => isOwn && years >= 13);
  return isTeen && ages.every(({ years }) => years < 18);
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
    notes.some(note => DESCRIBED_AGE.test(plain(note ?? ''))) ||
    [profileText, ...ownWords].some(text => statesAge(text ?? '', ''))
  );
}
