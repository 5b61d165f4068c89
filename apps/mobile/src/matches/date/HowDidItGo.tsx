import { Button, Callout, layout } from '@wingline/design';
import { View } from 'react-native';

import { useQuickReply } from '../../forms';
import { useOnline, useServices } from '../../state';
import type { Match } from '../../storage';
import { settleDate } from '../filing';

export function HowDidItGo({ match }: { match: Match }) {
  const services = useServices();
  const quick = useQuickReply(match.id);
  const online = useOnline();

  const writing = (goal: 'afterDate' | 'letDown') => ({
    disabled: !online,
    style: layout.share,
    onPress: () => quick.toward(goal, 'We have just been on a date'),
  });

  return (
    <Callout icon="calendar-outline" title={`How did it go with ${match.name}?`}>
      <View style={layout.wrap}>
        <Button label="I'd go again" {...writing('afterDate')} />
        <Button look="secondary" label="Not for me" {...writing('letDown')} />
        <Button
          look="quiet"
          label="Skip"
          onPress={() => void settleDate(services, match.id)}
          style={layout.share}
        />
      </View>
    </Callout>
  );
}
