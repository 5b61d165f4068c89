import { createDocuments } from '../../src/native/phone/documents';
import { disk } from './fakes/disk';
import { pickers } from './fakes/pickers';

const documents = createDocuments();
const TEXT = '{"title":"café ☕️ مرحبا 👩‍❤️‍👩"}';

afterEach(() => expect(disk.contents()).toEqual([]));

test('saves text under the given name', async () => {
  expect(await documents.save('my history.json', TEXT)).toBe(true);
  expect(pickers.saved).toEqual([{ name: 'my history.json', text: TEXT }]);
});

test('a cancelled save is false', async () => {
  pickers.agreesToSave = false;
  expect(await documents.save('history.json', TEXT)).toBe(false);
});

test('a save that resolves with an error rejects', async () => {
  pickers.failure = 'No data was copied';
  await expect(documents.save('history.json', TEXT)).rejects.toThrow('No data was copied');
});

test('opens a picked file as text', async () => {
  pickers.chosen = [TEXT];
  expect(await documents.open()).toBe(TEXT);
});

test('a cancelled open is null', async () => {
  expect(await documents.open()).toBeNull();
});

test('a copy that resolves with an error rejects', async () => {
  Object.assign(pickers, { chosen: [TEXT], failure: 'No space left' });
  await expect(documents.open()).rejects.toThrow('No space left');
});
