import { gzipSync } from 'node:zlib';

import { LIMITS } from '@wingline/contracts';
import { expect, it } from 'vitest';

import { startApp } from '../support/app';
import { openUpload, post, reply } from '../support/client';

const { installId } = reply();
const withFields = fields => reply({ installId, ...fields });
const them = text => ({ sender: 'them', text });

it.each([
  ['no body', '', 400, 'body'],
  ['broken JSON', '{"kind":', 400, 'body'],
  ['a list', '[]', 400, 'body'],
  ['null', 'null', 400, 'body'],
  ['nesting within the cap', `${'['.repeat(20_000)}${']'.repeat(20_000)}`, 400, 'body'],
  ['a made-up install ID', withFields({ installId: "'; DROP TABLE x" }), 400, 'installId'],
  ['an unknown tone', withFields({ tone: 'rude' }), 400, 'tone'],
  ['a reply to nothing', withFields({ messages: [] }), 400, 'messages'],
  ['a long message', withFields({ messages: [them('a'.repeat(501))] }), 400, 'messages.0.text'],
  ['a bio with no interests', withFields({ kind: 'bio' }), 400, 'interests'],
  ['bad base64', withFields({ imageBase64: '%%%%' }), 400, 'imageBase64'],
  ['text sent as an image', withFields({ imageBase64: btoa('hello!') }), 415, 'imageBase64'],
])('refuses %s by field, at no charge', async (_, request, status, field) => {
  const app = await startApp();
  const answer = await post(app, request);

  expect(answer.status).toBe(status);
  expect(answer.body.error.message.split(':')[0]).toBe(field);
  expect(app.jobs).toEqual([]);
  expect((await post(app, withFields({}))).body.remaining).toBe(29);
});

it('takes only uncompressed JSON', async () => {
  const app = await startApp();
  const statusOf = async (body, headers) => (await post(app, body, headers)).status;

  expect(await statusOf(reply(), { 'Content-Type': 'text/plain' })).toBe(415);
  expect(await statusOf(gzipSync('{}'), { 'Content-Encoding': 'gzip' })).toBe(415);
  expect(await statusOf(reply(), { 'Content-Type': 'Application/JSON; charset=utf-8' })).toBe(200);
});

it('accepts the valid request with the most structure', async () => {
  const commas = length => ','.repeat(length);
  const request = reply({
    messages: Array(LIMITS.chatChars).fill(them(',')),
    avoid: Array(LIMITS.avoidedLines).fill(commas(LIMITS.suggestionChars)),
    profileText: commas(LIMITS.profileTextChars),
  });

  expect((await post(await startApp(), request)).status).toBe(200);
});

it('joins a body sent a byte at a time, splitting no character', async () => {
  const app = await startApp();
  const messages = [them('café? 👩‍🍳')];
  const { upload, answer } = openUpload(app);
  for (const byte of Buffer.from(JSON.stringify(reply({ messages })))) {
    upload.write(Buffer.of(byte));
  }
  upload.end();

  expect((await answer).status).toBe(200);
  expect(app.jobs[0].request.messages).toEqual(messages);
});

it('refuses a body declared too large before any of it is sent', async () => {
  const { answer } = openUpload(await startApp(), { 'Content-Length': LIMITS.requestBytes + 1 });

  expect(await answer).toMatchObject({ status: 413, body: { error: { code: 'too_large' } } });
});

it('refuses an endless body once it passes the limit', async () => {
  const { upload, answer } = openUpload(await startApp());
  upload.write(Buffer.alloc(LIMITS.requestBytes + 1, ' '));

  expect((await answer).status).toBe(413);
});

it('refuses a body that only trickles in', async ({ onTestFinished }) => {
  const { upload, answer } = openUpload(await startApp(), { 'Content-Length': 100_000 });
  const drip = setInterval(() => upload.write(' '), 100);
  onTestFinished(() => clearInterval(drip));

  expect(await answer).toMatchObject({ status: 408, body: { error: { code: 'request_timeout' } } });
});

it.each(['/', '/generate', '/metrics', '/stand-in'])('has no GET %s', async path => {
  const response = await fetch((await startApp()).url + path);

  expect(response.status).toBe(404);
  expect((await response.json()).error.code).toBe('not_found');
});
