import type { KeyValueStore } from '../native';
import { inChunks } from './chunks';
import { ABSENT, decode, type Slot } from './entries';
import { isHistoryKey } from './keys';
import type { Mirror } from './mirror';

export type RecordReader = ReturnType<typeof createRecordReader>;

/** Fills the mirror from storage. Runs beside writes, and never replaces what one has put there. */
export function createRecordReader(keyValue: KeyValueStore, mirror: Mirror) {
  let reading: Promise<void> | null = null;
  let complete = false;

  const isUnread = (key: string) => !mirror.get(key);

  async function read(keys: string[]) {
    if (keys.length === 0) return;
    const texts = await keyValue.getMany(keys);
    for (const key of keys.filter(isUnread)) mirror.set(key, decode(key, texts[key]));
  }

  /** A row that cannot be read fails its whole call, so its neighbours are then read singly. */
  async function readWhatCanBe(keys: string[]) {
    await read(keys).catch(() => Promise.allSettled(keys.map(key => read([key]))));
  }

  async function readEveryKey() {
    const keys = (await keyValue.getAllKeys()).filter(key => isHistoryKey(key) && isUnread(key));
    await inChunks(keys, readWhatCanBe);
    if (keys.some(isUnread)) throw new Error('Some of the history could not be read.');
    complete = true;
  }

  return {
    readWhatCanBe,

    /** Resolves once the mirror holds everything that is stored. */
    async readAll() {
      if (!complete) await (reading ??= readEveryKey().finally(() => (reading = null)));
    },

    async find(key: string): Promise<Slot> {
      if (!complete && isUnread(key)) await read([key]);
      return mirror.get(key) ?? ABSENT;
    },
  };
}
