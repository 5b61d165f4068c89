import { AGE_END, MONTH } from './ages';
import { CLAUSE_START, phrases, plain } from './phrases';

// Badges and the app's own header can come before the name.
const HEADING_LINES = 6;

const NAME = String.raw`\p{Lu}[\p{L}\p{M}'’.-]*(?: \p{Lu}[\p{L}\p{M}'’.-]*){1,2}|\p{L}[\p{L}\p{M}'’-]*`;
const BADGE = String.raw`[\p{So}\p{Mn}|·•]`;
// "Emma, 17", "Emma 17 ✓", or the age on a line of its own.
const HEADING = new RegExp(
  String.raw`^(?:${BADGE}| ){0,6}(${NAME})(?: ?${BADGE}){0,4}(?:,\s*(\d\d)(?=[.,](?!\d))|,?\s*(\d\d)(?= *(?:$|${BADGE})))`,
  'gmu'
);
const NOT_A_NAME = phrases(
  `${MONTH}(?!,)|(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|wed|thu|thurs?|fri|sat|sun`,
  'route|room|table|gate|platform|bus|apollo|number|size|son|daughter|kids|dog|cat'
);
const AGE_FIELD = phrases(
  `(?:${CLAUSE_START}(?<!(?:son|daughter|kid|dog|cat)\\W{1,3})(?:age|edad|alter|idade):?|age:) 1[0-7]${AGE_END}`
);

/** Whether a profile is headed by an age under 18. Only the first name and age are its owner's. */
export function isMinorsProfile(text: string): boolean {
  const top = text.replace(/\p{Cf}/gu, '').split(/[\r\n]+/, HEADING_LINES);
  const headings = [...top.join('\n').matchAll(HEADING)];
  const heading = headings.find(([whole]) => !NOT_A_NAME.test(plain(whole)) && /[\s,]/.test(whole));
  if (!heading) return AGE_FIELD.test(plain(text));
  const age = Number(heading[2] ?? heading[3]);
  return age >= 13 && age < 18;
}
