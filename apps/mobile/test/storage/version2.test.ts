import { expect, test } from 'vitest';

import exportFile from '../fixtures/version2/export.json';
import stored from '../fixtures/version2/phone.json';
import state from '../fixtures/version2/state.json';
import { createTestPhone } from '../support';
import { importInto, phoneWith, stateOf } from './helpers';

// The fixtures are what users have on their phones. If a test here fails, change the code.

test('a version 2 phone opens whole and unchanged', async () => {
  const phone = createTestPhone(stored);
  expect(stateOf(await phone.load())).toMatchObject(state);
  expect(phone.contents()).toEqual(stored);
});

test('a version 2 export imports whole', async () => {
  const { phone, store } = await phoneWith();
  await importInto(store, JSON.stringify(exportFile), true);
  const imported = stateOf(await phone.load());
  expect(imported).toMatchObject({
    ...state,
    settings: exportFile.preferences,
    sessions: state.sessions.map(({ imageFiles, imageUri, ...fields }) => fields),
  });
  expect(await Promise.all(imported.sessions.map(store.readScreenshots))).toEqual(
    exportFile.sessions.map(({ screenshots }) => screenshots)
  );
});

test('an export that lacks a page of a chat is turned down', async () => {
  const { store } = await phoneWith();
  const text = JSON.stringify({ ...exportFile, pages: [] });
  expect(await importInto(store, text)).toMatchObject({ status: 'rejected' });
});

test('a damaged page hides only its own lines', async () => {
  const key = Object.keys(stored.rows).find(name => name.includes(':page:'));
  const phone = createTestPhone({ rows: { ...stored.rows, [key]: '{"chat":[{"sen' } });
  const { matches, damagedRecords } = stateOf(await phone.load());
  expect(damagedRecords).toBe(1);
  expect(matches.map(({ chat }) => chat.at(-1))).toEqual(
    state.matches.map(({ chat }) => chat.at(-1))
  );
});
