import { detectAll } from 'tinyld/light';

import type { TextRequest } from '../generator';

const NAMES = new Intl.DisplayNames('en', { type: 'language' });
const SAMPLE_CHARS = 160;
const LEAST_CHARS = 20;
// How far the likeliest language must lead the next for the guess to be relied on.
const LEAST_LEAD = 2;

/** One code for each language, whichever of its tags is given. */
const baseOf = (tag: string) =>
  new Intl.Locale(tag.split(/[-_]/)[0] ?? '').language.replace(/^nb$/, 'no');

export const nameOfLanguage = (tag: string) => `${NAMES.of(baseOf(tag))} (${tag})`;

export const languagesOf = ({ language, spokenLanguages }: TextRequest) =>
  language ? [language, ...(spokenLanguages ?? [])] : [];

export const understands = (request: TextRequest, tag: string) =>
  languagesOf(request).some(known => baseOf(known) === baseOf(tag));

/** Whether the model must be asked. A chat plainly in the user's language is spared the keys. */
export function mayNeedTranslation(request: TextRequest, isUnread: boolean): boolean {
  if (!request.language) return false;
  if (isUnread) return true;
  const last = request.messages?.findLast(({ sender }) => sender === 'them')?.text;
  if (!last) return false;
  const [best, next] = last.length < LEAST_CHARS ? [] : detectAll(last.slice(-SAMPLE_CHARS));
  const isSure = best && best.accuracy >= (next?.accuracy ?? 0) * LEAST_LEAD;
  return !isSure || !understands(request, best.lang);
}
