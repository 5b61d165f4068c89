// All that can be checked about a release without Xcode or the Android SDK.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './android-project';
import { checkCodegen } from './codegen';
import { checkIosProject } from './ios-project';
import { checkAutolinking, checkResizerPatch } from './libraries';
import { checkReleaseBundle, checkUnsafeReleaseIsRefused } from './release-bundles';
import { checkSharing } from './sharing';
import { checkStatusBar } from './status-bar';
import { ROOT, run } from './workspace';

async function checkServerBuild(): Promise<string> {
  // The build itself fails on an input from dev/ or test/.
  await run('npm', ['--prefix', ROOT, 'run', 'build']);
  return 'nothing from dev/ or test/';
}

/** Each throws, or says what it found. */
const CHECKS: Record<string, (scratch: string) => string | Promise<string>> = {
  'android-project': checkAndroidProject,
  'ios-project': checkIosProject,
  sharing: checkSharing,
  'status-bar': checkStatusBar,
  'resizer-patch': checkResizerPatch,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'server-build': checkServerBuild,
  'release-settings': checkUnsafeReleaseIsRefused,
  'android-bundle': scratch => checkReleaseBundle('android', scratch),
  'ios-bundle': scratch => checkReleaseBundle('ios', scratch),
};

const requested = process.argv.slice(2);
const scratch = await mkdtemp(path.join(tmpdir(), 'wingline-native-'));

for (const name of requested.length > 0 ? requested : Object.keys(CHECKS)) {
  try {
    const check = CHECKS[name];
    if (!check) throw new Error(`No such check. Choose from ${Object.keys(CHECKS).join(', ')}.`);
    console.log(`ok    ${name}: ${await check(scratch)}`);
  } catch (error) {
    console.error(`FAIL  ${name}: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}

await rm(scratch, { recursive: true });
