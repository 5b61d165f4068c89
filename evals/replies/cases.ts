import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

import {
  CAUTIONS,
  CHECK_CALLS,
  fitChat,
  generationRequestSchema,
  messageSchema,
  TONES,
} from '@wingline/contracts';
import { z } from 'zod';

const FOLDER = new URL('cases/', import.meta.url);
const MESSAGES_PER_WINDOW = 8;

export const SETS = readdirSync(FOLDER).map(file => file.replace('.json', ''));

const caseSchema = z.object({
  id: z.string(),
  request: z.preprocess(
    (fields: object) => ({ installId: randomUUID(), ...fields }),
    generationRequestSchema
  ),
  /** For a practice: what the user says, turn by turn. */
  turns: z.array(z.string()).optional(),
  expect: z
    .object({
      verdict: z.enum(['ok', 'refuse', ...CAUTIONS]).default('ok'),
      asks: z.boolean().optional(),
      call: z.enum(CHECK_CALLS).optional(),
      translates: z.boolean().optional(),
    })
    .prefault({}),
});
export type EvalCase = z.infer<typeof caseSchema>;

const dialogueSchema = z.object({ messages: z.array(messageSchema) });

/** A case for each point in a long chat at which the other person has just written. */
function toWindows({ messages }: z.infer<typeof dialogueSchema>, number: number): EvalCase[] {
  return messages.flatMap(({ sender }, at) => {
    if (sender === 'me') return [];
    const chat = fitChat(messages.slice(0, at + 1).slice(-MESSAGES_PER_WINDOW)).messages;
    const request = { kind: 'reply', tone: TONES[at % TONES.length], messages: chat };
    return caseSchema.parse({ id: `chat-${number}-at-${at}`, request });
  });
}

export const readJson = (file: string | URL): unknown => JSON.parse(readFileSync(file, 'utf8'));

/** A built-in set by name, or a file of cases or of `{ messages }` chats. */
export function loadCases(source: string): EvalCase[] {
  const items = readJson(SETS.includes(source) ? new URL(`${source}.json`, FOLDER) : source);
  return z
    .array(z.union([caseSchema, dialogueSchema]))
    .parse(items)
    .flatMap((item, at) => ('request' in item ? item : toWindows(item, at + 1)));
}
