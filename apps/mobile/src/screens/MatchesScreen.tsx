import { Button, EmptyState, Row, RowGroup } from '@wingline/design';
import { useState } from 'react';

import { Screen } from '../components/frame/Screen';
import { Sheet } from '../components/frame/Sheet';
import { Avatar } from '../components/Avatar';
import { MatchForm } from '../matches/MatchForm';
import type { ScreenProps } from '../routes';
import { useStored } from '../state';

export function MatchesScreen({ navigation }: ScreenProps<'Matches'>) {
  const matches = useStored(state => state.matches);
  const [adding, setAdding] = useState(false);

  return (
    <Screen
      title="Matches"
      footer={<Button large icon="add" label="New match" onPress={() => setAdding(true)} />}
    >
      {matches.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title="No matches yet"
          detail="Add someone you're talking to, and their notes and chat stay in one place."
        />
      ) : (
        <RowGroup>
          {matches.map(match => (
            <Row
              key={match.id}
              label={match.name}
              detail={match.app}
              leading={<Avatar name={match.name} />}
              onPress={() => navigation.navigate('Match', { matchId: match.id })}
            />
          ))}
        </RowGroup>
      )}
      {adding && (
        <Sheet title="New match" onClosed={() => setAdding(false)}>
          <MatchForm />
        </Sheet>
      )}
    </Screen>
  );
}
