import { detectAll } from 'tinyld';

import type { TextRequest } from '../generator';

const NAMES = new Intl.DisplayNames('en', { type: 'language' });
const SAMPLE_CHARS = 160;
const LEAST_CHARS = 20;
// How far the likeliest language must lead the next for the guess to be relied on.
const LEAST_LEAD = 2;

/** One code for each language, whichever of its tags is given. */
const baseOf = (tag: string) =>
  String(Intl.getCanonicalLocales(tag.split(/[-_]/)[0]))
    .replace(/-.*/, '')
    .replace(/^nb$/, 'no');

export const nameOfLanguage = (tag: string) => `${NAMES.of(baseOf(tag))} (${tag})`;

// A phone that does not know its language says "und".
export const languagesOf = ({ language, spokenLanguages }: TextRequest) =>
  language ? [language, ...(spokenLanguages ?? [])].filter(tag => baseOf(tag) !== 'und') : [];

export const understands = (request: TextRequest, tag: string) =>
  languagesOf(request).some(known => baseOf(known) === baseOf(tag));

/** Their last message, and as many before it as it takes to tell a language. */
function latestFromThem({ messages }: TextRequest): string {
  let sample = '';
  for (const { sender, text } of messages?.toReversed() ?? []) {
    if (sender === 'them') sample = `${text} ${sample}`;
    if (sample.length > LEAST_CHARS) break;
  }
  return sample.trim().slice(-SAMPLE_CHARS);
}

/** Whether the model must be asked. A chat plainly in the user's language is spared the keys. */
export function mayNeedTranslation(request: TextRequest, isUnread: boolean): boolean {
  if (languagesOf(request).length === 0) return false;
  if (isUnread) return true;
  const sample = latestFromThem(request);
  if (!sample) return false;
  const [best, next] = sample.length < LEAST_CHARS ? [] : detectAll(sample);
  const isSure = best && best.accuracy >= (next?.accuracy ?? 0) * LEAST_LEAD;
  return !isSure || !understands(request, best.lang);
}
