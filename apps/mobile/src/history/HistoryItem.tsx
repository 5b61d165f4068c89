import { layout, space, Text } from '@wingline/design';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { confirmDeleteSession, timeLabel } from './index';
import { useAppNavigation } from '../routes';
import { useServices } from '../state';
import type { Session } from '../storage';
import { CopyButton } from '../components/suggestions/CopyButton';
import { SessionRow } from './SessionRow';
import { SwipeToDelete } from './SwipeToDelete';

interface HistoryItemProps {
  session: Session;
  showsFavourites: boolean;
}

export const HistoryItem = memo(function HistoryItem({
  session,
  showsFavourites,
}: HistoryItemProps) {
  const services = useServices();
  const navigation = useAppNavigation();
  const askToDelete = () => confirmDeleteSession(services, session);
  const favourites = session.suggestions.filter(line => showsFavourites && line.favourite);

  return (
    <SwipeToDelete onDelete={askToDelete}>
      {swiping => (
        <>
          <SessionRow
            session={session}
            when={timeLabel(session.createdAt)}
            showsLine={!showsFavourites}
            onPress={() =>
              swiping || navigation.navigate('HistoryDetail', { sessionId: session.id })
            }
            onDelete={() => void askToDelete()}
          />
          {favourites.map(line => (
            <View key={line.id} style={styles.favourite}>
              <Text style={layout.fill}>{line.text}</Text>
              <CopyButton text={line.text} />
            </View>
          ))}
        </>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  favourite: { ...layout.row, gap: space.md, padding: space.md, paddingTop: 0 },
});
