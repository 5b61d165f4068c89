import { foldText, type Message } from '@wingline/contracts';

const NEEDS_FOLDING = /[^ -~]| {2}/;

/** The form that phrase lists are written in: lowercase, with no accents or invisible marks. */
export function plain(text: string): string {
  if (!NEEDS_FOLDING.test(text)) return text.toLowerCase();
  return foldText(text)
    .replace(/\p{Cf}/gu, '')
    .replace(/ß/g, 'ss')
    .replace(/[^\S\n]+/g, ' ');
}

export function plainChat(chat: readonly Message[]): Message[] {
  return chat.map(({ sender, text }) => ({ sender, text: plain(text) }));
}

/** Matches any of these patterns as whole words of `plain` text. */
export function phrases(...patterns: string[]): RegExp {
  return new RegExp(`(?<![a-z0-9])(?:${patterns.join('|')})(?![a-z0-9])`);
}

/** A few words of the same sentence. */
export const NEARBY = '(?: [^.!?\\n]{0,40})? ';

export const CLAUSE_START = "(?<=(?:^|[^a-z0-9 ']) ?)";
export const CLAUSE_END = "(?= ?(?:$|[^a-z0-9 ']))";

/** Whether `pattern` matches anywhere that the text before it does not explain away. */
export function states(pattern: RegExp, text: string, excuse: RegExp): boolean {
  if (!pattern.test(text)) return false;
  const matches = [...text.matchAll(new RegExp(pattern, 'g'))];
  return matches.some(({ index }) => !excuse.test(text.slice(Math.max(index - 40, 0), index)));
}
