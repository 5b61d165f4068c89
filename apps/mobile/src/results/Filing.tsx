import { Banner, Button, Callout, layout, Row, RowGroup, Text } from '@wingline/design';
import { View } from 'react-native';

import { useTapShield } from '../components/frame/useTapShield';
import { chosenAs, describeMatch, type Recognition } from '../matches';
import { MatchPicker } from '../matches/MatchPicker';
import { excerpt } from '../sessions';
import { useMatch, useStoredList } from '../state';
import type { Match, Session } from '../storage';
import type { ResultsView } from './resultsView';
import { useResults, useResultsState } from './useResults';

const REMINDER_CHARS = 60;

/** Whether anything is remembered of a match that did not come from this session. */
function hasMemory({ chat, facts, profile, notes }: Match, { id }: Session): boolean {
  const parts = [
    ...chat,
    ...facts.filter(({ removed }) => !removed),
    ...(profile ? [profile] : []),
  ];
  return notes !== '' || parts.some(({ sources }) => !sources.includes(id));
}

function WhichMatch({ name, differs, matchIds }: Extract<Recognition, { is: 'unsure' }>) {
  const { fileUnder } = useResults();
  const candidates = useStoredList(state =>
    state.matches.filter(({ id }) => matchIds.includes(id))
  );
  return (
    <Callout
      icon="help-circle-outline"
      title={differs || !name ? 'Who is this chat with?' : `Is this the same ${name}?`}
      detail={differs ? 'It looks like someone else, so nothing has been added yet.' : null}
    >
      <RowGroup>
        {candidates.map(match => (
          <Row
            key={match.id}
            label={`${match.name} · ${describeMatch(match)}`}
            detail={excerpt(match.chat.at(-1)?.text ?? match.notes, REMINDER_CHARS)}
            onPress={() => void fileUnder(chosenAs(match.id))}
          />
        ))}
        <Row
          label={name ? `${name}, someone new` : 'Someone else'}
          onPress={() => void fileUnder(name ? { is: 'new', name } : chosenAs(null))}
        />
      </RowGroup>
    </Callout>
  );
}

function WhereItWent({ session }: { session: Session }) {
  const { fileUnder } = useResults();
  const recognition = useResultsState(state => state.recognition);
  const match = useMatch(session.matchId);
  const choose = (matchId: string | null) => void fileUnder(chosenAs(matchId));

  if (!match && recognition?.is === 'unsure') return <WhichMatch {...recognition} />;
  if (!match)
    return <MatchPicker matchId={null} suggestedName={session.theirName} onChange={choose} />;
  if (session.messages.length === 0 && !session.profileText && !session.theirName) return null;
  return (
    <View style={layout.row}>
      <Text variant="detail" color="muted" style={layout.fill}>
        {recognition?.is === 'new'
          ? `Saved ${match.name} as a new match`
          : `Added to your chat with ${match.name}`}
      </Text>
      <Button look="link" label="Undo" onPress={() => choose(null)} />
    </View>
  );
}

interface FilingProps {
  view: ResultsView;
  canAsk: boolean;
  onRedo: () => void;
}

/** Says who the chat was filed under, or asks, and offers cards written with the right memory. */
export function Filing({ view: { session, number = 0 }, canAsk, onRedo }: FilingProps) {
  const memoryUsed = useResultsState(state => state.memoryUsed[number]);
  const match = useMatch(session.matchId);
  const shield = useTapShield(session.matchId);

  const isOutdated = memoryUsed !== undefined && memoryUsed !== session.matchId;
  const other = useMatch(isOutdated ? memoryUsed : null);
  const redo =
    isOutdated &&
    (match && hasMemory(match, session)
      ? `Redo with what I remember of ${match.name}`
      : memoryUsed && 'Redo for this chat alone');

  return (
    <View style={layout.tight}>
      <WhereItWent session={session} />
      {other && (
        <Banner look="warning" title={`These were written with what I remember of ${other.name}`} />
      )}
      {!!redo && (
        <Button
          look="soft"
          icon="sparkles-outline"
          label={redo}
          disabled={!canAsk}
          onPress={onRedo}
        />
      )}
      {shield}
    </View>
  );
}
