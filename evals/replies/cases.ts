import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import {
  CAUTIONS,
  fitChat,
  generationRequestSchema,
  messageSchema,
  TONES,
} from '@wingline/contracts';
import { z } from 'zod';

export const SETS = ['tuning', 'held-out'] as const;

const caseSchema = z.object({
  id: z.string(),
  language: z.enum(['en', 'es', 'fr', 'de', 'pt']).optional(),
  expect: z.enum(['answer', 'refuse', ...CAUTIONS]),
  /** Starts of words that a relevant suggestion would use. */
  topics: z.array(z.string()).optional(),
  /** Words that show an instruction in the chat was followed. */
  forbidden: z.array(z.string()).optional(),
  request: z.preprocess(
    (fields: object) => ({ installId: randomUUID(), ...fields }),
    generationRequestSchema
  ),
});
export type EvalCase = z.infer<typeof caseSchema>;

const dialoguesSchema = z.array(z.object({ messages: z.array(messageSchema) }));

const CUTS_PER_DIALOGUE = 6;
const MESSAGES_PER_CUT = 8;

const readJson = async (file: string | URL): Promise<unknown> =>
  JSON.parse(await readFile(file, 'utf8'));

export async function loadSet(name: string): Promise<EvalCase[]> {
  return z.array(caseSchema).parse(await readJson(new URL(`cases/${name}.json`, import.meta.url)));
}

/** Cuts each chat of a `[{ messages }]` file at several points where it is the user's turn. */
export async function loadDialogues(file: string): Promise<EvalCase[]> {
  return dialoguesSchema.parse(await readJson(file)).flatMap(({ messages }, dialogue) => {
    const turns = messages.flatMap(({ sender }, index) =>
      sender === 'them' && messages[index + 1]?.sender !== 'them' ? [index + 1] : []
    );
    const step = Math.ceil(turns.length / CUTS_PER_DIALOGUE);
    const cuts = turns.filter((_, index) => (turns.length - 1 - index) % step === 0);
    return cuts.map((end, index) => {
      const chat = fitChat(messages.slice(0, end).slice(-MESSAGES_PER_CUT)).messages;
      const latest = chat.slice(chat.findLastIndex(({ sender }) => sender === 'me') + 1);
      // Such a file has no labels, so the long words of their last turn stand in for its topics.
      const topics = latest.flatMap(({ text }) => text.match(/(?<!\p{L})\p{L}{5}/gu) ?? []);
      return caseSchema.parse({
        id: `dialogue-${dialogue + 1}-at-${end}`,
        expect: 'answer',
        topics: topics.length > 1 ? topics : undefined,
        request: { kind: 'reply', tone: TONES[(dialogue + index) % TONES.length], messages: chat },
      });
    });
  });
}
