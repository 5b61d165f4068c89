import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { sessionKey } from '../../src/storage/keys';
import { buildSession } from '../support/builders';
import { disk, folders, onAndroid } from './fakes/disk';
import { decodeImage, imageFile } from './fakes/images';
import { security } from './fakes/keychain';
import { requests } from './fakes/networking';
import { pickers } from './fakes/pickers';
import { shareLink, system } from './fakes/system';
import { haptics, launchApp, press } from './launchApp';

const QUESTION = 'what are you up to this weekend?';
const REPLIES = ['feeding my sourdough', 'plotting a hike. you?', 'open to offers'];
const ANSWER = { suggestions: REPLIES, transcript: null, requestId: 'request-1' };

jest.useFakeTimers();
beforeEach(() => createAsyncStorage('wingline').clear());

async function openHome() {
  await launchApp();
  await press('Accept');
  await screen.findByText('Reply to a chat');
}

async function generate() {
  await press('Generate');
  await waitFor(() => expect(requests).toHaveLength(1));
  return requests[0];
}

test('first launch shows the notice, then Home, and sends nothing', async () => {
  await launchApp();
  expect(screen.getByText('Suggestions are written by AI; review before sending')).toBeVisible();
  expect(screen.queryByText('Reply to a chat')).toBeNull();

  await press('Accept');
  expect(await screen.findByText('Reply to a chat')).toBeVisible();
  expect(requests).toEqual([]);
});

test('launch sweeps what an earlier run left', async () => {
  disk.write(`${folders.caches}/0B0E7C0E-6F0A-4C57-9D55-0A3F4C1B2D3E.jpg`, imageFile(576, 1280));
  await launchApp();
  await waitFor(() => expect(disk.contents()).toEqual([]));
});

test('a typed reply streams in and is copied', async () => {
  await openHome();
  await press(/Reply to a chat/);
  await press('Type', 'tab');
  fireEvent.changeText(screen.getByLabelText('Message 1'), QUESTION);

  const request = await generate();
  expect(request).toMatchObject({
    method: 'POST',
    url: `http://${onAndroid ? '10.0.2.2' : 'localhost'}:8787/generate`,
    body: {
      installId: expect.stringMatching(/^[\da-f-]{36}$/),
      messages: [{ sender: 'them', text: QUESTION }],
    },
  });

  await act(async () => request.writeLine({ suggestion: REPLIES[0] }));
  await screen.findByText(REPLIES[0]);
  await act(async () => request.end(ANSWER));
  await screen.findByText(REPLIES[2]);

  await userEvent.press(screen.getAllByRole('button', { name: 'Copy' })[1]);
  expect(Clipboard.setString).toHaveBeenLastCalledWith(REPLIES[1]);
  expect(haptics.trigger).toHaveBeenCalledTimes(1);
});

test('a picked screenshot is sent resized, with no copy left on disk', async () => {
  await openHome();
  await press(/Reply to a chat/);
  await press('Screenshot', 'tab');
  pickers.chosen = [imageFile(1080, 2400)];
  await press('Add from gallery');
  await screen.findByLabelText('Preview of screenshot 1');

  const request = await generate();
  expect(decodeImage(request.body.imageBase64)).toMatchObject({ height: 1280, quality: 70 });
  await act(async () => request.end({ ...ANSWER, messages: [{ sender: 'them', text: QUESTION }] }));
  await screen.findByText(REPLIES[0]);
  expect(disk.contents()).toEqual([]);
});

test('a chat shared before the first launch opens Reply once the notice is accepted', async () => {
  const text = `[07/01/2027, 21:04:11] Alex: hey\n[07/01/2027, 21:05:40] Sam: ${QUESTION}`;
  system.launchLink = shareLink({ id: 'text', text });
  await launchApp();
  await press('Accept');

  expect(await screen.findByLabelText('Message 2')).toHaveDisplayValue(QUESTION);
  expect(screen.getByRole('radio', { name: 'Alex' })).toBeVisible();
  expect(requests).toEqual([]);
});

test('images shared to the running app open Reply, with no copy left on disk', async () => {
  await openHome();
  const images = [1, 2].map(id => `content://media/external/images/media/${id}`);
  images.forEach(uri => disk.granted.set(uri, imageFile(1080, 2400)));
  await act(async () => system.openLink(shareLink({ id: 'images', images })));

  expect(await screen.findByLabelText('Preview of screenshot 2')).toBeVisible();
  expect(disk.contents()).toEqual([]);
});

describe('with the app lock on', () => {
  beforeEach(async () => {
    await openHome();
    await press('Settings');
    await press('App lock', 'switch');
    await screen.findByRole('switch', { name: 'App lock', checked: true });
    security.promptError = 'E_AUTH_CANCELED';
  });

  test('leaving hides the app until its owner unlocks it', async () => {
    expect(security.previewHidden).toBe(true);
    await act(async () => system.moveApp('background'));
    await act(async () => system.moveApp('active'));
    expect(screen.getByText('Wingline is locked')).toBeVisible();
    expect(screen.queryByText('App lock')).toBeNull();

    security.promptError = null;
    await press('Unlock');
    expect(await screen.findByText('App lock')).toBeVisible();
  });

  test('the app starts locked, and opens once the phone has no passcode', async () => {
    screen.unmount();
    await launchApp();
    expect(screen.getByText('Wingline is locked')).toBeVisible();
    expect(screen.queryByText('Reply to a chat')).toBeNull();

    security.removePasscode();
    await press('Unlock');
    expect(await screen.findByText('Reply to a chat')).toBeVisible();
  });
});

test('a screen reader deletes a session without swiping', async () => {
  const session = buildSession();
  await createAsyncStorage('wingline').setItem(sessionKey(session.id), JSON.stringify(session));
  await openHome();
  await press('See all');

  const row = await screen.findByRole('button', { name: /^any plans for Saturday/ });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await press('Delete');
  expect(await screen.findByText(/^Nothing saved yet/)).toBeOnTheScreen();
});
