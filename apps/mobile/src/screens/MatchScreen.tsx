import { Button, IconButton, layout, Section, Text } from '@wingline/design';
import { useState } from 'react';
import { View } from 'react-native';

import { ChatBubbles } from '../components/chat/ChatBubbles';
import { Leave } from '../components/frame/Leave';
import { Screen } from '../components/frame/Screen';
import { QuickButtons } from '../components/QuickButtons';
import { useQuickReply } from '../forms';
import { SessionGroup } from '../history/SessionGroup';
import { awaitsDateNews, daysUntil, describeMatch } from '../matches';
import { AgeMark } from '../matches/AgeMark';
import { DateCard, HowDidItGo } from '../matches/date/DateCards';
import { Facts } from '../matches/Facts';
import { LongWait } from '../matches/LongWait';
import { MatchSheet, type MatchPage } from '../matches/MatchSheet';
import { SentCheck } from '../matches/SentCheck';
import type { ScreenProps } from '../routes';
import { sessionsWith } from '../sessions';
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
  if (!match) return <Leave />;

  const { date, chat, underage } = match;
  const plans =
    date && daysUntil(date, now) >= 0 ? (
      <DateCard
        match={match}
        date={date}
        onEdit={() => setPage('date')}
        onQuestions={() => setPage('questions')}
      />
    ) : (
      <View style={layout.wrap}>
        <Button
          look="secondary"
          icon="calendar-outline"
          label="Plan a date"
          onPress={() => setPage('date')}
          style={layout.share}
        />
        <Button
          look="secondary"
          icon="cafe-outline"
          label="Date ideas"
          onPress={() => setPage('ideas')}
          style={layout.share}
        />
      </View>
    );

  return (
    <Screen
      title={match.name}
      person={{ detail: match.archived ? 'Archived' : describeMatch(match) }}
      actions={
        <IconButton
          label="More options"
          icon="ellipsis-horizontal"
          onPress={() => setPage('menu')}
        />
      }
      footer={!underage && <QuickButtons onScreenshot={quick.screenshot} onPaste={quick.paste} />}
    >
      {!underage && <SentCheck matchId={matchId} />}
      {awaitsDateNews(match, now) && <HowDidItGo match={match} />}
      <LongWait match={match} sessions={sessions} />
      {underage ? <AgeMark match={match} /> : plans}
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
          <Text color="muted">Nothing yet.</Text>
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
