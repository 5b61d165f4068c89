import { expect, test, vi } from 'vitest';

import { linesOf, SENTENCES } from '../../../../packages/contracts/test/chat-windows';
import { startEditing } from '../../src/matches/chatEditing';
import { createFeedback } from '../../src/state/feedback';
import { phoneWith, round, stateOf } from '../storage/helpers';
import { buildMatch, createMemoryDevice, diskFullError } from '../support';

const [A, B, C, D] = SENTENCES;

async function editorOn(lines, { loaded = true } = {}) {
  const match = buildMatch();
  const shot = shown => round(shown, null, { matchId: match.id, inputMode: 'screenshot' });
  const session = shot(lines);
  const { phone } = await phoneWith({ matches: [match], sessions: [session] });
  const store = await (loaded ? phone.load() : phone.open());
  const feedback = createFeedback(createMemoryDevice());
  const { rows, save } = startEditing({ store, feedback }, stateOf(store).matches[0]);
  const edit = change => (rows.setState(change, true), save());
  return {
    ...{ phone, edit },
    type: (at, text) => edit(all => all.with(at, { ...all.at(at), text })),
    share: shown => store.createSession(shot(shown), []),
    deleteSource: () => store.deleteSession(session.id),
    stored: async () => linesOf(stateOf(await phone.load()).matches[0].chat),
  };
}

test('an edit to the latest lines keeps those that had not loaded', async () => {
  const lines = Array.from({ length: 200 }, (_, at) => `message ${at}`);
  const { type, stored } = await editorOn(lines, { loaded: false });
  await type(-1, 'mended');
  expect(await stored()).toEqual(lines.with(-1, 'mended'));
});

test('lines filed while the editor is open survive every later edit', async () => {
  const { edit, type, share, stored } = await editorOn([A, B, C]);
  await share([B, C, D]);
  await edit(rows => [...rows.slice(1), { sender: 'me', text: 'see you on thursday the' }]);
  await type(-1, 'see you on thursday then');
  await type(0, 'mended');
  expect(await stored()).toEqual(['mended', C, '>see you on thursday then', D]);
});

test('a line that is emptied and typed again still goes with its source, and stays gone', async () => {
  const { type, deleteSource, stored } = await editorOn([A, B]);
  await type(0, '');
  await type(0, 'mended');
  expect(await stored()).toEqual(['mended', B]);
  await deleteSource();
  await type(1, 'too late');
  expect(await stored()).toEqual([]);
});

test('a removal that could not be saved goes with the next save', async () => {
  const { phone, edit, type, stored } = await editorOn([A, B]);
  vi.spyOn(phone.keyValue, 'setMany').mockRejectedValueOnce(diskFullError());
  await edit(rows => rows.slice(1));
  await type(0, 'mended');
  expect(await stored()).toEqual(['mended']);
});
