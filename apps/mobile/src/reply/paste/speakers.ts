import type { Sender } from '@wingline/contracts';
import { exactly } from './patterns';

export const LONGEST_NAME = 70;
const MOST_NAME_WORDS = 9;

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
  if (text.length > LONGEST_NAME || text.split(' ').length > MOST_NAME_WORDS) return false;
  return (text.match(/["“”„«»「」]/g)?.length ?? 0) % 2 === 0;
}

export interface Labelled {
  speaker: string;
  text: string;
}

const LABEL = new RegExp(`^(.{0,${LONGEST_NAME}}?)(?::(?:\\s|$)|：)`);

/** Parts `Name: text`. WhatsApp puts a tilde before people who are not in the address book. */
export function splitLabel(line: string): Labelled | null {
  const [label, name = ''] = LABEL.exec(line) ?? [];
  if (!label || !couldBeName(name)) return null;
  return { speaker: name.replace(/^~ ?(?=.)/, '').trim(), text: line.slice(label.length).trim() };
}
