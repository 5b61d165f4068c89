import {
  entryLimit,
  fitChat,
  fitsIn,
  LIMITS,
  toTranscript,
  type MatchDetails,
  type Review,
  type Translation,
} from '@wingline/contracts';

import type { Answer } from '../answer/answer';
import type { Brief } from '../brief';
import type { ChosenLine } from '../checks/choose-lines';
import { maskContacts } from '../checks/contacts';
import { hasStrayBlank, isSendable, tidy, wordsOf } from '../checks/lines';
import type { GenerationOutcome } from '../generator';
import { understands } from '../prompt/language';

/** A remark for the user. One that runs past its limit is dropped, never cut. */
export function remark(
  written: string | undefined,
  brief: Brief,
  limit: number = LIMITS.adviceChars
) {
  return written && fitsIn(written, limit) ? tidy(written, brief) : undefined;
}

function factsIn({ facts = [] }: Answer, brief: Brief): string[] {
  return facts
    .slice(0, LIMITS.facts)
    .flatMap(fact => remark(fact, brief, LIMITS.factChars) || [])
    .filter(fact => /\p{L}/u.test(fact) && maskContacts(fact) === fact);
}

export function whatWasRead({ reading, request }: Brief) {
  const read: Pick<GenerationOutcome, 'transcript' | 'messages' | 'profileText' | 'unreadScript'> =
    {
      transcript: null,
    };
  if (reading?.found === 'chat') {
    read.messages = fitChat(reading.messages).messages;
    read.transcript = toTranscript(read.messages);
  }
  if (reading?.found === 'profile') read.transcript = read.profileText = request.profileText ?? '';
  if (reading && 'unreadScript' in reading && reading.unreadScript) read.unreadScript = true;
  return read;
}

export function matchIn(answer: Answer, brief: Brief): MatchDetails | undefined {
  const { reading, request } = brief;
  if (request.kind !== 'reply' && request.kind !== 'opener') return undefined;
  const header = reading && (('name' in reading && reading.name) || answer.name);
  const name = remark(header, brief, LIMITS.matchNameChars);
  const app = reading && remark(answer.app, brief, LIMITS.matchAppChars);
  const facts = factsIn(answer, brief);
  return name || app || facts.length ? { name, app, facts } : undefined;
}

export function translationIn(
  { foreign: [language, lastMessage] = [] }: Answer,
  lines: readonly ChosenLine[],
  brief: Brief
): Translation | undefined {
  const { request } = brief;
  const isTag = language && /^[a-z]{2,3}(?:[-_][a-z\d]{1,8}){0,3}$/i.test(language);
  if (!isTag || !request.language || understands(request, language)) return undefined;
  const meaningOf = (text?: string) => remark(text, brief, LIMITS.chatChars) ?? '';
  return {
    language,
    lastMessage: meaningOf(lastMessage),
    suggestions: lines.map(({ meaning }) => meaningOf(meaning)),
  };
}

export function reviewIn(answer: Answer, brief: Brief): Review | undefined {
  const { request, reading } = brief;
  if (request.kind !== 'review') return undefined;
  const sent = request.entries ?? [];
  const written = (answer.entries ?? []).slice(0, LIMITS.profileEntries);

  const entries = written.map((entry, at) => {
    // The user's own words are never taken from the model's copy of them.
    const own =
      sent.find(({ text }) => wordsOf(text) === wordsOf(tidy(entry.text, brief))) ??
      (sent.length === written.length ? sent[at] : undefined);
    const prompt = own?.prompt ?? tidy(entry.prompt, brief);
    const rewrite = tidy(entry.rewrite, brief);
    const limit = entryLimit(request.profileApp ?? 'other', prompt);
    const isUsable = isSendable(rewrite, limit, brief) && !hasStrayBlank(rewrite, false, brief);
    return {
      prompt,
      text: own?.text ?? brief.masks.restore(entry.text),
      fault: remark(entry.fault, brief),
      reason: remark(entry.reason, brief) ?? '',
      rewrite: isUsable ? rewrite : undefined,
    };
  });
  const photos = reading?.found === 'images' ? (answer.photos ?? []) : [];
  return {
    entries: entries.filter(({ text, rewrite }) => text || rewrite),
    photoNotes: photos.flatMap(note => remark(note, brief) || []),
    wordsOnly: reading?.found === 'profile',
    facts: factsIn(answer, brief),
  };
}
