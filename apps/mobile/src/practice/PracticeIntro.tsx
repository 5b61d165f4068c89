import { LIMITS, type Scene } from '@wingline/contracts';
import { Callout, Text } from '@wingline/design';

import { SCENE_SETUPS } from './scenes';

const COST = `Up to ${LIMITS.practiceTurns + 1} of your ${LIMITS.generationsPerHour} generations an hour: one for each of ${LIMITS.practiceTurns} turns, and one for the feedback. Stuck takes one more each time. You can stop and come back.`;

export function PracticeIntro({ scene }: { scene: Scene }) {
  const { title, situation, aim, partner } = SCENE_SETUPS[scene];
  return (
    <>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="reading">{situation}</Text>
      <Callout
        icon="flag-outline"
        title={aim}
        detail="You get a hint after each turn, and feedback at the end."
      />
      <Callout
        color="line"
        icon="sparkles-outline"
        title={`${partner} is an AI`}
        detail="It plays an adult, and warms or cools with what you write. Nothing here touches your real matches."
      />
      <Callout color="line" icon="hourglass-outline" title="What it uses" detail={COST} />
    </>
  );
}
