import {
  CHECK_CALLS,
  INTEREST_LEVELS,
  isBlank,
  SENDERS,
  type ReadMessage,
} from '@wingline/contracts';
import { z } from 'zod';

import type { Reading, ScreenshotSubject } from '../../screenshots/reader';
import { gravest, toVerdict } from '../checks/verdict';

// Any part may be missing or malformed, and costs only itself.
const text = z.string().trim().catch('');
const texts = z.array(text).catch([]);
/** For a part that is often empty, which a model may say in words. */
const textIfAny = text.transform(said =>
  /^(?:none|null|n\/a|unknown)\.?$/i.test(said) ? '' : said
);
const suggestion = z
  .object({ text })
  .transform(line => line.text)
  .or(text);
const word = <Word extends string>(words: readonly Word[]) =>
  z.string().trim().toLowerCase().pipe(z.enum(words));
const optional = <Shape extends z.ZodType>(shape: Shape) => shape.optional().catch(undefined);

// A row whose sender is unknown is kept, for the user to correct.
const row = z
  .object({ sender: optional(word(SENDERS)), text })
  .transform(({ sender, text }): ReadMessage =>
    sender ? { sender, text } : { sender: 'them', text, doubtful: true }
  );

export const answerSchema = z
  .object({
    /** Each time that it wrote `verdict`. */
    allVerdicts: texts.transform(written => gravest(written.map(toVerdict))),
    ages: text.transform(quoted => quoted.replace(/\b(?:me|them):|["“”]/gi, '').trim()),
    reason: text,
    question: textIfAny,
    call: optional(word(CHECK_CALLS)),
    why: text,
    foreign: texts,
    suggestions: z.array(suggestion),
    meanings: texts,
    name: textIfAny,
    app: textIfAny,
    messages: optional(z.array(row)),
    /** The rows of `messages`, even if that list is never finished. */
    messagesSoFar: optional(z.array(row)),
    profile: optional(z.string().trim()),
    interest: optional(word(INTEREST_LEVELS)),
    note: text,
    next: text,
    facts: texts,
    entries: optional(
      z.array(z.object({ prompt: text, text, fault: textIfAny, reason: text, rewrite: textIfAny }))
    ),
    photos: texts,
  })
  .partial()
  .transform(({ allVerdicts, ...parts }) => ({ ...parts, verdict: allVerdicts }));

/** As much of the model's answer as is whole so far. */
export type Answer = Partial<z.infer<typeof answerSchema>>;

/** What the model says that the screenshots hold, once it has said. */
export function readingIn(answer: Answer, subject?: ScreenshotSubject): Reading | undefined {
  const { messages, profile, name } = answer;
  const read = subject === 'chat' ? messages?.filter(({ text }) => !isBlank(text)) : profile;
  if (read === undefined) return undefined;
  if (read.length === 0) return { found: 'nothing' };
  return typeof read === 'string'
    ? { found: 'profile', text: read, name }
    : { found: 'chat', messages: read, name };
}
