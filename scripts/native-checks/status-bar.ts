import assert from 'node:assert/strict';
import path from 'node:path';

import { parse as parsePlist } from 'plist';

import { filesUnder, MOBILE, read } from './workspace';

/** On iOS either the navigator or React Native's `StatusBar` may style the bar, never both. */
export function checkStatusBar(): string {
  const info = parsePlist(read(MOBILE, 'ios/Wingline/Info.plist')) as Record<string, unknown>;
  assert.equal(info.UIViewControllerBasedStatusBarAppearance, true);

  const sources = filesUnder(path.join(MOBILE, 'src'), /\.tsx?$/);
  for (const file of sources) {
    assert.ok(
      !/<StatusBar\b|\bStatusBar\./.test(read(file)),
      `${path.basename(file)} uses StatusBar`
    );
  }
  assert.ok(
    sources.some(file => read(file).includes('statusBarStyle')),
    "The navigator's screen options lack statusBarStyle"
  );
  return 'styled by the navigator alone';
}
