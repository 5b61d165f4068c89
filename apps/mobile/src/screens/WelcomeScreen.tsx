import { Button, Text } from '@wingline/design';

import { Brand } from '../components/frame/Brand';
import { HeadingLine } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { NoticePoints } from '../settings/NoticePoints';
import { WorkedExample } from '../settings/WorkedExample';
import { AI_NOTICE, noticePoints, saveSettings } from '../settings';
import { useServices } from '../state';

export function WelcomeScreen() {
  const services = useServices();
  const accept = () => void saveSettings(services, { acceptedNotice: true });
  return (
    <Screen footer={<Button large label="Accept" onPress={accept} />}>
      <HeadingLine>
        <Brand />
      </HeadingLine>
      <Text role="heading" variant="title">
        Show it a chat. Get replies that sound like you.
      </Text>
      <WorkedExample />
      <NoticePoints compact title={AI_NOTICE} points={noticePoints(services.providerName)} />
    </Screen>
  );
}
