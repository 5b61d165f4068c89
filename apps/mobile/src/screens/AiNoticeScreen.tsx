import { Screen } from '../components/frame/Screen';
import { NoticePoints } from '../settings/NoticePoints';
import { AI_NOTICE, noticePoints } from '../settings';
import { useServices } from '../state';

export function AiNoticeScreen() {
  return (
    <Screen title="AI notice">
      <NoticePoints title={AI_NOTICE} points={noticePoints(useServices().providerName)} />
    </Screen>
  );
}
