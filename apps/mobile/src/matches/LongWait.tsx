import { Button, Callout } from '@wingline/design';

import { useQuickReply } from '../forms';
import { useNow, useServices } from '../state';
import type { Match, Session } from '../storage';
import { changeMatch } from './filing';
import { daysWaiting, hasFollowedUp, LONG_WAIT_DAYS } from './standing';

/** Offers one light follow-up, and after that, letting go. */
export function LongWait({ match, sessions }: { match: Match; sessions: readonly Session[] }) {
  const services = useServices();
  const quick = useQuickReply(match.id);
  const days = daysWaiting(match, useNow());
  if (days < LONG_WAIT_DAYS) return null;

  const look = {
    color: 'line',
    icon: 'hourglass-outline',
    title: `No answer for ${days} days`,
  } as const;
  return hasFollowedUp(match, sessions) ? (
    <Callout
      {...look}
      detail="You've done your part. If they write, the chat comes back by itself."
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
