import { Button, Callout, layout, Text } from '@wingline/design';
import { View } from 'react-native';

import { describeMatch, matchFor, matchIdsIn, settleSentLines, type Recognition } from '../matches';
import { MatchPicker } from '../matches/MatchPicker';
import { useMatch, useServices, useStoredList } from '../state';
import type { Match, Session } from '../storage';
import { useResults, useResultsState } from './useResults';

/** Whether anything is remembered of a match that did not come from this session. */
function hasMemory({ chat, facts, profile, notes }: Match, { id }: Session): boolean {
  const parts = [...chat, ...facts, ...(profile ? [profile] : [])];
  return notes !== '' || parts.some(({ sources }) => !sources.includes(id));
}

interface FilingProps {
  session: Session;
  canAsk: boolean;
  onRedo: () => void;
}

/** Says who the chat was filed under, or asks. */
export function Filing({ session, canAsk, onRedo }: FilingProps) {
  const services = useServices();
  const { change, dispatch } = useResults();
  const recognition = useResultsState(state => state.recognition);
  const rememberedId = useResultsState(state => state.rememberedId);
  const match = useMatch(session.matchId);
  const ids = recognition ? matchIdsIn(recognition) : [];
  const candidates = useStoredList(state => state.matches.filter(({ id }) => ids.includes(id)));

  async function file(under: Recognition) {
    dispatch({ type: 'recognised', recognition: under });
    const matchId = await matchFor(services, under);
    await change(latest => ({ ...latest, matchId }));
    await settleSentLines(services, { ...session, matchId });
  }

  const usedWrongMemory = rememberedId !== null && rememberedId !== session.matchId;
  const missedMemory = match && rememberedId !== match.id && hasMemory(match, session);
  const redo = (usedWrongMemory || missedMemory) && (
    <Button
      look="soft"
      icon="sparkles-outline"
      label={
        missedMemory ? `Redo with what I remember of ${match.name}` : 'Redo for this chat alone'
      }
      disabled={!canAsk}
      onPress={onRedo}
    />
  );

  if (match) {
    if (session.messages.length === 0 && !session.profileText) return null;
    return (
      <>
        <View style={layout.row}>
          <Text variant="detail" color="muted" style={layout.fill}>
            {recognition?.is === 'new'
              ? `Saved ${match.name} as a new match`
              : `Added to your chat with ${match.name}`}
          </Text>
          <Button look="link" label="Undo" onPress={() => void file({ is: 'unknown' })} />
        </View>
        {redo}
      </>
    );
  }

  if (recognition?.is !== 'unsure') {
    return (
      <>
        <MatchPicker
          matchId={null}
          suggestedName={session.theirName}
          onChange={matchId => matchId && void file({ is: 'chosen', matchId })}
        />
        {redo}
      </>
    );
  }
  const { name, differs } = recognition;
  return (
    <Callout
      icon="help-circle-outline"
      title={differs || !name ? 'Who is this chat with?' : `Is this the same ${name}?`}
      detail={differs ? 'It looks like someone else, so nothing has been added yet.' : null}
    >
      {candidates.map(candidate => (
        <Button
          key={candidate.id}
          look="soft"
          label={`${candidate.name} · ${describeMatch(candidate)}`}
          onPress={() => void file({ is: 'chosen', matchId: candidate.id })}
        />
      ))}
      <Button
        look="secondary"
        label={name ? `${name}, someone new` : 'Someone else'}
        onPress={() => void file(name ? { is: 'new', name } : { is: 'unknown' })}
      />
    </Callout>
  );
}
