import { LIMITS } from '@wingline/contracts';
import { Banner, Button, Panel, Text } from '@wingline/design';

import { UNREAD_SCRIPT } from '../calls';
import { MessageRows } from '../components/chat/MessageRows';
import { LimitedField } from '../components/form/LimitedField';
import type { Session } from '../storage';
import { useResults, useResultsState } from './useResults';

/** What the screenshots held, for the user to correct. */
export function WhatIRead({ session }: { session: Session }) {
  const { correct, undoCorrections } = useResults();
  const corrections = useResultsState(state => state.corrections);
  const { messages, profileText } = corrections?.now ?? session;

  return (
    <Panel>
      <Text variant="detail" color="muted">
        Tap anything to fix it, then regenerate.
      </Text>
      {session.kind === 'reply' ? (
        <MessageRows
          rows={messages}
          editRows={edit => void correct(now => ({ messages: edit(now.messages) }))}
        />
      ) : (
        <LimitedField
          multiline
          label="Their profile"
          max={LIMITS.profileTextChars}
          value={profileText ?? ''}
          onChangeText={text => void correct(() => ({ profileText: text }))}
        />
      )}
      {corrections && (
        <Button
          look="quiet"
          icon="arrow-undo-outline"
          label="Undo my changes"
          onPress={() => void undoCorrections()}
        />
      )}
    </Panel>
  );
}

/** Reasons to doubt the reading, said without the panel being opened. */
export function ReadingDoubts({ session }: { session: Session }) {
  const isOpen = useResultsState(state => state.showsReading);
  const unreadScript = useResultsState(
    ({ call, reading }) =>
      reading.unreadScript || (call.status === 'running' && call.arrived.unreadScript)
  );
  return (
    <>
      {unreadScript && <Banner look="warning" title={UNREAD_SCRIPT} />}
      {!isOpen && session.messages.at(-1)?.doubtful && (
        <Banner look="warning" title="The last message may be misread. Check it in What I read." />
      )}
    </>
  );
}
