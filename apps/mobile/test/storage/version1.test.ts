import { expect, test } from 'vitest';

import exportFile from '../fixtures/version1/export.json';
import stored from '../fixtures/version1/phone.json';
import { createTestPhone } from '../support';
import { stateOf, phoneKeepingScreenshots } from './helpers';

// The fixtures are what users have on their phones. If a test here fails, change the code.

const storedRecord = key => JSON.parse(stored.rows[`v1:${key}`]);

async function expectWholeHistory(store) {
  const { sessions, matches, damagedRecords } = stateOf(store);
  expect([sessions.length, matches.length, damagedRecords]).toEqual([9, 2, 0]);
  expect(matches).toMatchObject(exportFile.matches);
  expect(sessions).toMatchObject(
    exportFile.sessions.map(({ session: { imageFiles, imageUri, ...fields } }) => fields)
  );
  expect(await Promise.all(sessions.map(store.readScreenshots))).toEqual(
    exportFile.sessions.map(({ screenshots }) => screenshots)
  );
}

test('a version 1 phone opens whole', async () => {
  const store = await createTestPhone(stored).load();
  await expectWholeHistory(store);
  expect(stateOf(store)).toMatchObject({
    settings: storedRecord('settings'),
    sessions: exportFile.sessions.map(({ session }) => storedRecord(`session:${session.id}`)),
    drafts: {
      reply: storedRecord('draft:reply'),
      opener: storedRecord('draft:opener'),
      bio: storedRecord('draft:bio'),
    },
  });
});

test('opening a version 1 phone changes nothing on it', async () => {
  const phone = createTestPhone(stored);
  await phone.load();
  expect(phone.contents()).toEqual(stored);
});

test('a version 1 export imports whole', async () => {
  const { phone, store } = await phoneKeepingScreenshots();
  await store.importHistory(JSON.stringify(exportFile));
  await expectWholeHistory(await phone.load());
});
