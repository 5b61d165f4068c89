import { withImageFiles } from '../disk/keptImages';
import { toPages } from '../disk/pages';
import { findMatch } from '../operations/matchLinks';
import type { StoreParts } from '../operations/storeParts';
import { type Entry, MAX_ROW_CHARS, toText } from '../records/entries';
import type { Session } from '../records/session';
import { preferencesSchema } from '../records/settings';
import type { ExportHooks } from '../store';
import { FILE_HEADER, FILE_LISTS, MAX_FILE_CHARS, screenshotsSchema } from './exportFile';
import { createProgress } from './progress';

const CHARS_PER_APPEND = 250_000;
const NO_SCREENSHOTS = '[]';

/** Text for the file, or a session whose screenshots go here. */
type Piece = string | Session;

async function takeSnapshot(parts: StoreParts): Promise<Entry[]> {
  const { mirror, reader, pace } = parts;
  await reader.readAll();
  // Format 1 set no limit on a draft, and one over today's would get the whole file turned down.
  const entries: Entry[] = mirror
    .entries('draft', 'practice', 'profile')
    .filter(entry => toText(entry).length <= MAX_ROW_CHARS);
  for (const { id } of mirror.matches()) {
    const match = await findMatch(parts, id);
    if (!match) continue;
    const { head, pages } = await toPages(match, mirror.pagesOf(id), pace);
    entries.push(head, ...pages);
    await pace();
  }
  return [...entries, ...mirror.sessions().flatMap(({ id }) => mirror.session(id) ?? [])];
}

function piecesOf(stored: Entry): Piece[] {
  const entry = { ...stored, keptAt: undefined };
  if (entry.type !== 'session') return [toText(entry)];
  const text = toText({ ...entry, record: withImageFiles(entry.record, []) });
  return [`{"session":${text},"screenshots":`, entry.record, '}'];
}

/** Writes a snapshot, so other writes need not wait. Screenshots get the room that the text leaves. */
export async function exportHistory(parts: StoreParts, { append, onProgress }: ExportHooks) {
  const { mirror, images, inTurn, now, pace } = parts;
  const progress = createProgress(onProgress);
  const entries = await inTurn(() => takeSnapshot(parts));
  const preferences = preferencesSchema.parse(mirror.settings());

  const pieces: Piece[] = [
    JSON.stringify({ ...FILE_HEADER, exportedAt: now(), preferences }).slice(0, -1),
  ];
  let done = 0;
  for (const [name, type] of FILE_LISTS) {
    pieces.push(`,"${name}":[`);
    for (const [index, entry] of entries.filter(one => one.type === type).entries()) {
      pieces.push(index > 0 ? ',' : '', ...piecesOf(entry));
      progress((0.4 * ++done) / entries.length);
      await pace();
    }
    pieces.push(']');
  }

  let room = MAX_FILE_CHARS - '}'.length;
  for (const piece of pieces) room -= (typeof piece === 'string' ? piece : NO_SCREENSHOTS).length;
  if (room < 0) throw new Error('The history is too large for one file.');

  let screenshotsLeftOut = 0;
  async function screenshotsOf(session: Session): Promise<string> {
    if (session.imageFiles.length === 0) return NO_SCREENSHOTS;
    // An image that cannot be read must not cost the user their backup.
    const read = room > 0 ? await images.read(session).catch(() => []) : [];
    const screenshots = screenshotsSchema.safeParse(read).data ?? [];
    const text = JSON.stringify(screenshots);
    room -= text.length - NO_SCREENSHOTS.length;
    screenshotsLeftOut += session.imageFiles.length - (room < 0 ? 0 : screenshots.length);
    return room < 0 ? NO_SCREENSHOTS : text;
  }

  let pending = '';
  for (const [index, piece] of pieces.entries()) {
    pending += typeof piece === 'string' ? piece : await screenshotsOf(piece);
    if (pending.length < CHARS_PER_APPEND) continue;
    await append(pending);
    pending = '';
    progress(0.4 + (0.6 * index) / pieces.length);
    await pace();
  }
  await append(`${pending}}`);
  progress(1);
  return { screenshotsLeftOut };
}
