import { Button } from '@wingline/design';

import { goalLabel } from '../sessions';
import { type Generation } from './useGeneration';

interface TopicButtonProps {
  generation: Generation;
  disabled: boolean;
}

/** One tap to conversation starters, and one tap back to answering. */
export function TopicButton({
  generation: { choices, choose, start },
  disabled,
}: TopicButtonProps) {
  const goal = choices.goal === 'newTopic' ? 'keepGoing' : 'newTopic';
  return (
    <Button
      look="soft"
      icon={goal === 'newTopic' ? 'shuffle' : 'arrow-undo-outline'}
      label={goal === 'newTopic' ? goalLabel(goal) : 'Stay on this topic'}
      disabled={disabled}
      onPress={() => {
        choose({ goal });
        start({ ...choices, goal });
      }}
    />
  );
}
