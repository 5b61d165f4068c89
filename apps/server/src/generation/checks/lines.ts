import { BLANK, countCharacters, fitsIn, foldText } from '@wingline/contracts';
import { LinkifyIt } from 'linkify-it';

import type { Brief } from '../brief';
import { isExplicit } from './backstop';
import { maskContacts } from './contacts';

const links = new LinkifyIt({ fuzzyLink: true });

const WRAPPING_QUOTES = /^["“„«]([^"“”„«»]*)["”“»]$/;
const SPACED_DASH = /(?<=[\p{L}\p{N}]) ?— ?(?=\p{L})/gu;
// Elsewhere a dash is grammar: in Russian it stands for "is".
const OTHER_SCRIPT = /(?!\p{Script=Latin})\p{L}/u;
const SAYS_SOMETHING = /[\p{L}\p{Extended_Pictographic}]|\d\d/u;
const BRACKETED = /\[[^[\]]{1,40}\]/g;

/** Removes the marks of machine text that can go without changing what a line says. */
export function tidy(written: string, { masks }: Brief): string {
  const line = masks
    .restore(written)
    .replace(/[\s\p{Cc}]+/gu, gap => gap.replace(/[^\n]/g, '').slice(0, 2) || ' ')
    .replace(WRAPPING_QUOTES, '$1')
    .trim();
  return OTHER_SCRIPT.test(line) ? line : line.replace(SPACED_DASH, ', ');
}

/** The words alone, so that case, punctuation and emoji don't make a repeat look new. */
export const wordsOf = (line: string) => foldText(line).replace(/[^\p{L}\p{N}]/gu, '') || line;

/** Contact details, links and placeholders such as "[name]". */
function insertsIn(line: string): string[] {
  const found = [...(line.match(BRACKETED) ?? [])];
  const rest = maskContacts(line, (_, contact) => (found.push(contact), ' '));
  const mayHoldLink = /[.:]\S/.test(rest);
  return [...found, ...((mayHoldLink && links.match(rest)) || []).map(({ raw }) => raw)];
}

/** What the user asked to have put into words. Only from here may a number or link be passed on. */
function ownWords({ request }: Brief): string {
  const { kind, rewrite, likeThis, intent, draft, currentBio, currentAnswer, aboutMe } = request;
  const entries = [...(request.entries ?? []), ...(request.interview ?? [])];
  return [
    ...[rewrite?.text, likeThis, intent, draft, currentBio, currentAnswer, request.interests],
    ...entries.map(({ text }) => text),
    maskContacts(aboutMe ?? '', () => ' '),
    kind === 'review' && request.profileText,
  ].join('\n');
}

export function isSendable(line: string, limit: number, brief: Brief): boolean {
  if (!fitsIn(line, limit) || !SAYS_SOMETHING.test(line) || isExplicit(line)) return false;
  return insertsIn(line).every(insert => foldText(ownWords(brief)).includes(foldText(insert)));
}

/** A blank needs a question to fill it, unless the line being reworded had one. */
export function hasStrayBlank(line: string, isAsking: boolean, { request }: Brief): boolean {
  const allowed = isAsking || request.rewrite?.text.includes(BLANK) ? 1 : 0;
  return line.split(BLANK).length - 1 > allowed;
}

export function failsToShorten(line: string, { request: { rewrite } }: Brief): boolean {
  return rewrite?.change === 'shorter' && countCharacters(line) >= countCharacters(rewrite.text);
}
