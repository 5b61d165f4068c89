import { LIMITS } from '@wingline/contracts';
import { IconButton } from '@wingline/design';
import { useState } from 'react';

import { TextEditor } from '../components/form/TextEditor';
import { Sheet } from '../components/frame/Sheet';
import { useServices } from '../state';
import type { Session } from '../storage';
import { confirmDeleteSession, saveSessionChange } from './sessionActions';

export function SavedChatTools({ session }: { session: Session }) {
  const services = useServices();
  const [renaming, setRenaming] = useState(false);
  return (
    <>
      <IconButton icon="create-outline" label="Rename" onPress={() => setRenaming(true)} />
      <IconButton
        icon="trash-outline"
        label="Delete"
        onPress={() => void confirmDeleteSession(services, session)}
      />
      {renaming && (
        <Sheet title="Rename" onClosed={() => setRenaming(false)}>
          <TextEditor
            label="Title"
            initial={session.title}
            max={LIMITS.titleChars}
            onSave={title =>
              saveSessionChange(services, session.id, latest => ({ ...latest, title }))
            }
          />
        </Sheet>
      )}
    </>
  );
}
