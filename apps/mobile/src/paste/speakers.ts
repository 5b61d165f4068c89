import type { Sender } from '@wingline/contracts';
import { isLeadIn } from './wording/leadIns';
import { exactly } from './wording/patterns';

// "You" is in neither list: apps use it for the user, and people use it opposite "Me".
// Nor are Ella, Elle and Lui, which are names as well as pronouns.
const ME = exactly('me|myself|moi|ich|yo|eu|ik|я|我|私|自分|나|أنا|אני', 'i');
const THEM = exactly('them|they|her|him|she|he|(?:my )?match|она|он|她|他|相手', 'i');

/** The side that a label such as Me or Them states. Null for a name, which needs a question. */
export function senderNamed(speaker: string): Sender | null {
  const label = speaker.trim();
  if (ME.test(label)) return 'me';
  return THEM.test(label) ? 'them' : null;
}

const NAME_PARTICLE = /^(?:de[lnr]?|d[aiou]s?|van|von|l[ae]|[ae]l|bin|from)$/;
const startsSmall = (word: string) => word.charAt(0) !== word.charAt(0).toUpperCase();

/** True of scripts without capitals, too. */
export function isCapitalised(name: string): boolean {
  const words = name.split(' ');
  return !startsSmall(name) && words.every(word => !startsSmall(word) || NAME_PARTICLE.test(word));
}

const PHONE_NUMBER = /^\+?(?:[ ()‑-]{0,2}\d){9,15}$/;
const FEW_WORDS = /^\S{1,40}(?: \S{1,40}){0,3}$/;
const SENTENCE_MARKS = /^[\d*•#"“([{<>—-]|[,;!?，。？！、/]|\d:\d|: |:$/;
/** As dating apps head a profile: `Sarah, 28`. */
export const AGE = /, ?[1-9]\d$/;

function isNameShaped(text: string): boolean {
  if (text.length > 60) return false;
  const name = text.replace(AGE, '');
  return PHONE_NUMBER.test(name) || (FEW_WORDS.test(name) && !SENTENCE_MARKS.test(name));
}

/** A capitalised name or a one-word handle, and not a word that opens a sentence. */
export const readsAsName = (text: string) =>
  isNameShaped(text) && !isLeadIn(text) && (isCapitalised(text) || !text.includes(' '));

/** Allows `Price, Ben`, and a surname such as Price or Day that is a lead-in word as well. */
export const isFullName = (text: string) =>
  text.includes(' ') && isNameShaped(text.replace(', ', ' ')) && isCapitalised(text);

const UNCLOSED_QUOTE = /(?:\s["“”]|[„«「]|[\u4e00-\u9fff]“)[^"“”»」]*$/;

/** Contact names hold almost anything, but the colon in `named it "Trip: day 1"` ends no name. */
export const couldBeName = (text: string) =>
  text.split(' ').length < 15 && !UNCLOSED_QUOTE.test(text);

// With no space after the colon, the rest must be neither a smiley nor an address.
const LABEL = /^(?:> )?([^\s\d:：]{1,20}(?=:(?![\s/\\()]|-?[DPp*|()]$))|.{1,60}?(?=:(?:\s|$)|：))./;
const ADDRESS = /^[a-z]{1,20}:(?:\d|[^\s:]{1,40}:)/;

/** Parts `Name: text` or `Name:text`. */
export function splitLabel(line: string): { speaker: string; text: string } | null {
  const [label = '', name = ''] = LABEL.exec(line) ?? [];
  if (!isNameShaped(name.trim()) || (ADDRESS.test(line) && !senderNamed(name))) return null;
  return { speaker: name.trim(), text: line.slice(label.length).trim() };
}

/** Those that occur more than once. */
export function recurring(texts: readonly string[]): Set<string> {
  const seen = new Set<string>();
  const again = new Set<string>();
  for (const text of texts) (seen.has(text) ? again : seen).add(text);
  return again;
}
