import assert from 'node:assert/strict';

import { LIMITS } from '../../packages/contracts/src/limits';
import { captures, MOBILE, read } from './workspace';

/** The native projects repeat a few facts that they cannot import. */
export function checkSharing(): string {
  const manifest = read(MOBILE, 'android/app/src/main/AndroidManifest.xml');
  const [chatTypes = ''] = captures(
    read(MOBILE, 'src/native/phone/readShare.ts'),
    /CHAT_TYPES = \[([^\]]+)\]/g
  );
  assert.deepEqual(
    new Set(captures(manifest, /android:mimeType="([^"]+)"/g)),
    new Set(['image/*', ...captures(chatTypes, /'([^']+)'/g)])
  );
  assert.ok(!manifest.includes('BROWSABLE'), 'A web page must not be able to start the activity');

  const intent = read(MOBILE, 'ios/Wingline/ReplyToScreenshotIntent.swift');
  assert.deepEqual(captures(intent, /mostImages = (\d+)/g), [String(LIMITS.screenshots + 1)]);
  return "the share sheet's types and the shortcut's image count match the app's";
}
