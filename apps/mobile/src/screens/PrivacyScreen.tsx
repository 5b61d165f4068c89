import { Screen } from '../components/frame/Screen';
import { NoticePoints } from '../settings/NoticePoints';
import { privacyPoints } from '../settings';
import { useServices } from '../state';

export function PrivacyScreen() {
  const { providerName } = useServices();
  return (
    <Screen title="Privacy">
      <NoticePoints title="Where your chats go" points={privacyPoints(providerName)} />
    </Screen>
  );
}
