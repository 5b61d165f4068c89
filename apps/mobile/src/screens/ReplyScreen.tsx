import { Banner, SegmentedControl } from '@wingline/design';
import { useEffect, useEffectEvent } from 'react';

import { NO_CONVERSATION, UNREAD_SCRIPT } from '../calls';
import { ChatBubbles } from '../components/chat/ChatBubbles';
import { FormFrame } from '../components/form/FormFrame';
import { DraftField } from '../components/form/LimitedField';
import { ScreenshotPicker } from '../components/form/ScreenshotPicker';
import { hasText, useDraft, useDraftForm, useScreenshots, useSetback } from '../forms';
import { DraftMatchPicker } from '../matches/DraftMatchPicker';
import { SentCheck } from '../matches/SentCheck';
import { ReplyExtras } from '../reply/ReplyExtras';
import { TypedChat } from '../reply/TypedChat';
import { usePaste } from '../reply/usePaste';
import { replyProblem } from '../reply/validation';
import type { ScreenProps } from '../routes';
import { useMatch } from '../state';

export function ReplyScreen({ route }: ScreenProps<'Reply'>) {
  const { prefill, setback, matchId } = route.params ?? {};
  const form = useDraftForm('reply', prefill?.draft);
  const screenshots = useScreenshots(prefill?.screenshots, setback === 'denied');
  const pasting = usePaste(form);
  const mode = useDraft(form, draft => draft.inputMode);
  const match = useMatch(useDraft(form, draft => draft.matchId));
  const typed = mode === 'text';
  const foundNoChat = setback === 'nothingFound' || setback === 'unreadScript';

  const takePaste = useEffectEvent(() => prefill?.pastedText && pasting.add(prefill.pastedText));
  useEffect(() => void takePaste(), []);

  useSetback(setback, () => {
    screenshots.clear();
    form.update(draft => ({
      inputMode: foundNoChat ? 'text' : 'screenshot',
      matchId: hasText(draft) ? draft.matchId : (matchId ?? null),
    }));
  });

  const notice = typed && foundNoChat && (
    <Banner
      look="warning"
      title={NO_CONVERSATION}
      detail={setback === 'unreadScript' ? UNREAD_SCRIPT : undefined}
    />
  );
  const available = { screenshots: screenshots.items.length, remembered: match?.chat.length ?? 0 };

  return (
    <FormFrame
      title="Reply to a chat"
      form={form}
      screenshots={typed ? undefined : screenshots}
      problemWith={draft =>
        pasting.reading ? 'Reading the paste…' : replyProblem(draft, available)
      }
      notice={notice}
      extras={<ReplyExtras form={form} />}
    >
      <DraftMatchPicker form={form} screenshots={screenshots} />
      {!!match?.chat.length && <ChatBubbles messages={match.chat} shownAtFirst={2} />}
      {match && typed && <SentCheck matchId={match.id} />}
      <SegmentedControl
        label="How to add the chat"
        options={['screenshot', 'text'] as const}
        titleOf={option => (option === 'text' ? 'Type' : 'Screenshot')}
        iconOf={option => (option === 'text' ? 'create-outline' : 'image-outline')}
        value={mode}
        onChange={inputMode => form.update({ inputMode })}
      />
      {typed ? (
        <TypedChat form={form} pasting={pasting} />
      ) : (
        <ScreenshotPicker
          screenshots={screenshots}
          invitation="Choose a screenshot"
          onTypeInstead={() => form.update({ inputMode: 'text' })}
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
