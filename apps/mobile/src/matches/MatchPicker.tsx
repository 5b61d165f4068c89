import { Button, Icon, Panel, Row, RowGroup, Text } from '@wingline/design';
import { useState } from 'react';
import { View } from 'react-native';

import { useMatch } from './index';
import { useStored } from '../state';
import type { Match, SessionInput } from '../storage';
import { Sheet } from '../components/frame/Sheet';
import { useSheet } from '../components/frame/sheetContext';
import { Avatar } from '../components/Avatar';
import { MatchForm } from './MatchForm';

interface MatchPickerProps {
  input: SessionInput;
  /** A match that `isNew` was offered the input's context as its notes. */
  onChange: (match: Match | null, isNew?: boolean) => void;
}

function Choices({ input: { matchId, context }, onChange }: MatchPickerProps) {
  const sheet = useSheet();
  const matches = useStored(state => state.matches);
  const [creating, setCreating] = useState(matches.length === 0);
  const choose = (match: Match | null) => {
    onChange(match);
    sheet?.close();
  };

  if (creating) {
    return (
      <>
        <Text color="muted">Save them once, and their notes and chat are ready next time.</Text>
        <MatchForm
          suggestedNotes={matchId ? '' : (context ?? '')}
          onSaved={match => onChange(match, true)}
        />
      </>
    );
  }
  return (
    <>
      <View role="radiogroup" aria-label="Matches">
        <RowGroup>
          {matches.map(match => (
            <Row
              key={match.id}
              role="radio"
              aria-checked={match.id === matchId}
              label={match.name}
              detail={match.app}
              leading={<Avatar name={match.name} />}
              trailing={match.id === matchId && <Icon name="checkmark" color="accent" />}
              onPress={() => choose(match)}
            />
          ))}
        </RowGroup>
      </View>
      <Button look="soft" icon="add" label="New match" onPress={() => setCreating(true)} />
      {matchId && <Button look="quiet" label="No one in particular" onPress={() => choose(null)} />}
    </>
  );
}

/** A row that opens a sheet to pick or create a match. */
export function MatchPicker(props: MatchPickerProps) {
  const match = useMatch(props.input.matchId);
  const [open, setOpen] = useState(false);
  return (
    <Panel flush>
      <Row
        icon="person-outline"
        label="Who is this?"
        value={match?.name ?? 'Optional'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Who is this?" onClosed={() => setOpen(false)}>
          <Choices {...props} />
        </Sheet>
      )}
    </Panel>
  );
}
