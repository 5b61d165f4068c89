import { setImmediate as settled } from 'node:timers/promises';

import { createShareInbox } from '../../src/native/phone/shareInbox';
import { shareLink, system } from './fakes/system';

let inbox;
let texts;
let stop;

function subscribe() {
  stop = inbox.subscribe(shared => texts.push(shared.text));
}

beforeEach(() => {
  inbox = createShareInbox();
  texts = [];
});
afterEach(() => stop());

test('the share that launched the app arrives once, however often the app subscribes', async () => {
  system.launchLink = shareLink({ id: '1', text: 'hey' });
  subscribe();
  stop();
  subscribe();
  await settled();
  stop();
  subscribe();
  await settled();
  expect(texts).toEqual(['hey']);
});

test('shares wait, in order, until something listens', async () => {
  subscribe();
  stop();
  system.openLink(shareLink({ id: '1', text: 'first' }));
  system.openLink(shareLink({ id: '2', text: 'second' }));
  await settled();
  expect(texts).toEqual([]);

  subscribe();
  await settled();
  expect(texts).toEqual(['first', 'second']);
});

test.each([
  ['sharing the same text', ['1', '2']],
  ['opening the same link', [null, null]],
])('%s twice delivers it twice', (_, ids) => {
  subscribe();
  ids.forEach(id => system.openLink(shareLink({ id, text: 'hey' })));
  expect(texts).toEqual(['hey', 'hey']);
});

test('a new activity on running JavaScript brings its own share', async () => {
  system.launchLink = shareLink({ id: '1', text: 'first' });
  subscribe();
  await settled();
  stop();

  system.launchLink = shareLink({ id: '2', text: 'second' });
  subscribe();
  await settled();
  expect(texts).toEqual(['first', 'second']);
});
