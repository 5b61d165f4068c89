import { copyFile, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, it, onTestFinished, vi } from 'vitest';

import { sourceWorker } from '../../dev/source-worker';
import { findLanguages } from '../../src/screenshots/languages';
import { createOcrReader, createScanPool } from '../../src/screenshots/ocr-reader';

const chat = await readFile(join(import.meta.dirname, 'fixtures/material-small.png'));
const { signal } = new AbortController();

/** A reader whose `whileScanning` runs once, just after the first image reaches a worker. */
function start({ languages = findLanguages(['eng']), whileScanning = () => {} } = {}) {
  const pool = createScanPool(sourceWorker, languages);
  const run = vi.fn((...task) => {
    const page = pool.run(...task);
    if (run.mock.calls.length === 1) whileScanning(pool);
    return page;
  });
  onTestFinished(() => pool.destroy());
  return { run, reader: createOcrReader({ run, destroy: () => pool.destroy() }) };
}

async function emptyFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'wingline-languages-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

it('turns a request away when the queue is full, and skips those whose client left', async () => {
  const { reader, run } = start();
  const client = new AbortController();
  const waiting = [1, 2].map(() => reader.read(Array(12).fill(chat), 'chat', client.signal));
  await expect(reader.read([chat], 'chat', signal)).rejects.toMatchObject({
    code: 'busy',
    details: { retryAfter: 10 },
  });

  client.abort();
  const outcomes = await Promise.allSettled(waiting);
  expect(outcomes.map(({ reason }) => reason)).toEqual(Array(2).fill(client.signal.reason));
  expect(await reader.read([chat], 'chat', signal)).toMatchObject({ found: 'chat' });
  expect(run.mock.calls.length).toBeLessThanOrEqual(3);
});

it('stops a scan with the reason of its signal, and reads the next', async () => {
  const client = new AbortController();
  const { reader } = start({ whileScanning: () => client.abort(new Error('deadline')) });
  await expect(reader.read([chat], 'chat', client.signal)).rejects.toThrow('deadline');
  expect(await reader.read([chat], 'chat', signal)).toMatchObject({ found: 'chat' });
});

it('fails only the request whose worker died', async () => {
  const { reader } = start({
    whileScanning: pool => pool.threads.forEach(thread => thread.terminate()),
  });
  await expect(reader.read([chat], 'chat', signal)).rejects.toMatchObject({ code: 'unavailable' });
  expect(await reader.read([chat], 'chat', signal)).toMatchObject({ found: 'chat' });
});

it('reads with a language from the folder', async () => {
  const folder = await emptyFolder();
  await copyFile(findLanguages(['eng'])[0].file, join(folder, 'own.traineddata.gz'));
  const { reader } = start({ languages: findLanguages(['own'], folder) });
  expect(await reader.read([chat], 'chat', signal)).toMatchObject({ found: 'chat' });
});

it('names the setting for a language that is missing or damaged', async () => {
  const folder = await emptyFolder();
  expect(() => findLanguages(['rus'], folder)).toThrow(
    'OCR_LANGUAGE_DIR must hold rus.traineddata'
  );

  await writeFile(join(folder, 'rus.traineddata.gz'), 'damaged');
  const { reader } = start({ languages: findLanguages(['rus'], folder) });
  await expect(reader.read([chat], 'chat', signal)).rejects.toMatchObject({
    details: { hint: expect.stringContaining('OCR_LANGUAGE_DIR') },
  });
});
