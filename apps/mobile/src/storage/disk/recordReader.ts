import type { KeyValueStore } from '../../native/persistence';
import { isHistoryKey, matchKey, pageKey } from '../keys';
import { chunksOf, type Pace } from '../pace';
import type { Mirror } from './mirror';
import { fromPages } from './pages';
import { ABSENT, decode, type Slot } from './slots';

const KEYS_PER_READ = 100;

export type RecordReader = ReturnType<typeof createRecordReader>;

/** Fills the mirror from storage. Runs beside writes, and never replaces what one has put there. */
export function createRecordReader(keyValue: KeyValueStore, mirror: Mirror, pace: Pace) {
  let reading: Promise<void> | null = null;
  let listed = false;
  let complete = false;
  let lastFailure: unknown;

  const isUnread = (key: string) => !mirror.get(key);

  async function read(keys: string[]) {
    const texts = await keyValue.getMany(keys);
    for (const key of keys) {
      await pace();
      if (isUnread(key)) mirror.set(key, decode(key, texts[key]));
    }
  }

  /** A row that cannot be read fails its whole call, so its neighbours are then read singly. */
  async function readWhatCanBe(keys: string[]) {
    for (const chunk of chunksOf(keys, KEYS_PER_READ)) {
      await read(chunk).catch(error => {
        lastFailure = error;
        return Promise.allSettled(chunk.map(key => read([key])));
      });
    }
  }

  async function readEveryKey() {
    const keys = (await keyValue.getAllKeys()).filter(key => isHistoryKey(key) && isUnread(key));
    await readWhatCanBe(keys);
    const unread = new Set(keys.filter(isUnread));
    for (const { id } of mirror.matches()) {
      await pace();
      const head = mirror.match(id);
      if (!head?.partial || head.pages?.some(number => unread.has(pageKey(id, number)))) continue;
      mirror.set(matchKey(id), fromPages(head, mirror.pagesOf(id)));
    }
    listed = true;
    if (unread.size > 0) {
      throw new Error('Some of the history could not be read.', { cause: lastFailure });
    }
    complete = true;
  }

  return {
    readWhatCanBe,
    /** Whether every key has been tried, even if some could not be read. */
    isListed: () => listed,
    isComplete: () => complete,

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
