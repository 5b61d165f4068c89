import { addHours } from 'date-fns/addHours';

import { openStore, type StoreOptions } from '../../src/storage';
import { newTestId, TEST_TIME } from './builders';
import { createMemoryImageFolder, createMemoryKeyValue } from './memoryDevice';

interface Contents {
  rows?: Record<string, string>;
  files?: Record<string, string>;
}

/** A phone's storage and clock. Each `open` or `load` is a fresh launch on the same phone. */
export function createTestPhone({ rows, files }: Contents = {}) {
  const keyValue = createMemoryKeyValue(rows);
  const imageFolder = createMemoryImageFolder(files);
  let time = new Date(TEST_TIME);
  const now = () => time;
  const open = (options: Partial<StoreOptions> = {}) =>
    openStore({ keyValue, imageFolder, now, newId: newTestId, ...options });

  return {
    keyValue,
    imageFolder,
    now,
    open,
    /** Opens the store and loads its history. */
    async load() {
      const store = await open();
      await store.loadHistory();
      return store;
    },
    passDays(days: number) {
      time = addHours(time, days * 24);
    },
    /** A copy of everything stored. */
    contents: () => ({
      rows: Object.fromEntries(keyValue.rows),
      files: Object.fromEntries(imageFolder.files),
    }),
  };
}
