import { Button, Callout } from '@wingline/design';

import { useServices } from '../state';
import type { Match } from '../storage';
import { changeMatch } from './filing';

export function AgeMark({ match }: { match: Match }) {
  const services = useServices();

  async function lift() {
    const answer = await services.feedback.ask({
      title: 'Was the age misread?',
      detail: `Go on only if you know that you and ${match.name} are both 18 or older.`,
      answers: ['It was misread, and we are both adults'],
    });
    if (answer) await changeMatch(services, match.id, () => ({ underage: false }));
  }

  return (
    <Callout
      color="danger"
      icon="hand-left-outline"
      title="Someone in this chat seems to be under&nbsp;18"
      detail={`Wingline won't write to ${match.name}. If it's true, stop talking and report the profile.`}
    >
      <Button look="secondary" label="That was misread" onPress={() => void lift()} />
    </Callout>
  );
}
