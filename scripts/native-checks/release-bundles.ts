import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';

import { assertMentions, MODULES, reactNative, read, ROOT, run } from './workspace';

type Platform = 'android' | 'ios';

const SETTINGS = {
  WINGLINE_API_URL: 'https://api.wingline.example',
  WINGLINE_AI_PROVIDER: 'Example Provider',
};

const HERMES_BUILDS: Partial<Record<NodeJS.Platform, string>> = { darwin: 'osx', win32: 'win64' };
const HERMES_BUILD = HERMES_BUILDS[process.platform] ?? 'linux64';
const HERMESC = path.join(MODULES, `hermes-compiler/hermesc/${HERMES_BUILD}-bin/hermesc`);

const sizeOf = (file: string) => `${(statSync(file).size / 1e6).toFixed(1)} MB`;

// Unminified, as Gradle and Xcode make it for Hermes.
function bundle(platform: Platform, file: string, settings: typeof SETTINGS) {
  const flags = '--entry-file index.js --dev false --minify false --max-workers 2'.split(' ');
  const outputs = ['--bundle-output', file, '--sourcemap-output', `${file}.map`];
  return reactNative(['bundle', '--platform', platform, ...flags, ...outputs], settings);
}

export async function checkReleaseBundle(platform: Platform, scratch: string): Promise<string> {
  const file = path.join(scratch, `${platform}.js`);
  await bundle(platform, file, SETTINGS);
  for (const value of Object.values(SETTINGS)) assertMentions(file, value);

  const { sources } = JSON.parse(read(`${file}.map`)) as { sources: string[] };
  const strays = sources.filter(source => {
    const folders = path.relative(ROOT, source).split(path.sep);
    return (
      !folders.includes('node_modules') && ['dev', 'test'].some(name => folders.includes(name))
    );
  });
  assert.ok(strays.length === 0, `A release must not hold ${strays.join(', ')}`);

  await run(HERMESC, ['-O', '-w', '-emit-binary', '-out', `${file}.hbc`, file]);
  return `${sources.length} modules, ${sizeOf(file)} of JavaScript, ${sizeOf(`${file}.hbc`)} of bytecode`;
}

export async function checkUnsafeReleaseIsRefused(scratch: string): Promise<string> {
  const unsafe = { WINGLINE_API_URL: 'http://api.wingline.example', WINGLINE_AI_PROVIDER: '' };
  await assert.rejects(
    bundle('android', path.join(scratch, 'unsafe.js'), unsafe),
    /WINGLINE_API_URL.*WINGLINE_AI_PROVIDER/s
  );
  return 'http:// and an unnamed provider are refused';
}
