import type { Write } from '../disk/recordWriter';
import { findMatch } from '../operations/matchLinks';
import type { StoreParts } from '../operations/storeParts';
import { keyOf } from '../records/entries';
import { isEqual } from '../records/stamps';
import type { ImportHooks, ImportOutcome } from '../store';
import { type ExportFile, readExport } from './exportFile';
import { planImport } from './importPlan';
import { mergePreferences } from './mergeForms';
import { createProgress } from './progress';

// One transaction for a whole large file would hold the screen for seconds.
const RECORDS_PER_TRANSACTION = 100;
const LINES_PER_RECORD = 20;

function toTransactions(groups: Write[][]): Write[][] {
  const transactions: Write[][] = [];
  let size = Infinity;
  for (const group of groups) {
    if (size >= RECORDS_PER_TRANSACTION) {
      transactions.push([]);
      size = 0;
    }
    for (const write of group) {
      transactions.at(-1)?.push(write);
      const isMatch = typeof write !== 'string' && write.type === 'match';
      size += 1 + (isMatch ? write.record.chat.length / LINES_PER_RECORD : 0);
    }
  }
  return transactions;
}

/** The IDs of the sessions for which the file has more images than the phone. */
async function findImageGains({ mirror, imageFolder }: StoreParts, file: ExportFile) {
  const onPhone = new Set(file.screenshots.size > 0 ? await imageFolder.list() : []);
  const gains = [...file.screenshots].filter(([id, screenshots]) => {
    const names = mirror.session(id)?.record.imageFiles.flat() ?? [];
    return screenshots.flat().length > names.filter(name => onPhone.has(name)).length;
  });
  return gains.map(([id]) => id);
}

async function merge(
  parts: StoreParts,
  file: ExportFile,
  wantsImages: boolean,
  progress: (share: number) => void
): Promise<ImportOutcome> {
  const { mirror, reader, writer, images, now, pace } = parts;
  await reader.readAll();
  const keepScreenshots = wantsImages || mirror.settings().keepScreenshots;
  const gainsImages = new Set(keepScreenshots ? await findImageGains(parts, file) : []);
  const groups = await planImport(parts, file, gainsImages);
  // Settings go last, so an import that fails leaves them as they were.
  const settings = { ...mergePreferences(mirror.settings(), file.preferences), keepScreenshots };
  if (!isEqual(mirror.settings(), settings)) groups.push([{ type: 'settings', record: settings }]);

  const result = { status: 'imported' as const, added: 0, updated: 0 };
  const transactions = toTransactions(groups);
  for (const [index, planned] of transactions.entries()) {
    const replacedFiles: string[] = [];
    await images.saveWith(async attach => {
      const writes = planned.map(write => (typeof write === 'string' ? write : { ...write }));
      for (const entry of writes.filter(write => typeof write !== 'string')) {
        result[mirror.entry(entry.type, keyOf(entry)) ? 'updated' : 'added'] += 1;
        if (entry.type !== 'settings') entry.keptAt = now().getTime();
        if (entry.type !== 'session' || !gainsImages.has(entry.record.id)) continue;
        replacedFiles.push(...entry.record.imageFiles.flat());
        entry.record = await attach(entry.record, file.screenshots.get(entry.record.id) ?? []);
        await pace();
      }
      await writer.store(writes);
    });
    await images.discard(replacedFiles);
    progress(index / transactions.length);
  }
  return result;
}

/** The file is read, and the user asked, without holding up other writes. */
export async function importHistory(
  parts: StoreParts,
  text: string,
  options: ImportHooks
): Promise<ImportOutcome> {
  const { mirror, writer, reconciled, inTurn, pace } = parts;
  const progress = createProgress(options.onProgress);
  const file = await readExport(text, pace, share => progress(0.4 * share));
  if ('reason' in file) return { status: 'rejected', reason: file.reason };

  const mustAsk = await inTurn(
    async () => file.screenshots.size > 0 && !mirror.settings().keepScreenshots
  );
  const wantsImages = mustAsk && (await options.keepScreenshots());
  const result = await inTurn(async () => {
    try {
      return await merge(parts, file, wantsImages, share => progress(0.4 + 0.6 * share));
    } catch (error) {
      // A match may have been stored without all of its sessions.
      reconciled.clear();
      for (const { id } of mirror.matches()) await findMatch(parts, id).then(pace);
      throw error;
    } finally {
      await writer.show();
    }
  });
  progress(1);
  return result;
}
