import { Button, Icon, Panel, Row, RowGroup, Text } from '@wingline/design';
import { useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '../components/Avatar';
import { Sheet } from '../components/frame/Sheet';
import { useSheet } from '../components/frame/sheetContext';
import { capitalise, excerpt } from '../sessions';
import { useMatch, useStored } from '../state';
import type { Match } from '../storage';
import { MatchForm } from './MatchForm';
import { describeMatch, lastLineOf } from './standing';

const SHOWN_PER_TAP = 20;
// Enough to tell two people of one name apart.
const LAST_LINE_CHARS = 32;

interface MatchChoicesProps {
  matches: readonly Match[];
  chosenId?: string | null;
  onChoose: (match: Match) => void;
}

export function MatchChoices({ matches, chosenId, onChoose }: MatchChoicesProps) {
  const [shown, setShown] = useState(SHOWN_PER_TAP);
  return (
    <>
      <View role="radiogroup" aria-label="Matches">
        <RowGroup>
          {matches.slice(0, shown).map(match => (
            <Row
              key={match.id}
              role="radio"
              aria-checked={match.id === chosenId}
              label={match.name}
              detail={`${capitalise(describeMatch(match))}\n${excerpt(lastLineOf(match), LAST_LINE_CHARS)}`}
              leading={<Avatar name={match.name} />}
              trailing={match.id === chosenId && <Icon name="checkmark" color="accent" />}
              onPress={() => onChoose(match)}
            />
          ))}
        </RowGroup>
      </View>
      {matches.length > shown && (
        <Button look="link" label="Show more" onPress={() => setShown(shown + SHOWN_PER_TAP)} />
      )}
    </>
  );
}

interface MatchPickerProps {
  matchId: string | null;
  suggestedName?: string | null;
  onChange: (matchId: string | null) => void;
}

function Choices({ matchId, suggestedName, onChange }: MatchPickerProps) {
  const sheet = useSheet();
  const matches = useStored(state => state.matches);
  const [creating, setCreating] = useState(matches.length === 0);
  const choose = (id: string | null) => {
    onChange(id);
    sheet?.close();
  };

  if (creating) {
    return (
      <>
        <Text color="muted">Save them once, and their chat is remembered from then on.</Text>
        <MatchForm suggestedName={suggestedName} onSaved={onChange} />
      </>
    );
  }
  return (
    <>
      <MatchChoices matches={matches} chosenId={matchId} onChoose={({ id }) => choose(id)} />
      <Button look="soft" icon="add" label="New match" onPress={() => setCreating(true)} />
      {matchId && <Button look="quiet" label="No one in particular" onPress={() => choose(null)} />}
    </>
  );
}

/** A row that opens a sheet to pick or create a match. */
export function MatchPicker(props: MatchPickerProps) {
  const match = useMatch(props.matchId);
  const [open, setOpen] = useState(false);
  const look = match
    ? { label: `For ${match.name}`, value: 'Change', leading: <Avatar small name={match.name} /> }
    : ({ label: 'Who is this?', value: 'Optional', icon: 'person-outline' } as const);
  return (
    <Panel flush>
      <Row {...look} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Who is this?" onClosed={() => setOpen(false)}>
          <Choices {...props} />
        </Sheet>
      )}
    </Panel>
  );
}
