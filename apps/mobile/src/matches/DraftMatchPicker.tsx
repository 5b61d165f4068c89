import { blankDraft, hasText, useDraft, type DraftForm, type Screenshots } from '../forms';
import { useMatch, useServices } from '../state';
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
    form.update({ matchId });
    const draft = form.state.getState();
    const holdsChat = screenshots.items.length > 0 || hasText({ ...draft, context: null });
    if (!holdsChat || !previous || !matchId || previous.id === matchId) return;
    const clears = await feedback.ask({
      title: 'Start afresh?',
      detail: `This form still holds the chat that you added for ${previous.name}.`,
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
