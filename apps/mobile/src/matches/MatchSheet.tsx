import { Row, RowGroup, Text } from '@wingline/design';
import { useState } from 'react';

import { Sheet } from '../components/frame/Sheet';
import { blankDraft, useOpenForm, useQuickReply } from '../forms';
import { useServices, useStored, useStoredList } from '../state';
import type { Match } from '../storage';
import { DateForm } from './date/DateForm';
import { DateHelp } from './date/DateHelp';
import { confirmDeleteMatch } from './deleteMatch';
import { changeMatch } from './filing';
import { MatchForm } from './MatchForm';
import { MatchChoices } from './MatchPicker';
import { namesAgree } from './recognise';

const TITLES = {
  menu: 'This match',
  details: 'Edit match',
  date: 'The date',
  ideas: 'Date ideas',
  questions: 'Things to ask',
  merge: 'Merge with…',
};
export type MatchPage = keyof typeof TITLES;

function MergeChoices({ match, onDone }: { match: Match; onDone: () => void }) {
  const { store, feedback } = useServices();
  const others = useStoredList(state => state.matches.filter(({ id }) => id !== match.id));

  async function merge(other: Match) {
    const twoDates =
      match.date && other.date
        ? ' The earlier date moves into the notes, which go with requests for them.'
        : '';
    const answer = await feedback.ask({
      title: `Is ${other.name} the same person?`,
      detail: `Both chats and all that you know will be kept under ${match.name}.${twoDates} This can't be undone.`,
      answers: ['Merge'],
    });
    if (answer && (await feedback.saved(store.mergeMatches(other.id, match.id), 'Merged')))
      onDone();
  }

  if (others.length === 0) return <Text color="muted">You have no other matches.</Text>;
  const isNamesake = (other: Match) => Number(namesAgree(other.name, match.name));
  const namesakesFirst = [...others].sort((a, b) => isNamesake(b) - isNamesake(a));
  return <MatchChoices matches={namesakesFirst} onChoose={other => void merge(other)} />;
}

interface MatchSheetProps {
  match: Match;
  opensAt: MatchPage;
  onClosed: () => void;
}

export function MatchSheet({ match, opensAt, onClosed }: MatchSheetProps) {
  const services = useServices();
  const quick = useQuickReply(match.id);
  const openForm = useOpenForm();
  const tone = useStored(state => state.settings.defaultTone);
  const [page, setPage] = useState(opensAt);

  const menu = (close: () => void) => {
    const closing = (act: () => unknown) => ({
      trailing: null,
      onPress() {
        close();
        act();
      },
    });
    const writeOpener = () =>
      openForm({ draft: { ...blankDraft('opener', tone), matchId: match.id } });
    return (
      <RowGroup>
        {!match.underage && [
          <Row key="type" icon="create-outline" label="Type a message" {...closing(quick.type)} />,
          <Row
            key="opener"
            icon="flash-outline"
            label="Write an opener"
            {...closing(writeOpener)}
          />,
          <Row
            key="ideas"
            icon="cafe-outline"
            label="Date ideas"
            onPress={() => setPage('ideas')}
          />,
        ]}
        <Row icon="person-outline" label="Edit match" onPress={() => setPage('details')} />
        <Row
          icon="git-merge-outline"
          label="Merge with another match"
          onPress={() => setPage('merge')}
        />
        <Row
          icon="archive-outline"
          label={match.archived ? 'Take out of the archive' : 'Archive'}
          {...closing(() => changeMatch(services, match.id, () => ({ archived: !match.archived })))}
        />
        <Row
          destructive
          icon="trash-outline"
          label="Delete match"
          {...closing(() => confirmDeleteMatch(services, match))}
        />
      </RowGroup>
    );
  };

  const pages = {
    menu,
    details: <MatchForm match={match} />,
    date: <DateForm match={match} />,
    ideas: <DateHelp match={match} help="ideas" />,
    questions: <DateHelp match={match} help="questions" />,
    merge: (close: () => void) => <MergeChoices match={match} onDone={close} />,
  };
  return (
    <Sheet title={TITLES[page]} onClosed={onClosed}>
      {pages[page]}
    </Sheet>
  );
}
