import { z } from 'zod';

import { withImageFiles } from '../disk/keptImages';
import { fromPages } from '../disk/pages';
import { pageKey } from '../keys';
import type { Pace } from '../pace';
import { type Entry, fromJson, keyOf, MAX_ROW_CHARS } from '../records/entries';
import type { Screenshot } from '../records/session';
import { type Preferences, preferencesSchema } from '../records/settings';
import { jsonMembers, type Member } from './jsonMembers';

export const FILE_HEADER = { format: 'wingline-history', version: 2 };

/** The file's lists, and the type of record in each. */
export const FILE_LISTS = new Map([
  ['drafts', 'draft'],
  ['practices', 'practice'],
  ['profiles', 'profile'],
  ['matches', 'match'],
  ['pages', 'page'],
  ['sessions', 'session'],
] as const);

/** An import holds the file in a phone's memory whole. */
export const MAX_FILE_CHARS = 100_000_000;
const MAX_FILES_PER_SESSION = 100;

const REASONS = {
  foreign: 'This file is not a Wingline export.',
  damaged: 'This export is incomplete or damaged, so nothing was imported.',
  newer: 'This export comes from a newer Wingline, so update the app to import it.',
  tooLarge: 'This file is too large to import.',
};

export const screenshotsSchema = z
  .array(z.array(z.string().refine(text => !/[^A-Za-z\d+/=]/.test(text))))
  .refine(screenshots => screenshots.flat().length <= MAX_FILES_PER_SESSION);
const sessionItemSchema = z.object({ session: z.unknown(), screenshots: screenshotsSchema });

const list = z.array(z.never());
const outlineSchema = z.object({
  version: z.literal([1, FILE_HEADER.version]),
  preferences: preferencesSchema.optional(),
  matches: list,
  sessions: list,
});

export interface ExportFile {
  preferences?: Preferences;
  /** By key. Each match is whole. */
  entries: Map<string, Entry>;
  /** By session ID, for those that have any. */
  screenshots: Map<string, Screenshot[]>;
}

function takeItem(file: ExportFile, { name, value, start, end }: Member) {
  const type = FILE_LISTS.get(name as 'sessions');
  if (!type) return;
  const item = type === 'session' ? sessionItemSchema.parse(value) : null;
  const json = item ? item.session : value;
  if (end - start > MAX_ROW_CHARS && JSON.stringify(json).length > MAX_ROW_CHARS) {
    throw new Error('A record is too long to store.');
  }
  const entry = fromJson(type, json);
  if (entry.type === 'session') {
    const { imageUri, imageFiles } = entry.record;
    if (imageUri !== null || imageFiles.length > 0) entry.record = withImageFiles(entry.record, []);
    if (item?.screenshots.flat().length) file.screenshots.set(entry.record.id, item.screenshots);
  }
  file.entries.set(keyOf(entry), entry);
}

async function joinPages({ entries }: ExportFile, pace: Pace) {
  for (const [key, head] of entries) {
    if (head.type !== 'match') continue;
    const pages = (head.pages ?? []).map(number => entries.get(pageKey(head.record.id, number)));
    if (!pages.every(page => page?.type === 'page') || new Set(pages).size < pages.length) {
      throw new Error('A page is missing or repeated.');
    }
    entries.set(key, fromPages(head, pages));
    await pace();
  }
}

/** Every record in a file of either version, or the reason why none can be taken. */
export async function readExport(
  text: string,
  pace: Pace,
  onProgress: (share: number) => void
): Promise<ExportFile | { reason: string }> {
  if (text.length > MAX_FILE_CHARS) return { reason: REASONS.tooLarge };
  if (!text.includes(`"${FILE_HEADER.format}"`)) return { reason: REASONS.foreign };
  const file: ExportFile = { entries: new Map(), screenshots: new Map() };
  const outline = new Map<string, unknown>();
  let isDamaged = false;
  try {
    for (const member of jsonMembers(text)) {
      try {
        if (!member.isItem) outline.set(member.name, member.value);
        else if (!isDamaged) takeItem(file, member);
      } catch {
        // Reading goes on, since the version may come last and explain it.
        isDamaged = true;
      }
      onProgress(member.end / text.length);
      await pace();
    }
    if (outline.get('format') !== FILE_HEADER.format) return { reason: REASONS.foreign };
    if (Number(outline.get('version')) > FILE_HEADER.version) return { reason: REASONS.newer };
    if (isDamaged) return { reason: REASONS.damaged };
    await joinPages(file, pace);
    return { ...file, preferences: outlineSchema.parse(Object.fromEntries(outline)).preferences };
  } catch {
    return { reason: REASONS.damaged };
  }
}
