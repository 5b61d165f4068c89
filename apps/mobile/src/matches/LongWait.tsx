import { Button, Callout } from '@wingline/design';

import { useQuickReply } from '../forms';
import { useNow, useServices } from '../state';
import type { Match, Session } from '../storage';
import { changeMatch } from './filing';
import { longWaitOffer } from './followUp';
import { daysWaiting } from './standing';

export function LongWait({ match, sessions }: { match: Match; sessions: readonly Session[] }) {
  const services = useServices();
  const quick = useQuickReply(match.id);
  const now = useNow();
  const offer = longWaitOffer(match, sessions, now);
  if (!offer) return null;

  const look = {
    color: 'line',
    icon: 'hourglass-outline',
    title: `No answer for ${daysWaiting(match, now)} days`,
  } as const;
  return offer === 'letGo' ? (
    <Callout
      {...look}
      detail="You've done your part. It goes to the archive, and comes back if you add a new message."
    >
      <Button
        look="secondary"
        icon="archive-outline"
        label="Let it go"
        onPress={() => void changeMatch(services, match.id, () => ({ archived: true }))}
      />
    </Callout>
  ) : (
    <Callout {...look} detail="One light message is fine. After that, leave it with them.">
      <Button look="soft" label="Write a follow-up" onPress={() => quick.toward('revive')} />
    </Callout>
  );
}
