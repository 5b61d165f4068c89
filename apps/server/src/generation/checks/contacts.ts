const AT = String.raw` ?[@＠] ?| ?[([]at[)\]] ?`;
const SPELLED_DOT = String.raw` ?[([]dot[)\]] ?| dot `;
const LABEL = String.raw`[\p{L}\p{N}-]{1,63}`;
const domain = (dot: string) => String.raw`(?:${LABEL}(?:${dot})){1,5}\p{L}{2,24}`;
const EMAIL = new RegExp(
  String.raw`(?<![\p{L}\p{N}])[\p{L}\p{N}][\p{L}\p{N}._%+'-]{0,63}` +
    `(?:(?:${AT})${domain(String.raw`[.．]| \. |${SPELLED_DOT}`)}| at ${domain(SPELLED_DOT)})`,
  'giu'
);

// A chat does not say what country it is from, so any run of digits of a phone's length counts.
const DIGIT = String.raw`[\p{Nd}①-⑨⓪][\ufe0f\u20e3]{0,2}`;
const GAP = String.raw`[\s\p{P}\p{Sm}\p{Cf}ーｰ]{0,4}`;
const DIGIT_RUN = new RegExp(
  String.raw`(?<![\p{Sc}\p{Nd}])\(?\+?${DIGIT}(?:${GAP}${DIGIT}){6,}`,
  'gu'
);

const FULL_DATE = /^(?:\d{4}([-./])[01]?\d\1[0-3]?\d|[0-3]?\d([-./])[0-3]?\d\2(?:19|20)\d\d)$/;
const DAY_OR_TIME = /^[0-3]?\d([-./:])[0-5]?\d(?:\1(?:\d\d)?)?$/;
const YEAR_OR_ROUND_AMOUNT = /^(?:(?:19|20)\d\d|\d{1,3}00|\d{1,3}[.,]000)$/;
const MILLIONS = /^\d\d?([ .,])\d[05]0\1(?:000)$/;

const isFigure = (text: string) =>
  [FULL_DATE, DAY_OR_TIME, YEAR_OR_ROUND_AMOUNT].some(shape => shape.test(text));

function isFigureOrRange(text: string): boolean {
  const ends = text.split(/\p{Pd}/u);
  return isFigure(text) || (ends.length === 2 && ends.every(isFigure));
}

/** Whether every part of a run reads as a date, a time, a year or a round amount. */
function isPlainlyNotAPhone(run: string): boolean {
  const parts = run.split(/[\s()]+/).filter(part => /\p{N}/u.test(part));
  const hasDate = parts.some(part => FULL_DATE.test(part));
  const isExplained = (part: string) =>
    isFigureOrRange(part.replace(/,$/, '')) || (hasDate && parts.length === 2 && part.length <= 2);
  return MILLIONS.test(run) || (parts.every(isExplained) && !/^\d{3}(?: \d{3})+$/.test(run));
}

export type ContactKind = 'email' | 'phone';

/** Replaces email addresses and phone numbers, which the model never needs. */
export function maskContacts(
  text: string,
  maskFor: (kind: ContactKind, contact: string) => string = kind => `[${kind}]`
): string {
  return text
    .replace(EMAIL, email => maskFor('email', email))
    .replace(DIGIT_RUN, run => (isPlainlyNotAPhone(run) ? run : maskFor('phone', run)));
}
