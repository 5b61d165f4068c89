import { PROFILE_APPS, type ProfileApp } from '@wingline/contracts';
import { Callout, ChipGroup, EmptyState, Row, RowGroup } from '@wingline/design';
import { useState } from 'react';

import { useCall, useCanAsk } from '../calls';
import { FailureNotice } from '../components/FailureNotice';
import { FooterNotes } from '../components/form/FooterNotes';
import { Screen } from '../components/frame/Screen';
import { Sheet } from '../components/frame/Sheet';
import { appLabel, reviewProblem, type Entry } from '../profile/entries';
import { EntryCard } from '../profile/EntryCard';
import { EntryForm } from '../profile/EntryForm';
import { ProfileSource } from '../profile/ProfileSource';
import { ReviewFromScreenshots } from '../profile/ReviewFromScreenshots';
import { reviewProfile, type ReviewAsk } from '../profile/reviewing';
import { ReviewNotes } from '../profile/ReviewNotes';
import { capitalise } from '../sessions';
import { useServices, useStored } from '../state';
import { blankProfile } from '../storage';

const SOURCE_TITLES = { paste: 'Paste my profile', answers: 'Start from five questions' };

export function MyProfileScreen() {
  const services = useServices();
  const profiles = useStored(state => state.profiles);
  const [app, setApp] = useState<ProfileApp>(
    PROFILE_APPS.find(name => profiles[name]?.entries[0]) ?? 'hinge'
  );
  const [source, setSource] = useState<keyof typeof SOURCE_TITLES | null>(null);
  const [editing, setEditing] = useState<Entry | null>(null);
  const { call, start } = useCall<ReviewAsk>((ask, send) => {
    // A retry belongs to the app that it was first asked for.
    setApp(ask.app);
    return reviewProfile(services, ask, send);
  });
  const canAsk = useCanAsk(call);
  const profile = profiles[app] ?? blankProfile(app);
  const running = call.status === 'running';
  const first = running ? call.arrived.suggestions[0] : profile.review?.first;
  const problem = reviewProblem(profile.entries);

  const footer = (
    <>
      <FooterNotes />
      <ReviewFromScreenshots
        disabled={!canAsk}
        onPicked={screenshots => start({ app, from: 'screenshots', screenshots })}
      />
    </>
  );

  return (
    <Screen chat title="My profile" footer={footer} scrolls={{ to: 'top', when: running }}>
      <ChipGroup
        scrolls
        label="App"
        options={PROFILE_APPS}
        titleOf={capitalise}
        value={app}
        disabled={running}
        onChange={setApp}
      />
      {!source && <FailureNotice call={call} onRetry={start} />}
      {!!first && <Callout title="Change this first" detail={first} />}
      {!first && running && (
        <Callout color="line" icon="sparkles-outline" title="Reading your profile…" />
      )}
      {!first && !running && profile.entries.length === 0 && (
        <EmptyState
          icon="person-circle-outline"
          title="Get a second opinion"
          detail="Add your profile to hear what to change first and what to keep, with rewrites from your own facts."
        />
      )}
      {profile.entries.map(entry => (
        <EntryCard
          key={entry.id}
          profile={profile}
          entry={entry}
          onEdit={() => setEditing(entry)}
        />
      ))}
      <ReviewNotes profile={profile} />
      <RowGroup>
        {profile.entries.some(entry => entry.text) && (
          <Row
            icon="sparkles-outline"
            label="Review what's here"
            detail={problem ?? undefined}
            trailing={null}
            disabled={!canAsk || !!problem}
            onPress={() => void start({ app, from: 'entries' })}
          />
        )}
        <Row
          icon="add"
          label="Add a bio or an answer"
          onPress={() => setEditing({ id: services.newId(), prompt: '', text: '', advice: null })}
        />
        <Row
          icon="clipboard-outline"
          label={SOURCE_TITLES.paste}
          onPress={() => setSource('paste')}
        />
        <Row
          icon="help-circle-outline"
          label={SOURCE_TITLES.answers}
          onPress={() => setSource('answers')}
        />
      </RowGroup>
      {source && (
        <Sheet title={SOURCE_TITLES[source]} onClosed={() => setSource(null)}>
          <ProfileSource from={source} profile={profile} call={call} start={start} />
        </Sheet>
      )}
      {editing && (
        <Sheet title={`On ${appLabel(app)}`} onClosed={() => setEditing(null)}>
          <EntryForm app={app} entry={editing} />
        </Sheet>
      )}
    </Screen>
  );
}
