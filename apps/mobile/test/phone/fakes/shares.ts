import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { disk, onAndroid } from './disk';

const waiting = [];
let taker = null;

function handOver() {
  if (!taker || waiting.length === 0) return;
  taker(waiting.shift());
  taker = null;
}

export const IncomingShares = {
  takeNext: () =>
    new Promise(resolve => {
      taker = resolve;
      handOver();
    }),
};

/** As if the app had been closed: the next share waits for a new inbox. */
export function closeInbox() {
  taker = null;
}

/** What MainActivity, SceneDelegate and the App Intent do. */
export function share(incoming) {
  waiting.push(incoming);
  handOver();
}

/** A file that another Android app lends. Its address tells nothing of its name or type. */
export function lentFile(name, type, content) {
  const uri = `content://com.example.provider/${randomUUID()}`;
  disk.granted.set(uri, content);
  return { uri, name, type, size: Buffer.from(content).length, granted: true };
}

/** An image as Android's share sheet or the iOS shortcut hands it over. */
export function sharedImage(content) {
  if (onAndroid) return lentFile('Screenshot.png', 'image/png', content);
  const uri = `data:;base64,${Buffer.from(content).toString('base64')}`;
  return { uri, type: 'image/*', granted: true };
}
