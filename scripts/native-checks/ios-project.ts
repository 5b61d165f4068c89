import assert from 'node:assert/strict';
import path from 'node:path';

import { PBXFileReference, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { parse as parsePlist } from 'plist';

import { palettes } from '../../packages/design/src/themes';
import { font } from '../../packages/design/src/tokens';
import {
  APP_NAME,
  assertExists,
  assertMentions,
  captures,
  filesUnder,
  MOBILE,
  mobilePackage,
  read,
} from './workspace';

const IOS = path.join(MOBILE, 'ios');
const SOURCES = path.join(IOS, 'Wingline');
const ASSETS = path.join(SOURCES, 'Images.xcassets');
const FONT_FILES = Object.values(font).map(family => `${family}.ttf`);

interface InfoPlist {
  UIAppFonts: string[];
  UILaunchScreen: { UIColorName: string; UIImageName: string };
  UIApplicationSceneManifest: {
    UISceneConfigurations: Record<string, { UISceneDelegateClassName: string }[]>;
  };
}

function checkTarget() {
  const project = XcodeProject.open(path.join(IOS, 'Wingline.xcodeproj/project.pbxproj'));
  const [target] = project.rootObject.props.targets;
  assert.ok(PBXNativeTarget.is(target), 'The project has no app target');

  const [compiled = [], copied = []] = [
    target.getSourcesBuildPhase(),
    target.getResourcesBuildPhase(),
  ].map(phase =>
    phase.props.files.map(({ props: { fileRef } }) => {
      assert.ok(PBXFileReference.is(fileRef), 'A build phase names a file that the project lacks');
      return path.resolve(IOS, fileRef.getRealPath());
    })
  );

  assert.deepEqual(new Set(compiled), new Set(filesUnder(SOURCES, /\.(swift|mm?)$/)));
  copied.forEach(assertExists);
  assert.deepEqual(
    new Set(copied.map(file => path.basename(file))),
    new Set([...FONT_FILES, 'Images.xcassets', 'PrivacyInfo.xcprivacy'])
  );
  for (const { props } of target.props.buildConfigurationList.props.buildConfigurations) {
    assert.equal(props.buildSettings.MARKETING_VERSION, mobilePackage.version);
    assertExists(path.join(IOS, props.buildSettings.INFOPLIST_FILE));
    assert.ok('SWIFT_OBJC_BRIDGING_HEADER' in props.buildSettings, 'Swift has no bridging header');
    assertExists(path.join(IOS, String(props.buildSettings.SWIFT_OBJC_BRIDGING_HEADER)));
    // Objective-C++ links nothing by itself, and iOS 15 has no AppIntents to load.
    const linkerFlags = [props.buildSettings.OTHER_LDFLAGS].flat().join(' ');
    assert.match(linkerFlags, /-framework LocalAuthentication/);
    assert.match(linkerFlags, /-weak_framework AppIntents/);
  }
}

// The launch screen cannot follow the app's own setting. Always dark, it never flashes white.
function checkLaunchColor(name: string) {
  const colorSet = read(ASSETS, `${name}.colorset/Contents.json`);
  assert.equal(`#${captures(colorSet, /"0x(\w\w)"/g).join('')}`, palettes.dark.background);
}

function checkInfoPlist() {
  const info = parsePlist(read(SOURCES, 'Info.plist')) as unknown as InfoPlist;
  // The icon font is copied in by its own pod.
  assert.deepEqual(new Set(info.UIAppFonts), new Set([...FONT_FILES, 'Ionicons.ttf']));
  checkLaunchColor(info.UILaunchScreen.UIColorName);
  assertExists(path.join(ASSETS, `${info.UILaunchScreen.UIImageName}.imageset`));

  for (const [key, value] of Object.entries(info)) assert.ok(value !== '', `${key} is empty`);
  for (const scene of Object.values(info.UIApplicationSceneManifest.UISceneConfigurations).flat()) {
    const delegate = scene.UISceneDelegateClassName.split('.').pop();
    assertMentions(path.join(SOURCES, `${delegate}.swift`), `withModuleName: "${APP_NAME}"`);
  }
}

function checkAssetCatalog() {
  for (const file of filesUnder(ASSETS, /Contents\.json$/)) {
    const { images = [] } = JSON.parse(read(file)) as { images?: { filename: string }[] };
    for (const { filename } of images) assertExists(path.join(path.dirname(file), filename));
  }
}

export function checkIosProject(): string {
  checkTarget();
  checkInfoPlist();
  checkAssetCatalog();
  const privacy = parsePlist(read(SOURCES, 'PrivacyInfo.xcprivacy')) as Record<string, unknown>;
  assert.equal(privacy.NSPrivacyTracking, false);
  return 'sources, resources, fonts, frameworks, plists, version';
}
