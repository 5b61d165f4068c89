import type { Sender } from '@wingline/contracts';
import { exactly } from './patterns';

const LONGEST_NAME = 100;
const MOST_NAME_WORDS = 14;
const UNCLOSED_QUOTE = /(?:\s["“”]|[„«「]|[\u4e00-\u9fff]“)[^"“”»」]*$/;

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

/** Contact names hold almost anything, but the colon in `named it "Trip: day 1"` ends no name. */
export function couldBeName(text: string): boolean {
  return text.split(' ').length <= MOST_NAME_WORDS && !UNCLOSED_QUOTE.test(text);
}

const NAME_PARTICLE = /^(?:de[lnr]?|d[aiou]s?|van|von|l[ae]|[ae]l|bin|from)$/;

const startsSmall = (word: string) => word.charAt(0) !== word.charAt(0).toUpperCase();

/** True of scripts without capitals, too. */
export function isCapitalised(name: string): boolean {
  const words = name.split(' ');
  return !startsSmall(name) && words.every(word => !startsSmall(word) || NAME_PARTICLE.test(word));
}

export interface Labelled {
  speaker: string;
  text: string;
}

const LABEL = new RegExp(`^(.{0,${LONGEST_NAME}}?)(?::(?:\\s|$)|：)`);

const TIGHT_LABEL = /^([^\s\d:]{1,20}):(?=[^\s\d/():]{2}[^\s:]{0,40}(?: |$))/;

/** Parts `Name: text` or `Name:text`. WhatsApp puts a tilde before people who are not contacts. */
export function splitLabel(line: string): Labelled | null {
  const [label, name = ''] = LABEL.exec(line) ?? TIGHT_LABEL.exec(line) ?? [];
  if (!label || !couldBeName(name)) return null;
  return { speaker: name.replace(/^~ ?(?=.)/, '').trim(), text: line.slice(label.length).trim() };
}
