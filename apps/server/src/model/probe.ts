import { LIMITS } from '@wingline/contracts';
import sharp from 'sharp';
import { z } from 'zod';

import { ServiceError } from '../service-error';
import type { CallOptions } from './chat-client';
import { ThinkingOverran, type Piece } from './completion';
import {
  asksForThinking,
  bestOf,
  type Choices,
  type Dialect,
  type Field,
  type Ladder,
} from './dialect';
import { ModelRefusal, type Prompt } from './model';
import { RequestRejected } from './upstream-error';

type Ask = (prompt: Prompt, dialect: Dialect, options: CallOptions) => AsyncIterable<Piece>;

// It nests and sets a list's length as our own schemas do, since a server may take only simpler ones.
const { $schema, ...schema } = z.toJSONSchema(
  z.object({
    days: z.array(z.object({ name: z.string(), kind: z.enum(['work', 'rest']) })).length(2),
  })
);

/** Hard enough to make a model think if it can, with too few tokens to hide that it did. */
export const PROBE: Prompt = {
  instructions: 'Answer only in JSON: {"days":[{"name":"...","kind":"work" or "rest"}]}',
  images: [],
  input: 'Which days of the week come 19 and 44 days after a Monday?',
  schema,
  maxTokens: 48,
};

// A local server may have to load its model first.
const TIMEOUT_MS = 90_000;
const IMAGE_COUNTS = [LIMITS.imagePieces, 8, 6, 5, 4, 3, 2, 1];

/** Throws for an outage, which says nothing about the fields. */
async function attempt(
  ask: Ask,
  fields: Field[],
  prompt = PROBE
): Promise<Dialect | RequestRejected> {
  const options = { signal: AbortSignal.timeout(TIMEOUT_MS), maxRetries: 2 };
  try {
    for await (const { thought } of ask(prompt, { fields, thinks: false }, options)) {
      return { fields, thinks: thought };
    }
    return { fields, thinks: false };
  } catch (cause) {
    if (cause instanceof ThinkingOverran) return { fields, thinks: true };
    if (cause instanceof RequestRejected) return cause;
    if (cause instanceof ServiceError) throw cause;
    const hint =
      cause instanceof ModelRefusal
        ? 'The provider blocked a harmless question. Check the account and its filters.'
        : `No answer within ${TIMEOUT_MS} ms. Check MODEL_BASE_URL and the server's load.`;
    throw new ServiceError('model_failed', 'The model failed to answer.', { hint, cause });
  }
}

async function confirm(ask: Ask, fields: Field[]): Promise<Dialect> {
  const result = await attempt(ask, fields);
  if (result instanceof RequestRejected) throw result;
  return result;
}

/** Starts from what every server takes, and adds one field at a time. */
async function buildUp(ask: Ask, ladders: Ladder[]): Promise<Dialect> {
  let { fields } = await confirm(ask, []);
  for (const ladder of ladders) {
    for (const field of ladder) {
      if ((await attempt(ask, [...fields, field])) instanceof RequestRejected) continue;
      fields = [...fields, field];
      break;
    }
  }
  // A server that began to reject everything halfway has taught us nothing.
  return confirm(ask, fields);
}

/** Starts from the best fields. It takes fewer calls, while each rejection blames just one. */
async function stepDown(ask: Ask, ladders: Ladder[]): Promise<Dialect | undefined> {
  const result = await attempt(ask, bestOf(ladders));
  if (!(result instanceof RequestRejected)) return result;
  if (!result.field) return undefined;
  const lower = ladders.map(ladder =>
    ladder[0]?.name === result.field ? ladder.slice(1) : ladder
  );
  return stepDown(ask, lower);
}

async function switchThinkingOff(ask: Ask, dialect: Dialect, switches: Ladder): Promise<Dialect> {
  for (const field of dialect.thinks ? switches : []) {
    const result = await attempt(ask, [...dialect.fields, field]);
    if (!(result instanceof RequestRejected) && !result.thinks) return result;
  }
  return dialect;
}

export async function probeDialect(ask: Ask, choices: Choices): Promise<Dialect> {
  const accepted = (await stepDown(ask, choices.ladders)) ?? (await buildUp(ask, choices.ladders));
  const { fields, thinks } = await switchThinkingOff(ask, accepted, choices.thinkingSwitches);
  // At a low effort, a model may think about a chat though not about the probe.
  return { fields, thinks: thinks || asksForThinking(fields) };
}

/** How many images the server takes in one request. Throws if it takes none. */
export async function probeImageCap(ask: Ask, fields: Field[]): Promise<number> {
  const blank = sharp({ create: { width: 64, height: 64, channels: 3, background: 'white' } });
  const image = await blank.jpeg().toBuffer();
  let result;
  for (const count of IMAGE_COUNTS) {
    result = await attempt(ask, fields, { ...PROBE, images: Array<Buffer>(count).fill(image) });
    if (!(result instanceof RequestRejected)) return count;
  }
  throw result;
}
