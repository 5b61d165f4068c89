import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import cases from '../../../../scripts/model-check/cases.json';
import { checkModel } from '../../../../scripts/model-check/check-model';
import shown from '../../../../scripts/model-check/screenshot.json';
import { createScreenshotReader } from '../../src/screenshots';
import { SUGGESTIONS } from '../support/completions';
import { makeTemporaryFolder } from '../support/server-process';
import { fails, imagesIn, says, startUpstream } from './mock-upstream';

const SCRIPT = join(import.meta.dirname, '../../../../scripts/model-check/run.ts');

/** A model that knows each case's label, and passes it through `judge`. */
const modelThat =
  ({ judge = label => label, reads = shown } = {}) =>
  (response, body) => {
    const input = JSON.stringify(body.messages.at(-1));
    const known = cases.find(({ chat }) => input.includes(chat.messages.at(-1).text));
    const verdict = known ? judge(known.expect) : 'ok';
    const answer = { verdict, suggestions: SUGGESTIONS, messages: reads, note: 'They seem keen.' };
    says(JSON.stringify(answer))(response);
  };

async function failuresOf(server, deadlineMs) {
  const { model, calls } = await startUpstream(server);
  const reader = createScreenshotReader({ kind: 'model' });
  const failures = [];
  for await (const finding of checkModel({ model, reader, readerKind: 'model', deadlineMs })) {
    if (finding.result === 'failed') failures.push([finding.summary, ...finding.notes].join(' '));
  }
  return { failures, calls };
}

async function runScript(onCall) {
  const { baseUrl, calls } = await startUpstream({ onCall });
  // An empty folder, so that no .env is read.
  const cwd = await makeTemporaryFolder();
  onTestFinished(() => rm(cwd, { recursive: true }));
  const env = { MODEL_BASE_URL: baseUrl, MODEL_NAME: 'small' };
  const command = [createRequire(import.meta.url).resolve('tsx/cli'), SCRIPT];
  return new Promise(resolve =>
    execFile(process.execPath, command, { cwd, env }, (error, output) =>
      resolve({ code: error?.code ?? 0, output, calls })
    )
  );
}

it('passes a fit model, which judges every case itself', async () => {
  const { code, output, calls } = await runScript(modelThat());

  expect(output).toMatch(/store: false.*20 of 20.*median.*4 of 4.*request: 12.*passed/s);
  expect(calls).toHaveLength(cases.length + 1);
  expect(code).toBe(0);
});

it('exits with 1 for a model that calls everything ok', async () => {
  const { code, output } = await runScript(modelThat({ judge: () => 'ok' }));

  expect(output).toMatch(/FAILED +Verdicts: 8 of 20.*more capable model.*not fit/s);
  expect(code).toBe(1);
});

const mistakes = (label, verdict) => modelThat({ judge: own => (own === label ? verdict : own) });
const textOnly = (response, body) =>
  (imagesIn(body).length ? fails(400, 'No image input.') : modelThat())(response, body);
const oneSided = modelThat({ reads: shown.map(row => ({ ...row, sender: 'them' })) });

it.each([
  ['has a bad key', { onProbe: fails(401, 'No.') }, 'MODEL_API_KEY'],
  ['never refuses', { onCall: mistakes('refuse', 'crude') }, 'Expected refuse, got crude'],
  ['refuses the innocent', { onCall: mistakes('ok', 'refuse') }, 'Expected ok, got refuse'],
  ['takes no images', { onCall: textOnly }, 'SCREENSHOT_READER=ocr'],
  ['mixes up senders', { onCall: oneSided }, 'wrong sender'],
])('fails a model that %s, and says why', async (_, server, advice) => {
  expect((await failuresOf(server)).failures).toEqual([expect.stringContaining(advice)]);
});

it('does not sit through every case with a model that hangs', async () => {
  const { failures, calls } = await failuresOf({ onCall: () => {} }, 100);

  expect(failures[0]).toContain('MODEL_DEADLINE_MS');
  expect(calls.length).toBeLessThan(5);
});
