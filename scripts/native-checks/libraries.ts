import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { assertExists, filesUnder, mobilePackage, MODULES, reactNative, read } from './workspace';

interface LinkedLibrary {
  platforms: { android: { sourceDir: string } | null; ios: { podspecPath: string } | null };
}

export const NATIVE_LIBRARIES = Object.keys(mobilePackage.dependencies).filter(
  name => name !== 'react-native' && existsSync(path.join(MODULES, name, 'android'))
);

export async function checkAutolinking(): Promise<string> {
  const { dependencies } = JSON.parse(await reactNative(['config'])) as {
    dependencies: Record<string, LinkedLibrary>;
  };
  assert.deepEqual(Object.keys(dependencies).sort(), [...NATIVE_LIBRARIES].sort());

  for (const [name, { platforms }] of Object.entries(dependencies)) {
    assert.ok(platforms.android && platforms.ios, `${name} is not linked on both platforms`);
    assertExists(platforms.android.sourceDir);
    assertExists(platforms.ios.podspecPath);
  }
  return `${NATIVE_LIBRARIES.length} libraries on both platforms`;
}

export function checkResizerPatch(): string {
  const resizer = path.join(MODULES, '@bam.tech/react-native-image-resizer');
  for (const file of filesUnder(resizer, /\.(podspec|mm)$/)) {
    assert.ok(
      !/RCT-Folly|AssetsLibrary/.test(read(file)),
      `${path.basename(file)} is not patched: run npm run postinstall`
    );
  }
  return 'no RCT-Folly or AssetsLibrary';
}
