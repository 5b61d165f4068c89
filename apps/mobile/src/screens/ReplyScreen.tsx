import { GOALS } from '@wingline/contracts';
import { Banner, ChipGroup, Disclosure, SegmentedControl } from '@wingline/design';
import { useEffect, useEffectEvent } from 'react';

import { ChatSoFar } from '../reply/ChatSoFar';
import { TypedChat } from '../reply/TypedChat';
import { FormFrame } from '../components/form/FormFrame';
import { DraftField } from '../components/form/LimitedField';
import { ScreenshotPicker } from '../components/form/ScreenshotPicker';
import { DraftMatchPicker } from '../matches/DraftMatchPicker';
import { goalLabel } from '../sessions';
import { NO_CONVERSATION } from '../calls';
import { useDraft, useScreenshots } from '../forms';
import { useChatSoFar } from '../matches';
import type { ScreenProps } from '../routes';
import { endsWithMe, replyProblem, usePaste } from '../reply';

export function ReplyScreen({ route, navigation }: ScreenProps<'Reply'>) {
  const { prefill, noConversation } = route.params ?? {};
  const form = useDraft('reply', prefill?.draft);
  const { draft, update } = form;
  const screenshots = useScreenshots(prefill?.screenshots);
  const paste = usePaste(update);
  const { thread } = useChatSoFar(draft.matchId);
  const earlier = draft.continuesChat ? thread : [];
  const typed = draft.inputMode === 'text';
  const goal = draft.goal ?? 'keepGoing';

  const takeShare = useEffectEvent(() => {
    if (prefill?.sharedImages) screenshots.addShared(prefill.sharedImages);
    if (prefill?.sharedText) void paste.add(prefill.sharedText);
  });
  useEffect(() => takeShare(), []);

  useEffect(() => {
    if (noConversation) update({ inputMode: 'text' });
    return navigation.addListener('blur', () => navigation.setParams({ noConversation: false }));
  }, [navigation, noConversation, update]);

  const extras = (
    <>
      <DraftMatchPicker form={form} screenshots={screenshots} />
      <Disclosure icon="flag-outline" label="Goal" value={goalLabel(goal)}>
        <ChipGroup
          label="Goal"
          options={GOALS}
          titleOf={goalLabel}
          value={goal}
          onChange={chosen => update({ goal: chosen })}
        />
      </Disclosure>
    </>
  );

  return (
    <FormFrame
      title="Reply to a chat"
      form={form}
      screenshots={typed ? undefined : screenshots}
      problem={replyProblem(draft, screenshots.items.length, earlier)}
      notice={typed && noConversation && <Banner look="warning" title={NO_CONVERSATION} />}
      extras={extras}
    >
      {thread.length > 0 && <ChatSoFar form={form} thread={thread} />}
      <SegmentedControl
        label="How to add the chat"
        options={['screenshot', 'text'] as const}
        titleOf={mode => (mode === 'text' ? 'Type' : 'Screenshot')}
        iconOf={mode => (mode === 'text' ? 'create-outline' : 'image-outline')}
        value={draft.inputMode}
        onChange={inputMode => update({ inputMode })}
      />
      {typed ? (
        <TypedChat form={form} paste={paste} />
      ) : (
        <ScreenshotPicker
          screenshots={screenshots}
          invitation="Choose a screenshot"
          onTypeInstead={() => update({ inputMode: 'text' })}
        />
      )}
      {typed && endsWithMe(draft.messages) && (
        <Banner
          look="warning"
          title="The last message is yours"
          detail="You'll get a follow-up to it. If they wrote it, switch it to Them."
        />
      )}
      <DraftField
        form={form}
        field="context"
        label="What you know about them"
        placeholder="Optional: loves hiking, has a beagle"
      />
    </FormFrame>
  );
}
