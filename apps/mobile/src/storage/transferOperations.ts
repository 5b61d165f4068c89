import { parseJson } from '@wingline/contracts';

import { inChunks } from './chunks';
import { encode, type Entry, keyOf } from './entries';
import {
  type ExportBody,
  type ExportedRecords,
  ExportTooLargeError,
  MAX_FILE_CHARS,
  readExport,
  writeExport,
} from './exportFile';
import { withImageFiles } from './keptImages';
import { matchKey, sessionKey } from './keys';
import { hasLostMatch, unassigned } from './matchLinks';
import type { Write } from './recordWriter';
import type { ImportResult, Store } from './store';
import type { StoreParts } from './storeParts';

/** Moving history between phones. */
export function transferOperations(parts: StoreParts) {
  const { keyValue, mirror, reader, writer, images, inTurn, now } = parts;

  async function collect(): Promise<ExportBody> {
    const entries = [
      ...mirror.matches().map((record): Entry => ({ type: 'match', record })),
      ...mirror.sessions().map((record): Entry => ({ type: 'session', record })),
    ];
    const body: ExportBody = { matches: [], sessions: [] };
    let imageChars = 0;
    await inChunks(entries, async chunk => {
      // Read again, since only the stored text has the fields of a newer release.
      const texts = await keyValue.getMany(chunk.map(keyOf));
      const toJson = (entry: Entry) => encode(entry, parseJson(texts[keyOf(entry)]));
      for (const entry of chunk) {
        if (entry.type !== 'session') {
          body.matches.push(toJson(entry));
          continue;
        }
        const screenshots = await images.read(entry.record);
        // Stops before the images fill the phone's memory.
        for (const piece of screenshots.flat()) imageChars += piece.length;
        if (imageChars > MAX_FILE_CHARS) throw new ExportTooLargeError();
        const session = toJson({ ...entry, record: withImageFiles(entry.record, []) });
        body.sessions.push({ session, screenshots });
      }
    });
    return body;
  }

  async function addMissing(file: ExportedRecords): Promise<ImportResult> {
    const newKeys = new Set<string>();
    function claim(key: string) {
      if (newKeys.has(key) || 'record' in (mirror.get(key) ?? {})) return false;
      newKeys.add(key);
      return true;
    }
    const matches = file.matches.filter(({ match }) => claim(matchKey(match.id)));
    const sessions = file.sessions.filter(({ session }) => claim(sessionKey(session.id)));

    await images.saveWith(async attach => {
      const writes: Write[] = [];
      for (const { match, source } of matches)
        writes.push({ type: 'match', record: match, source });
      for (const { session, screenshots, source } of sessions) {
        const matchIsNew = session.matchId !== null && newKeys.has(matchKey(session.matchId));
        const lost = !matchIsNew && (await hasLostMatch(session, reader));
        const kept = mirror.settings().keepScreenshots ? screenshots : [];
        const record = await attach(lost ? unassigned(session) : session, kept);
        writes.push({ type: 'session', record, source });
      }
      await writer.put(writes);
    });
    return { status: 'imported', sessions: sessions.length, matches: matches.length };
  }

  return {
    exportHistory: () =>
      inTurn(async () => {
        await reader.readAll();
        return writeExport(await collect(), now());
      }),

    importHistory: text =>
      inTurn(async (): Promise<ImportResult> => {
        const file = await readExport(text);
        if ('reason' in file) return { status: 'rejected', reason: file.reason };
        await reader.readAll();
        return addMissing(file);
      }),
  } satisfies Partial<Store>;
}
