import { parseJson } from '@wingline/contracts';
import { z } from 'zod';

import { inChunks } from './chunks';
import { type Match, matchSchema, type Screenshot, type Session, sessionSchema } from './records';

const FORMAT = 'wingline-history';
const VERSION = 1;

/** A file is held in a phone's memory whole, and more than once. */
export const MAX_FILE_CHARS = 100_000_000;
// Android cannot read back a row over 2 MB, and a character takes up to three bytes.
const MAX_RECORD_CHARS = 500_000;
const MAX_FILES_PER_SESSION = 100;

const REASONS = {
  foreign: 'This file is not a Wingline export.',
  damaged: 'This export is incomplete or damaged, so nothing was imported.',
  newer: 'This export comes from a newer Wingline, so update the app to import it.',
  tooLarge: 'This file is too large to import.',
};

/** Its message is a sentence for the user. */
export class ExportTooLargeError extends Error {
  constructor() {
    super('Your history is too large for one file, so delete some screenshots and try again.');
  }
}

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.unknown().optional() });
const bodySchema = z.object({
  version: z.literal(VERSION),
  matches: z.array(z.unknown()),
  sessions: z.array(z.object({ session: z.unknown(), screenshots: z.unknown() })),
});
const storable = z.custom(json => JSON.stringify(json ?? null).length <= MAX_RECORD_CHARS);
const storableMatch = storable.pipe(matchSchema);
const storableSession = z.object({
  session: storable.pipe(sessionSchema),
  screenshots: z
    .array(z.array(z.base64()))
    .refine(screenshots => screenshots.flat().length <= MAX_FILES_PER_SESSION),
});

export type ExportBody = Omit<z.infer<typeof bodySchema>, 'version'>;

/** Each record comes with `source`, its JSON in the file. */
export interface ExportedRecords {
  matches: { match: Match; source: unknown }[];
  sessions: { session: Session; screenshots: Screenshot[]; source: unknown }[];
}

/** Never makes a file too large to import. */
export function writeExport(body: ExportBody, exportedAt: Date): string {
  const text = JSON.stringify({ format: FORMAT, version: VERSION, exportedAt, ...body });
  if (text.length > MAX_FILE_CHARS) throw new ExportTooLargeError();
  return text;
}

/** Quotes inside users' text are escaped, so only the file's own key can match. */
export const holdsScreenshots = (text: string) => /"screenshots"\s*:\s*\[\s*\[/.test(text);

async function parseRecords(json: unknown): Promise<ExportedRecords> {
  const body = bodySchema.parse(json);
  const matches = body.matches.map(source => ({ match: storableMatch.parse(source), source }));
  const sessions: ExportedRecords['sessions'] = [];
  await inChunks(body.sessions, chunk =>
    sessions.push(...chunk.map(item => ({ ...storableSession.parse(item), source: item.session })))
  );
  return { matches, sessions };
}

/** Every record in the file, or the reason why none can be taken. */
export async function readExport(text: string): Promise<ExportedRecords | { reason: string }> {
  if (text.length > MAX_FILE_CHARS) return { reason: REASONS.tooLarge };
  const json = parseJson(text.replace(/^\uFEFF/, ''));
  if (json === undefined && text.includes(`"${FORMAT}"`)) return { reason: REASONS.damaged };

  const { data: header } = headerSchema.safeParse(json);
  if (!header) return { reason: REASONS.foreign };
  if (typeof header.version === 'number' && header.version > VERSION) {
    return { reason: REASONS.newer };
  }
  return parseRecords(json).catch(() => ({ reason: REASONS.damaged }));
}
