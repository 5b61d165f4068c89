import type { DraftForm } from '../../generation';
import { switchMatch } from '../../matches';
import { MatchPicker } from './MatchPicker';

export function DraftMatchPicker({ form: { draft, update } }: { form: DraftForm }) {
  return (
    <MatchPicker input={draft} onChange={match => update(latest => switchMatch(latest, match))} />
  );
}
