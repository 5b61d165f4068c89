import { useFocusEffect } from '@react-navigation/native';
import { Button, IconButton, Section, Text } from '@wingline/design';
import { useCallback, useState } from 'react';

import { ChatBubbles } from '../components/chat/ChatBubbles';
import { Screen } from '../components/frame/Screen';
import { QuickButtons } from '../components/QuickButtons';
import { useQuickReply } from '../forms';
import { SessionGroup } from '../history/SessionGroup';
import { awaitsDateNews, describeMatch } from '../matches';
import { AgeMark } from '../matches/AgeMark';
import { DatePlans } from '../matches/date/DatePlans';
import { HowDidItGo } from '../matches/date/HowDidItGo';
import { Facts } from '../matches/Facts';
import { LongWait } from '../matches/LongWait';
import { MatchSheet, type MatchPage } from '../matches/MatchSheet';
import { SentCheck } from '../matches/SentCheck';
import type { ScreenProps } from '../routes';
import { capitalise, sessionsWith } from '../sessions';
import { useMatch, useNow, useStoredList } from '../state';

const SESSIONS_AT_FIRST = 3;
const SESSIONS_PER_TAP = 20;

export function MatchScreen({ route, navigation }: ScreenProps<'Match'>) {
  const { matchId } = route.params;
  const match = useMatch(matchId);
  const sessions = useStoredList(state => sessionsWith(state.sessions, matchId));
  const quick = useQuickReply(matchId);
  const now = useNow();
  const [page, setPage] = useState<MatchPage | null>(null);
  const [shown, setShown] = useState(SESSIONS_AT_FIRST);

  // A form beneath this screen may still hold a deleted match's text, so it closes too.
  const isGone = !match;
  useFocusEffect(useCallback(() => void (isGone && navigation.popToTop()), [isGone, navigation]));
  if (!match) return null;

  const { chat, underage } = match;
  return (
    <Screen
      title={match.name}
      person={{ detail: match.archived ? 'Archived' : capitalise(describeMatch(match)) }}
      actions={
        <IconButton
          label="More options"
          icon="ellipsis-horizontal"
          onPress={() => setPage('menu')}
        />
      }
      footer={!underage && <QuickButtons onScreenshot={quick.screenshot} onPaste={quick.paste} />}
    >
      <SentCheck matchId={matchId} />
      {awaitsDateNews(match, now) && <HowDidItGo match={match} />}
      <LongWait match={match} sessions={sessions} />
      {underage ? <AgeMark match={match} /> : <DatePlans match={match} onOpen={setPage} />}
      <Facts match={match} onEditDetails={() => setPage('details')} />
      <Section
        title="The chat so far"
        action={
          <Button
            look="link"
            label="Edit the chat"
            title="Edit"
            onPress={() => navigation.navigate('EditChat', { matchId })}
          />
        }
      >
        {chat.length > 0 ? (
          <ChatBubbles messages={chat} shownAtFirst={6} />
        ) : (
          <Text color="muted">Nothing yet.{!underage && ' Add a screenshot, or paste it.'}</Text>
        )}
      </Section>
      {sessions.length > 0 && (
        <Section title="In History">
          <SessionGroup sessions={sessions.slice(0, shown)} />
          {sessions.length > shown && (
            <Button
              look="link"
              label="Show older"
              onPress={() => setShown(shown + SESSIONS_PER_TAP)}
            />
          )}
        </Section>
      )}
      {page && <MatchSheet match={match} opensAt={page} onClosed={() => setPage(null)} />}
    </Screen>
  );
}
