import assert from 'node:assert/strict';
import path from 'node:path';

import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { NATIVE_LIBRARIES } from './libraries';
import {
  APP_NAME,
  assertExists,
  assertMentions,
  captures,
  filesUnder,
  MOBILE,
  mobilePackage,
  MODULES,
  read,
} from './workspace';

const ANDROID = path.join(MOBILE, 'android');
const MAIN = path.join(ANDROID, 'app/src/main');
const MANIFEST = path.join(MAIN, 'AndroidManifest.xml');

// None of these asks the user for anything.
const PERMISSIONS = ['ACCESS_NETWORK_STATE', 'INTERNET', 'USE_BIOMETRIC', 'VIBRATE'];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tag => tag === 'uses-permission',
});

function checkGradlePaths() {
  for (const script of ['settings.gradle', 'app/build.gradle']) {
    const paths = captures(read(ANDROID, script), /\b(?:file|includeBuild)\(["']([^"']+)["']\)/g);
    assert.ok(paths.length > 0, `Found no paths in ${script}`);
    for (const target of paths) assertExists(path.resolve(ANDROID, script, '..', target));
  }
}

function checkResources() {
  // A file in res/drawable-night defines drawable/<name>; one in res/values defines what it lists.
  const defined = filesUnder(path.join(MAIN, 'res'), /\.(xml|png)$/).flatMap(file => {
    const [type] = path.basename(path.dirname(file)).split('-');
    if (type !== 'values') return `${type}/${path.parse(file).name}`;
    return [...read(file).matchAll(/<(\w+) name="(\w+)"/g)].map(
      ([, tag, name]) => `${tag}/${name}`
    );
  });

  for (const file of filesUnder(MAIN, /\.xml$/)) {
    const name = path.relative(MAIN, file);
    assert.ok(XMLValidator.validate(read(file)) === true, `${name} is not well-formed`);
    for (const resource of captures(read(file), /@(\w+\/\w+)/g)) {
      const isFromAppCompat = resource.includes('/abc_');
      assert.ok(isFromAppCompat || defined.includes(resource), `${name} needs @${resource}`);
    }
  }
}

function checkPermissions() {
  const libraryManifests = NATIVE_LIBRARIES.flatMap(library =>
    filesUnder(path.join(MODULES, library, 'android/src/main'), /^AndroidManifest.*\.xml$/)
  );
  const entries = [MANIFEST, ...libraryManifests].flatMap<{ name: string; node?: string }>(
    file => parser.parse(read(file)).manifest['uses-permission'] ?? []
  );
  const removed = entries.filter(({ node }) => node === 'remove').map(({ name }) => name);
  assert.deepEqual(
    new Set(entries.map(({ name }) => name).filter(name => !removed.includes(name))),
    new Set(PERMISSIONS.map(name => `android.permission.${name}`))
  );
}

export function checkAndroidProject(): string {
  checkGradlePaths();
  checkResources();
  checkPermissions();

  const sourceOf = (className: string) => path.join(MAIN, `java/app/wingline/${className}.kt`);
  captures(read(MANIFEST), /android:name="\.(\w+)"/g)
    .map(sourceOf)
    .forEach(assertExists);
  assertMentions(sourceOf('MainActivity'), `"${APP_NAME}"`);
  assertMentions(path.join(ANDROID, 'app/build.gradle'), `versionName "${mobilePackage.version}"`);
  assertMentions(path.join(ANDROID, 'app/build.gradle'), 'androidx.activity:activity:');
  assertMentions(MANIFEST, 'photopicker_activity:0:required');
  return 'paths, resources, permissions, photo picker, version';
}
