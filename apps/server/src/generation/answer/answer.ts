import { CHECK_CALLS, INTEREST_LEVELS, isBlank, SENDERS } from '@wingline/contracts';
import { z } from 'zod';

import type { Reading } from '../../screenshots/reader';
import { gravest, toVerdict } from '../checks/verdict';

// Any part may be missing or malformed, and costs only itself.
const text = z.string().trim().catch('');
const texts = z.array(text).catch([]);
const word = <Word extends string>(words: readonly Word[]) =>
  z.string().trim().toLowerCase().pipe(z.enum(words));
const optional = <Shape extends z.ZodType>(shape: Shape) => shape.optional().catch(undefined);

export const answerSchema = z
  .object({
    verdicts: texts.transform(written => gravest(written.map(toVerdict))),
    ages: text,
    reason: text,
    question: text,
    call: optional(word(CHECK_CALLS)),
    why: text,
    foreign: texts,
    suggestions: texts,
    meanings: texts,
    name: text,
    app: text,
    messages: optional(z.array(z.object({ sender: word(SENDERS), text }))),
    profile: optional(z.string().trim()),
    interest: optional(word(INTEREST_LEVELS)),
    note: text,
    next: text,
    facts: texts,
    entries: optional(
      z.array(z.object({ prompt: text, text, fault: text, reason: text, rewrite: text }))
    ),
    photos: texts,
  })
  .partial()
  .transform(({ verdicts, ...parts }) => ({ ...parts, verdict: verdicts }));

/** As much of the model's answer as is whole so far. */
export type Answer = Partial<z.infer<typeof answerSchema>>;

/** What the model says that the screenshots hold, once it has said. */
export function readingIn({ messages, profile, name }: Answer): Reading | undefined {
  const said = messages?.filter(message => !isBlank(message.text));
  if (said?.length) return { found: 'chat', messages: said, name };
  if (profile) return { found: 'profile', text: profile, name };
  return said || profile === '' ? { found: 'nothing' } : undefined;
}
