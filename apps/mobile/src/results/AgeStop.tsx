import { Button, Text } from '@wingline/design';

import { describeMatch, namesAgree } from '../matches';
import { useAppNavigation } from '../routes';
import { useMatch, useStoredList } from '../state';
import type { Match } from '../storage';
import type { ResultsState } from './resultsState';
import { useResults } from './useResults';

/** A mark that was made on a name alone may belong to a match that the user already has. */
function Namesakes({ marked }: { marked: Match }) {
  const { services, dispatch } = useResults();
  const namesakes = useStoredList(({ matches }) =>
    matches.filter(({ name, underage }) => !underage && namesAgree(name, marked.name))
  );

  async function moveMarkTo(matchId: string) {
    if (await services.feedback.saved(services.store.mergeMatches(marked.id, matchId))) {
      dispatch({ type: 'stoppedForAge', ageStop: { matchId, mayBeAnother: false } });
    }
  }

  if (namesakes.length === 0) return null;
  return (
    <>
      <Text variant="strong" centered>{`Is this a ${marked.name} you already have?`}</Text>
      {namesakes.map(match => (
        <Button
          key={match.id}
          look="soft"
          label={`It's ${match.name} · ${describeMatch(match)}`}
          onPress={() => void moveMarkTo(match.id)}
        />
      ))}
    </>
  );
}

/** What the user can do when an age mark has stopped a request. */
export function AgeStop({ matchId, mayBeAnother }: NonNullable<ResultsState['ageStop']>) {
  const navigation = useAppNavigation();
  const { services, state, start, dispatch } = useResults();
  const marked = useMatch(matchId);

  function retry() {
    const { call } = state.getState();
    if (call.status === 'failed') void start(call.ask);
  }

  async function ruleOut(name: string) {
    const isAnother = await services.feedback.ask({
      title: `A different ${name}?`,
      detail: `Go on only if this is not the ${name} whose chat gave an age under 18.`,
      answers: ["It's someone else, and we are both adults"],
    });
    if (!isAnother) return;
    dispatch({ type: 'ruledOut', matchId });
    retry();
  }

  if (!marked?.underage) return <Button label="Retry" icon="refresh" onPress={retry} />;
  const isJustMade = !mayBeAnother && marked.madeByApp && marked.filed.length === 0;
  return (
    <>
      {isJustMade && <Namesakes marked={marked} />}
      <Button
        look="secondary"
        label={`Open ${marked.name}`}
        onPress={() => navigation.navigate('Match', { matchId })}
      />
      {mayBeAnother && (
        <Button
          look="secondary"
          label={`This is a different ${marked.name}`}
          onPress={() => void ruleOut(marked.name)}
        />
      )}
    </>
  );
}
