import { layout, space, Text } from '@wingline/design';
import { StyleSheet, View } from 'react-native';

import { CopyControl } from '../components/suggestions/CopyControl';
import { useAppNavigation } from '../routes';
import { timeLabel } from '../sessions';
import { useServices } from '../state';
import { wordingOf, type Session } from '../storage';
import { confirmDeleteSession, saveLineChange } from './sessionActions';
import { SessionRow } from './SessionRow';
import { SwipeToDelete } from './SwipeToDelete';

interface HistoryItemProps {
  session: Session;
  query: string;
  showsFavourites: boolean;
}

export function HistoryItem({ session, query, showsFavourites }: HistoryItemProps) {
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
            query={query}
            onPress={() =>
              swiping || navigation.navigate('HistoryDetail', { sessionId: session.id })
            }
            onDelete={() => void askToDelete()}
          />
          {favourites.map(line => (
            <View key={line.id} style={styles.favourite}>
              <Text style={layout.fill}>{wordingOf(session, line)}</Text>
              <CopyControl
                text={wordingOf(session, line)}
                onCopied={() => void saveLineChange(services, line, { copied: true })}
              />
            </View>
          ))}
        </>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  favourite: { ...layout.row, gap: space.md, padding: space.md, paddingTop: 0 },
});
