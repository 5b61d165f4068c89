import { LIMITS } from '@wingline/contracts';
import { Button, RoundButton } from '@wingline/design';

import { MessageBox } from '../components/form/MessageBox';
import type { useKeptText } from '../forms';
import { useServices } from '../state';
import type { Practice } from '../storage';
import { canSay, changePractice, turnsLeft, type PracticeAsk } from './practise';

interface PracticeFooterProps {
  practice: Practice;
  box: ReturnType<typeof useKeptText>;
  canAsk: boolean;
  onAsk: (ask: PracticeAsk) => Promise<boolean>;
}

export function PracticeFooter({ practice, box, canAsk, onAsk }: PracticeFooterProps) {
  const services = useServices();
  const asking = (step: PracticeAsk['step']) => ({
    disabled: !canAsk,
    onPress: () => void onAsk({ step }),
  });

  if (practice.feedback) {
    const clear = () => void changePractice(services, practice.scene, () => null);
    return <Button large label="Try it again" onPress={clear} />;
  }
  if (turnsLeft(practice) <= 0)
    return <Button large label="Get my feedback" {...asking('feedback')} />;

  return (
    <MessageBox
      label="Your reply"
      placeholder="Your reply"
      max={LIMITS.messageChars}
      value={box.text}
      onChangeText={box.type}
    >
      {!box.text.trim() && <Button look="link" label="Stuck" {...asking('ideas')} />}
      <RoundButton
        label="Send"
        icon="arrow-up"
        disabled={!canAsk || !canSay(box.text)}
        onPress={() => void box.submit(text => onAsk({ step: 'turn', text }))}
      />
    </MessageBox>
  );
}
