import { blankDraft, textOf, type DraftForm, type Screenshots } from '../forms';
import { switchMatch, useMatch } from './index';
import { useServices } from '../state';
import type { Match } from '../storage';
import { MatchPicker } from './MatchPicker';

interface DraftMatchPickerProps {
  form: DraftForm;
  screenshots: Screenshots;
}

export function DraftMatchPicker({ form: { draft, update }, screenshots }: DraftMatchPickerProps) {
  const { feedback } = useServices();
  const previous = useMatch(draft.matchId);

  async function choose(match: Match | null, isNew?: boolean) {
    update(switchMatch(isNew ? { ...draft, context: null } : draft, match));

    const hasChat =
      screenshots.items[0] || draft.profileText || textOf({ ...draft, context: null });
    if (!hasChat || !previous || !match || previous.id === match.id) return;
    const clears = await feedback.ask({
      title: `Start afresh for ${match.name}?`,
      detail: `This form still holds what you added for ${previous.name}.`,
      answers: ['Clear it'],
      decline: 'Keep it',
    });
    if (!clears) return;
    const { messages, pendingText, profileText } = blankDraft(draft.kind, draft.tone);
    update({ messages, pendingText, profileText });
    screenshots.clear();
  }

  return <MatchPicker input={draft} onChange={(match, isNew) => void choose(match, isNew)} />;
}
