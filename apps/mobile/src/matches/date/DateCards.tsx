import {
  Button,
  Callout,
  IconTile,
  layout,
  Panel,
  space,
  Text,
  Touchable,
  usePaints,
} from '@wingline/design';
import { StyleSheet, View } from 'react-native';

import { useQuickReply } from '../../forms';
import { useNow, useServices } from '../../state';
import type { Match, PlannedDate } from '../../storage';
import { changeMatch } from '../filing';
import { messageForFriend, whenLabel } from './plannedDate';

interface DateCardProps {
  match: Match;
  date: PlannedDate;
  onEdit: () => void;
  onQuestions: () => void;
}

export function DateCard({ match, date, onEdit, onQuestions }: DateCardProps) {
  const { device, appLock, feedback } = useServices();
  const when = whenLabel(date, useNow());

  const tellFriend = () =>
    void appLock
      .runErrand(() => device.shareText(messageForFriend(match, date)))
      .catch((error: unknown) => {
        feedback.report(error);
        feedback.warn("Couldn't open the share sheet.");
      });

  return (
    <Panel style={usePaints().edge.accent}>
      <Touchable label={`Change the date: ${when}`} onPress={onEdit} style={styles.when}>
        <IconTile name="calendar-outline" />
        <View style={layout.fill}>
          <Text variant="strong">{when}</Text>
          <Text color="muted">{date.place || 'Add a place'}</Text>
        </View>
      </Touchable>
      <View style={layout.wrap}>
        <Button
          look="soft"
          icon="shield-checkmark-outline"
          label="Tell a friend"
          onPress={tellFriend}
          style={layout.share}
        />
        <Button look="secondary" label="Things to ask" onPress={onQuestions} style={layout.share} />
      </View>
    </Panel>
  );
}

export function HowDidItGo({ match }: { match: Match }) {
  const services = useServices();
  const quick = useQuickReply(match.id);

  function answer(goal?: 'afterDate' | 'letDown') {
    void changeMatch(services, match.id, ({ date }) => ({
      date: date && { ...date, followedUp: true },
    }));
    if (goal) quick.toward(goal, 'We have just been on a date');
  }

  return (
    <Callout icon="calendar-outline" title={`How did it go with ${match.name}?`}>
      <View style={layout.wrap}>
        <Button label="I'd go again" onPress={() => answer('afterDate')} style={layout.share} />
        <Button
          look="secondary"
          label="Not for me"
          onPress={() => answer('letDown')}
          style={layout.share}
        />
        <Button look="quiet" label="Skip" onPress={() => answer()} />
      </View>
    </Callout>
  );
}

const styles = StyleSheet.create({
  when: { ...layout.row, gap: space.md },
});
