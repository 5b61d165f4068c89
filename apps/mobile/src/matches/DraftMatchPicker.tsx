import { blankDraft, hasText, useDraft, type DraftForm, type Screenshots } from '../forms';
import { useMatch, useServices } from '../state';
import { withoutNotes } from '../storage';
import { MatchPicker } from './MatchPicker';

interface DraftMatchPickerProps {
  form: DraftForm;
  screenshots: Screenshots;
}

export function DraftMatchPicker({ form, screenshots }: DraftMatchPickerProps) {
  const { feedback } = useServices();
  const previous = useMatch(useDraft(form, draft => draft.matchId));
  const theirName = useDraft(form, draft => draft.theirName);

  async function choose(matchId: string | null) {
    const left = previous?.id === matchId ? undefined : previous;
    form.update(({ context }) => ({
      matchId,
      context: left ? withoutNotes(context, left) : context,
    }));
    const draft = form.state.getState();
    const holdsChat = screenshots.items.length > 0 || hasText({ ...draft, context: null });
    if (!holdsChat || !left || !matchId) return;
    const clears = await feedback.ask({
      title: 'Start afresh?',
      detail: `This form still holds the chat that you added for ${left.name}.`,
      answers: ['Clear it'],
      decline: 'Keep it',
    });
    if (!clears) return;
    const { messages, pendingText, profileText } = blankDraft(draft.kind, draft.tone);
    form.update({ messages, pendingText, profileText, theirName: null, ownMessage: null });
    screenshots.clear();
  }

  return (
    <MatchPicker
      matchId={previous?.id ?? null}
      suggestedName={theirName}
      onChange={matchId => void choose(matchId)}
    />
  );
}
