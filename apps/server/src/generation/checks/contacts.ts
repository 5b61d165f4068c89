const AT = String.raw` {0,3}(?:[@＠﹫]|[([{<] ?(?:at|@) ?[)\]}>]) {0,3}`;
const SPELLED_DOT = String.raw` ?[([{<] ?(?:dot|\.) ?[)\]}>] ?| dot `;
// Only letters that have a case: Chinese or Thai sets an address among its words with no space.
const LABEL = String.raw`[\p{LC}\p{N}-]{1,63}`;
const domain = (dot: string) => String.raw`(?:${LABEL}(?:${dot})){1,5}\p{LC}{2,24}`;
const ANY_DOT = String.raw`[.．]| \. ?|${SPELLED_DOT}`;
// With a plain "at" and ".", only the host tells "jo at gmail.com" from "I work at booking.com".
const MAIL_HOST = String.raw`(?=\p{LC}{0,8}mail|outlook|yahoo|icloud)`;
const EMAIL = new RegExp(
  String.raw`(?<![\p{LC}\p{N}])[\p{LC}\p{N}][\p{LC}\p{N}._%+'-]{0,63}` +
    `(?:(?:${AT}| at ${MAIL_HOST})${domain(ANY_DOT)}| at ${domain(SPELLED_DOT)})`,
  'giu'
);

// A chat does not say what country it is from, so any run of digits of a phone's length counts.
const DIGIT = String.raw`\p{N}(?:\ufe0f?\u20e3)?`;
const GAP = String.raw`[\s\p{P}\p{Sm}\p{So}\p{Cf}\ufe0fーｰ]{0,5}`;
const DIGIT_RUN = new RegExp(
  String.raw`(?<![\p{Sc}\p{N}])(?:\((?=\+?\p{N}{1,5}\)))?\+?${DIGIT}(?:${GAP}${DIGIT}){6,}`,
  'gu'
);
const CLAUSE_BREAK = /([,.;!?] |\n| \p{Pd} )/u;
const WHOLE_PHONE_DIGITS = 9;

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

const isWholePhone = (text: string) => (text.match(/\p{N}/gu)?.length ?? 0) >= WHOLE_PHONE_DIGITS;

type ContactKind = 'email' | 'phone';

/** Replaces email addresses and phone numbers, which the model never needs. */
export function maskContacts(
  text: string,
  maskFor: (kind: ContactKind, contact: string) => string = kind => `[${kind}]`
): string {
  function maskRun(run: string): string {
    if (isPlainlyNotAPhone(run)) return run;
    // In "415 555 0132, 7pm works", the 7 is no part of the number.
    const clauses = run.split(CLAUSE_BREAK);
    if (clauses.length === 1 || !clauses.some(isWholePhone)) return maskFor('phone', run);
    return clauses.map(clause => clause.replace(DIGIT_RUN, maskRun)).join('');
  }
  return text.replace(EMAIL, email => maskFor('email', email)).replace(DIGIT_RUN, maskRun);
}
