import { LIMITS } from '@wingline/contracts';
import { Row, RowGroup } from '@wingline/design';
import { useState } from 'react';

import { confirmDeleteSession } from '../../history';
import { useServices } from '../../state';
import type { Session } from '../../storage';
import { TextEditor } from '../form/TextEditor';
import { Sheet } from '../frame/Sheet';
import { MatchPicker } from '../matches/MatchPicker';

export function SessionActions({ session }: { session: Session }) {
  const services = useServices();
  const { store, feedback } = services;
  const [renaming, setRenaming] = useState(false);
  const save = (change: Partial<Session>) =>
    feedback.saved(store.updateSession(session.id, latest => ({ ...latest, ...change })));

  return (
    <>
      <RowGroup>
        {session.kind !== 'bio' && (
          <MatchPicker
            matchId={session.matchId}
            suggestedNotes={session.matchId ? '' : (session.context ?? '')}
            onChange={match => void save({ matchId: match?.id ?? null })}
          />
        )}
        <Row icon="create-outline" label="Rename" onPress={() => setRenaming(true)} />
        <Row
          destructive
          icon="trash-outline"
          label="Delete"
          trailing={null}
          onPress={() => void confirmDeleteSession(services, session)}
        />
      </RowGroup>
      {renaming && (
        <Sheet title="Rename" onClosed={() => setRenaming(false)}>
          <TextEditor
            label="Title"
            initial={session.title}
            max={LIMITS.titleChars}
            onSave={title => save({ title })}
          />
        </Sheet>
      )}
    </>
  );
}
