import {
  Button,
  IconTile,
  layout,
  Panel,
  space,
  Text,
  Touchable,
  usePaints,
} from '@wingline/design';
import { StyleSheet, View } from 'react-native';

import { useNow, useServices } from '../../state';
import type { Match } from '../../storage';
import { messageForFriend, upcomingDate, whenLabel } from './plannedDate';

interface DatePlansProps {
  match: Match;
  onOpen: (page: 'date' | 'ideas' | 'questions') => void;
}

/** The date that is planned, or the ways to one. */
export function DatePlans({ match, onOpen }: DatePlansProps) {
  const { device, appLock, feedback } = useServices();
  const { edge } = usePaints();
  const now = useNow();
  const date = upcomingDate(match, now);
  const opening = (page: Parameters<typeof onOpen>[0]) =>
    ({ look: 'secondary', style: layout.share, onPress: () => onOpen(page) }) as const;

  if (!date) {
    return (
      <View style={layout.wrap}>
        <Button icon="calendar-outline" label="Plan a date" {...opening('date')} />
        <Button icon="cafe-outline" label="Date ideas" {...opening('ideas')} />
      </View>
    );
  }

  const when = whenLabel(date, now);
  const tellFriend = () =>
    void appLock
      .runErrand(() => device.shareText(messageForFriend(match, date)))
      .catch((error: unknown) => {
        feedback.report(error);
        feedback.warn("Couldn't open the share sheet.");
      });

  return (
    <Panel style={edge.accent}>
      <Touchable
        label={`Change the date: ${when}`}
        onPress={() => onOpen('date')}
        style={styles.when}
      >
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
        <Button label="Things to ask" {...opening('questions')} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  when: { ...layout.row, gap: space.md },
});
