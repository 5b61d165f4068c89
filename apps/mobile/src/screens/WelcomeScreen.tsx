import { Button } from '@wingline/design';

import { Brand } from '../components/frame/Brand';
import { TitleBar } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { NoticePoints } from '../settings/NoticePoints';
import { AI_NOTICE, noticePoints, saveSettings } from '../settings';
import { useServices } from '../state';

export function WelcomeScreen() {
  const services = useServices();
  const accept = () => void saveSettings(services, { acceptedNotice: true });
  return (
    <Screen footer={<Button large label="Accept" onPress={accept} />}>
      <TitleBar>
        <Brand />
      </TitleBar>
      <NoticePoints title={AI_NOTICE} points={noticePoints(services.providerName)} />
    </Screen>
  );
}
