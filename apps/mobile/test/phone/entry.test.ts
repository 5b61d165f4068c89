import { act, waitFor } from '@testing-library/react-native';

import { ANSWER, app, QUESTION, REPLIES, SIGNS } from './driver';
import { disk, folders, onAndroid } from './fakes/disk';
import { imageFile, imagesIn } from './fakes/images';
import { lineOf, requests } from './fakes/networking';
import { pickers } from './fakes/pickers';
import { haptics, system } from './fakes/system';

jest.useFakeTimers();

async function askForReplies() {
  await app.openHome();
  await app.typeChat(QUESTION);
  return app.generate();
}

test('first launch shows the notice, then Home, and sends nothing', async () => {
  await app.launch();
  await app.sees(SIGNS.notice);
  app.doesNotSee(SIGNS.home);

  await app.acceptNotice();
  await app.sees(SIGNS.home);
  expect(requests).toEqual([]);
});

test('launch sweeps what an earlier run left', async () => {
  disk.write(`${folders.caches}/0B0E7C0E-6F0A-4C57-9D55-0A3F4C1B2D3E.jpg`, imageFile(576, 1280));
  await app.launch();
  await waitFor(() => expect(disk.contents()).toEqual([]));
});

test('a typed chat is sent to the API, and a reply is copied', async () => {
  const request = await askForReplies();
  expect(request).toMatchObject({
    method: 'POST',
    url: `http://${onAndroid ? '10.0.2.2' : 'localhost'}:8787/generate`,
    body: {
      installId: expect.stringMatching(/^[\da-f-]{36}$/),
      messages: [{ sender: 'them', text: QUESTION }],
    },
  });

  await app.receiveAnswer(request);
  await app.copyReply(1);
  expect(system.clip).toEqual({ text: REPLIES[1] });
  expect(haptics.trigger).toHaveBeenCalledTimes(1);
});

test('a stream cut inside lines and characters shows each reply once it is whole', async () => {
  const request = await askForReplies();
  const trickle = bytes =>
    act(async () => {
      for (let at = 0; at < bytes.length; at += 3) request.write(bytes.subarray(at, at + 3));
      await jest.advanceTimersByTimeAsync(500);
    });

  for (const suggestion of REPLIES) {
    const line = lineOf({ suggestion });
    await trickle(line.subarray(0, -5));
    app.doesNotSee(new RegExp(suggestion.slice(0, 10)));
    await trickle(line.subarray(-5));
    await app.sees(suggestion);
  }
  await trickle(lineOf(ANSWER));
  await act(async () => request.end());

  await app.restart();
  await app.sees(QUESTION);
});

test('picked screenshots are sent resized and in order, with no copy left on disk', async () => {
  await app.openHome();
  pickers.chosen = ['later', 'earlier'].map(name => imageFile(1080, 2400, { name }));
  await app.pickFromGallery();

  const request = await app.generate();
  expect(imagesIn(request)).toMatchObject([
    { name: 'later', height: 1280, quality: 70 },
    { name: 'earlier', height: 1280, quality: 70 },
  ]);
  await app.receiveAnswer(request);
  expect(disk.contents()).toEqual([]);
});

test('denied photo access is explained', async () => {
  await app.openHome();
  pickers.failure = 'permission';
  await app.pickFromGallery();
  await app.sees(SIGNS.photosDenied);
});

test('a full disk is reported, and the replies stay to be copied', async () => {
  const request = await askForReplies();
  disk.full = true;
  await app.receiveAnswer(request);
  await app.sees(SIGNS.diskFull);

  await app.copyReply(0);
  expect(system.clip).toEqual({ text: REPLIES[0] });
});

test('a screen reader deletes a saved chat without swiping', async () => {
  await app.receiveAnswer(await askForReplies());
  await app.restart();
  await app.deleteAsScreenReader(QUESTION);
  await app.sees(SIGNS.emptyHistory);
});
