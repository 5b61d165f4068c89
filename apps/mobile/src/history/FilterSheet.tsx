import { TONES } from '@wingline/contracts';
import { Button, ChipGroup, Section } from '@wingline/design';

import { countOf, toneLabel } from '../sessions';
import type { HistoryFilter } from './search';
import { useStored } from '../state';
import { Sheet } from '../components/frame/Sheet';

interface FilterSheetProps {
  filter: HistoryFilter;
  found: number;
  onChange: (change: Partial<HistoryFilter>) => void;
  onClosed: () => void;
}

export function FilterSheet({ filter, found, onChange, onClosed }: FilterSheetProps) {
  const matches = useStored(state => state.matches);
  return (
    <Sheet title="Filter history" onClosed={onClosed}>
      {close => (
        <>
          <Section title="Tone">
            <ChipGroup
              label="Tone"
              options={[null, ...TONES]}
              titleOf={tone => (tone ? toneLabel(tone) : 'Any tone')}
              value={filter.tone}
              onChange={tone => onChange({ tone })}
            />
          </Section>
          {matches.length > 0 && (
            <Section title="Match">
              <ChipGroup
                label="Match"
                options={[null, ...matches.map(match => match.id)]}
                titleOf={id => matches.find(match => match.id === id)?.name ?? 'Anyone'}
                value={filter.matchId}
                onChange={matchId => onChange({ matchId })}
              />
            </Section>
          )}
          <Button large label={`Show ${countOf(found, 'result')}`} onPress={close} />
        </>
      )}
    </Sheet>
  );
}
