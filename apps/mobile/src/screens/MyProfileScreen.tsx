import { PROFILE_APPS, type ProfileApp } from '@wingline/contracts';
import { Button, Callout, ChipGroup, Row, RowGroup, Text } from '@wingline/design';
import { useState } from 'react';

import { useCall, useCanAsk } from '../calls';
import { FailureNotice } from '../components/FailureNotice';
import { FooterNotes } from '../components/form/FooterNotes';
import { Screen } from '../components/frame/Screen';
import { Sheet } from '../components/frame/Sheet';
import { pickScreenshots, PHOTOS_DENIED } from '../forms';
import { EntryCard } from '../profile/EntryCard';
import { EntryForm } from '../profile/EntryForm';
import { ProfileSource } from '../profile/ProfileSource';
import { reviewProfile, type Entry, type ReviewAsk } from '../profile/reviewing';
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
  const [editing, setEditing] = useState<{ entry: Entry | null } | null>(null);
  const { call, start } = useCall<ReviewAsk>((ask, send) =>
    reviewProfile(services, app, ask, send)
  );
  const canAsk = useCanAsk(call);
  const profile = profiles[app] ?? blankProfile(app);
  const running = call.status === 'running';
  const first = running
    ? (call.arrived.suggestions[0] ?? 'Reading your profile…')
    : profile.review?.first;

  async function reviewScreenshots() {
    const { added, problem, denied } = await pickScreenshots(services, 'gallery');
    const fault = denied ? PHOTOS_DENIED : problem;
    if (fault) services.feedback.warn(fault);
    if (added.length > 0) await start({ from: 'screenshots', screenshots: added });
  }

  const footer = (
    <>
      <FooterNotes />
      <Button
        large
        icon="image-outline"
        label="Review from screenshots"
        disabled={!canAsk}
        onPress={() => void reviewScreenshots()}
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
      {!first && profile.entries.length === 0 && (
        <Text color="muted">
          Add your profile to hear what to change first and what to keep, with rewrites from your
          own facts.
        </Text>
      )}
      {profile.entries.map(entry => (
        <EntryCard
          key={entry.id}
          profile={profile}
          entry={entry}
          onEdit={() => setEditing({ entry })}
        />
      ))}
      <ReviewNotes profile={profile} />
      <RowGroup>
        {profile.entries.some(entry => entry.text) && (
          <Row
            icon="sparkles-outline"
            label="Review what's here"
            trailing={null}
            disabled={!canAsk}
            onPress={() => void start({ from: 'entries' })}
          />
        )}
        <Row
          icon="add"
          label="Add a bio or an answer"
          onPress={() => setEditing({ entry: null })}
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
        <Sheet
          title={`On ${app === 'other' ? 'your profile' : capitalise(app)}`}
          onClosed={() => setEditing(null)}
        >
          <EntryForm app={app} entry={editing.entry} />
        </Sheet>
      )}
    </Screen>
  );
}
