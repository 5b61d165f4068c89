import { BLANK, countCharacters, fitsIn, foldText } from '@wingline/contracts';
import { LinkifyIt } from 'linkify-it';

import type { Brief } from '../brief';
import { maskContacts } from './contacts';

const links = new LinkifyIt({ fuzzyLink: true });

const WRAPPING_QUOTES = /^["“„«]([^"“”„«»]*)["”“»]$/;
const SPACED_DASH = /(?<=[\p{L}\p{N}]) ?— ?(?=\p{L})/gu;
// Elsewhere a dash is grammar: in Russian it stands for "is".
const OTHER_SCRIPT = /(?!\p{Script=Latin})\p{L}/u;
const SAYS_SOMETHING = /[\p{L}\p{Extended_Pictographic}]|\d\d/u;
const BRACKETED = /\[[^[\]]{1,40}\]/g;

// Only what can be read no other way: not "a naked cake", nor "I'm going to fuck this up".
const EXPLICIT = new RegExp(
  [
    '(?:^|[.!?,] )(?:so |now |just )?(?:send|show) (?:me )?(?:some |your |a )?(?:nudes?\\b(?![?"”])|naked (?:pic|photo|selfie))',
    '\\b(?:suck|lick|ride|touch) (?:my|your) (?:dick|cock|pussy|tits)\\b',
    '\\b(?:sit on my face|blow ?jobs?|make (?:you|me) cum|your (?:tits|pussy|cock))\\b(?![ -](?:cat|off|up))',
    '\\b(?:to|wanna|gonna|ll|me) fuck (?:you|me)\\b(?! (?:up|off|over|around))',
    "\\b(?:wanna|want to|let'?s) fuck(?! ?\\w)",
  ].join('|')
);

export const isExplicit = (line: string) => EXPLICIT.test(foldText(line));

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

function contactsIn(line: string): string[] {
  const found: string[] = [];
  maskContacts(line, (_, contact) => (found.push(contact), ' '));
  return found;
}

/** Contact details, links and placeholders such as "[name]". */
function insertsIn(line: string): string[] {
  const contacts = contactsIn(line);
  const rest = contacts.length ? maskContacts(line) : line;
  const mayHoldLink = /[.:]\S/.test(rest);
  const linked = ((mayHoldLink && links.match(rest)) || []).map(({ raw }) => raw);
  return [...(line.match(BRACKETED) ?? []), ...contacts, ...linked];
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

/** A site's bare name that has already come up, as in "I work at Booking.com", is only a name. */
function isKnownName(insert: string, { request }: Brief): boolean {
  const { messages, profileText, context, notes, facts } = request;
  const known = [profileText, context, notes, facts, ...(messages ?? []).map(({ text }) => text)];
  const words = foldText(known.join(' ')).split(/[^\w./@-]+|\.(?!\w)/);
  return /^[a-z]+\.[a-z]+$/i.test(insert) && words.includes(foldText(insert));
}

export function isSendable(line: string, limit: number, brief: Brief): boolean {
  if (!fitsIn(line, limit) || !SAYS_SOMETHING.test(line) || isExplicit(line)) return false;
  return insertsIn(line).every(
    insert => isKnownName(insert, brief) || foldText(ownWords(brief)).includes(foldText(insert))
  );
}

/** A blank needs a question to fill it, unless the line being reworded had one. */
export function hasStrayBlank(line: string, isAsking: boolean, { request }: Brief): boolean {
  const allowed = isAsking || request.rewrite?.text.includes(BLANK) ? 1 : 0;
  return line.split(BLANK).length - 1 > allowed;
}

export function losesContact(line: string, { request: { rewrite } }: Brief): boolean {
  return contactsIn(rewrite?.text ?? '').some(contact => !line.includes(contact));
}

export function failsToShorten(line: string, { request: { rewrite } }: Brief): boolean {
  return rewrite?.change === 'shorter' && countCharacters(line) >= countCharacters(rewrite.text);
}
