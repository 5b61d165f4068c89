import type { DateHelp as Help } from '@wingline/contracts';
import { Button, Panel, Text } from '@wingline/design';
import { useEffect, useEffectEvent } from 'react';

import { useCall, useCanAsk } from '../../calls';
import { FailureNotice } from '../../components/FailureNotice';
import { FooterNotes } from '../../components/form/FooterNotes';
import { useServices } from '../../state';
import type { Match } from '../../storage';
import { writeDateHelp } from './writeDateHelp';

/** The body of a sheet of date ideas or things to ask. */
export function DateHelp({ match, help }: { match: Match; help: Help }) {
  const services = useServices();
  const { call, start } = useCall<Help>((ask, send) =>
    writeDateHelp(services, match.id, ask, send)
  );
  const canAsk = useCanAsk(call) && !match.underage;
  const arriving = call.status === 'running' ? call.arrived.suggestions : [];
  const lines = [...new Set([...match.dateHelp[help], ...arriving])];

  const begin = useEffectEvent(() => lines.length === 0 && canAsk && start(help));
  useEffect(() => void begin(), []);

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
        label={lines[0] ? 'Three more' : 'Write three'}
        disabled={!canAsk}
        onPress={() => void start(help)}
      />
    </>
  );
}
