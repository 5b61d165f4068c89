import type { Message } from '@wingline/contracts';
import { Panel, space, SwitchRow } from '@wingline/design';
import { StyleSheet, View } from 'react-native';

import { countOf } from '../sessions';
import { type DraftForm } from '../forms';
import { ChatBubbles } from '../components/chat/ChatBubbles';

interface ChatSoFarProps {
  form: DraftForm;
  thread: readonly Message[];
}

/** Offers a match's earlier messages as the start of this reply. */
export function ChatSoFar({ form: { draft, update }, thread }: ChatSoFarProps) {
  return (
    <Panel flush>
      <SwitchRow
        label="Include the chat so far"
        detail={countOf(thread.length, 'message')}
        on={draft.continuesChat}
        onChange={continuesChat => update({ continuesChat })}
      />
      {draft.continuesChat && (
        <View style={styles.thread}>
          <ChatBubbles messages={thread} shownAtFirst={2} />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  thread: { padding: space.lg, paddingTop: 0 },
});
