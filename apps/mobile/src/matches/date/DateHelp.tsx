import type { DateHelp as Help } from '@wingline/contracts';
import { Button, Panel, Text } from '@wingline/design';
import { useEffect, useEffectEvent } from 'react';

import { useCall, useCanAsk } from '../../calls';
import { FailureNotice } from '../../components/FailureNotice';
import { FooterNotes } from '../../components/form/FooterNotes';
import { memoryOf, toSentChat } from '../../sessions';
import { useServices, useStored } from '../../state';
import type { Match } from '../../storage';
import { changeMatch } from '../filing';

/** The body of a sheet of date ideas or things to ask. They are kept, to be read again offline. */
export function DateHelp({ match, help }: { match: Match; help: Help }) {
  const services = useServices();
  const { aboutMe, defaultTone: tone } = useStored(state => state.settings);
  const kept = match.dateHelp[help];
  const { call, start } = useCall(async (avoid: string[], send) => {
    const known = { ...memoryOf(match), messages: toSentChat(match.chat), aboutMe };
    const { suggestions } = await send({ ...known, kind: 'date', dateHelp: help, tone, avoid });
    await changeMatch(services, match.id, ({ dateHelp }) => ({
      dateHelp: { ...dateHelp, [help]: suggestions },
    }));
  });
  const canAsk = useCanAsk(call);
  const begin = useEffectEvent(() => kept.length === 0 && canAsk && start([]));
  useEffect(() => void begin(), []);

  const lines = call.status === 'running' ? call.arrived.suggestions : kept;
  return (
    <>
      {lines.map(line => (
        <Panel key={line} role="article">
          <Text selectable>{line}</Text>
        </Panel>
      ))}
      <FailureNotice call={call} onRetry={start} />
      <FooterNotes problem={call.status === 'running' ? 'Writing…' : null} />
      <Button
        look="secondary"
        icon="refresh"
        label="Three more"
        disabled={!canAsk}
        onPress={() => void start(kept)}
      />
    </>
  );
}
