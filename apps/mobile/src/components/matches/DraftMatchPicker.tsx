import { Panel } from '@wingline/design';

import type { DraftForm } from '../../generation';
import { switchMatch } from '../../matches';
import { MatchPicker } from './MatchPicker';

export function DraftMatchPicker({ form: { draft, update } }: { form: DraftForm }) {
  return (
    <Panel flush>
      <MatchPicker
        matchId={draft.matchId}
        suggestedNotes={draft.matchId ? '' : (draft.context ?? '')}
        onChange={match => update(latest => switchMatch(latest, match))}
      />
    </Panel>
  );
}
