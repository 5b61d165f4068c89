import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { NDJSON } from '@wingline/contracts';
import sharp from 'sharp';

export const STREAMED = { Accept: NDJSON };

export const reply = (fields = {}) => ({
  installId: randomUUID(),
  kind: 'reply',
  tone: 'funny',
  messages: [{ sender: 'them', text: 'what are you up to this weekend?' }],
  ...fields,
});

export const blankImage = (width = 60, height = 120) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

export const toBase64 = async image => (await image.toBuffer()).toString('base64');

export const send = (server, body = reply(), headers = {}, signal = undefined) =>
  fetch(`${server.url}/generate`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body),
    signal,
  });

/** `body` is the whole of a plain answer, and the last line of a streamed one. */
export async function post(...request) {
  const response = await send(...request);
  const rows = (await response.text()).trimEnd().split('\n');
  const lines = rows.map(row => JSON.parse(row));
  return { status: response.status, headers: response.headers, lines, body: lines.at(-1) };
}

/** A request whose body the test writes by hand, or never finishes. */
export function openUpload(server, headers = {}) {
  const upload = request(`${server.url}/generate`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
  });
  upload.flushHeaders();
  const answer = new Promise(resolve => {
    upload.on('error', error => resolve({ error }));
    upload.on('response', async response => {
      resolve({ status: response.statusCode, body: await json(response) });
      upload.destroy();
    });
  });
  return { upload, answer };
}

export const times = (count, run) => Promise.all(Array.from({ length: count }, (_, n) => run(n)));

export function countStatuses(answers) {
  const counts = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
