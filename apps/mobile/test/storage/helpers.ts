import { vi } from 'vitest';

import { chat } from '../../../../packages/contracts/test/chat-windows';
import { buildSession, buildSuggestion, createTestPhone, TEST_TIME } from '../support';

export const NOOR = { name: 'Noor', app: 'Hinge', notes: 'Climbs on Tuesdays' };

export const jpeg = label => btoa(`jpeg of ${label}`);
export const stateOf = store => store.state.getState();
export const titlesOf = store => stateOf(store).sessions.map(session => session.title);
export const renamed = title => session => ({ ...session, title });

export const rowsOf = (type, records) =>
  Object.fromEntries(records.map(record => [`v1:${type}:${record.id}`, JSON.stringify(record)]));

/** Sessions titled "0", "1"…, newest first. */
export const buildHistory = count =>
  Array.from({ length: count }, (_, age) =>
    buildSession({
      title: String(age),
      createdAt: new Date(Date.parse(TEST_TIME) - age * 1000).toISOString(),
    })
  );

/** A phone that has been launched once with these records. */
export async function phoneWith({ sessions = [], matches = [], rows = {}, files = {} } = {}) {
  const phone = createTestPhone({
    rows: { ...rowsOf('session', sessions), ...rowsOf('match', matches), ...rows },
    files,
  });
  return { phone, store: await phone.load() };
}

export async function phoneKeepingScreenshots(contents?) {
  const { phone, store } = await phoneWith(contents);
  await store.updateSettings({ keepScreenshots: true });
  return { phone, store };
}

/** Lets `after` calls through, fails the next, and lets the rest through. */
export function failOnce(device, method, after = 0) {
  const original = device[method];
  let calls = 0;
  device[method] = (...args) =>
    calls++ === after ? Promise.reject(new Error('device failed')) : original(...args);
}

/** The next call takes effect at once, but its answer waits for `release`. */
export function holdAnswer(device, method) {
  const original = device[method];
  let release;
  const released = new Promise(resolve => (release = resolve));
  const reached = new Promise(resolve =>
    vi.spyOn(device, method).mockImplementationOnce(async (...args) => {
      const answer = await original(...args);
      resolve(args);
      await released;
      return answer;
    })
  );
  return { reached, release };
}

/** A session with these lines, of which those that start with ">" are the user's. */
export const round = (lines, sent?, fields = {}) =>
  buildSession({
    messages: chat(...lines),
    suggestions: [buildSuggestion({ text: sent ?? 'Unsent', sent: !!sent })],
    ...fields,
  });

export const withLine = fields => session => ({
  ...session,
  suggestions: session.suggestions.with(0, { ...session.suggestions[0], ...fields }),
});

/** A session or match as release 1.0 stored it. */
export function inFormat1(record, continuesChat = false) {
  const { id, name, app, notes, createdAt, updatedAt } = record;
  if (name) return { id, name, app, notes, createdAt, updatedAt };
  const { ownMessage, theirName, basedOn, sourceHash, facts, reported, ...session } = record;
  return { continuesChat, ...session };
}

export async function exportOf(store) {
  let text = '';
  await store.exportHistory({ append: async piece => void (text += piece) });
  return text;
}

export const importInto = (store, text, keep = false) =>
  store.importHistory(text, { keepScreenshots: async () => keep });

export const storedText = phone => JSON.stringify(phone.contents());
