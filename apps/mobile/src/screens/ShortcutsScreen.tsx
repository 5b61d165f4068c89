import { Platform } from 'react-native';

import { Screen } from '../components/frame/Screen';
import { ANDROID_WAYS, IPHONE_WAYS } from '../settings';
import { NoticePoints } from '../settings/NoticePoints';

const WAYS = Platform.select({
  ios: IPHONE_WAYS,
  android: ANDROID_WAYS,
  default: [...IPHONE_WAYS, ...ANDROID_WAYS],
});

export function ShortcutsScreen() {
  return (
    <Screen title="Quick ways in">
      <NoticePoints title="Reply without looking for the app" points={WAYS} />
    </Screen>
  );
}
