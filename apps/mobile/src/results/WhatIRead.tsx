import { fitsIn, LIMITS, type ReadMessage } from '@wingline/contracts';
import { Banner, Button, Panel, Text } from '@wingline/design';

import { UNREAD_SCRIPT } from '../calls';
import { MessageRows } from '../components/chat/MessageRows';
import { LimitedField } from '../components/form/LimitedField';
import { overlongChatProblem, toMessages, withReading, type WhatWasRead } from '../sessions';
import { useResults, useResultsState } from './useResults';

/** Why what the user has made of the reading can't be sent, or null. */
export function correctionProblem({ messages, profileText }: WhatWasRead): string | null {
  if (profileText !== null)
    return fitsIn(profileText, LIMITS.profileTextChars) ? null : 'Shorten their profile';
  return messages.some(row => row.text.trim())
    ? overlongChatProblem(messages)
    : 'Add at least one message';
}

function Corrections({ read }: { read: WhatWasRead }) {
  const results = useResults();
  const corrections = useResultsState(state => state.corrections);
  const { messages, profileText } = corrections?.now ?? read;

  function correct(edit: (read: WhatWasRead) => Partial<WhatWasRead>) {
    const current = results.state.getState().corrections?.now ?? results.session();
    if (!current) return;
    const before = { messages: current.messages, profileText: current.profileText };
    const now = { ...before, ...edit(before) };
    results.dispatch({ type: 'corrected', before, now });
    if (correctionProblem(now)) return;
    void results.change(session =>
      withReading(session, { ...now, messages: toMessages(now.messages) })
    );
  }

  return (
    <Panel>
      <Text variant="detail" color="muted">
        Tap anything to fix it, then regenerate.
      </Text>
      {profileText === null ? (
        <MessageRows
          rows={messages}
          editRows={edit => correct(now => ({ messages: edit(now.messages) }))}
        />
      ) : (
        <LimitedField
          multiline
          label="Their profile"
          max={LIMITS.profileTextChars}
          value={profileText}
          onChangeText={text => correct(() => ({ profileText: text }))}
        />
      )}
      {corrections && (
        <Button
          look="quiet"
          icon="arrow-undo-outline"
          label="Undo my changes"
          onPress={() => correct(() => corrections.before)}
        />
      )}
    </Panel>
  );
}

interface WhatIReadProps {
  /** Undefined while the cards are being written. */
  read: WhatWasRead | undefined;
  last: ReadMessage | undefined;
}

export function WhatIRead({ read, last }: WhatIReadProps) {
  const open = useResultsState(state => state.showsReading);
  const unreadScript = useResultsState(
    ({ call, unreadScript }) =>
      unreadScript || (call.status === 'running' && !!call.arrived.unreadScript)
  );
  return (
    <>
      {unreadScript && <Banner look="warning" title={UNREAD_SCRIPT} />}
      {open && read && <Corrections read={read} />}
      {!open && last?.doubtful && (
        <Banner look="warning" title="The last message may be misread. Check it in What I read." />
      )}
    </>
  );
}
