import { rmSync, writeFileSync } from 'node:fs';

import { expect, it, vi } from 'vitest';

import { readEnvironment } from '../src/environment';
import { makeTemporaryFolder } from './support/server-process';

it('reads .env under the environment, and drops empty values', async ({ onTestFinished }) => {
  const [before, folder] = [process.cwd(), await makeTemporaryFolder()];
  onTestFinished(() => {
    vi.unstubAllEnvs();
    process.chdir(before);
    rmSync(folder, { recursive: true });
  });
  process.chdir(folder);
  writeFileSync('.env', `# A note\nA_BLANK=\nA_JSON='{"a":"#1"}'\nA_BOTH=file\nA_CLEARED=file\n`);
  vi.stubEnv('A_BOTH', 'environment');
  vi.stubEnv('A_CLEARED', '');

  const ours = Object.entries(readEnvironment()).filter(([name]) => name.startsWith('A_'));
  expect(Object.fromEntries(ours)).toEqual({ A_JSON: '{"a":"#1"}', A_BOTH: 'environment' });
});
