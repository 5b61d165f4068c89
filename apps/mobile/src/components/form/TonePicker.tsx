import { TONES, type Tone } from '@wingline/contracts';
import { ChipGroup } from '@wingline/design';

import { toneLabel } from '../../sessions';

interface TonePickerProps {
  value: Tone;
  onChange: (tone: Tone) => void;
  scrolls?: boolean;
  disabled?: boolean;
}

export function TonePicker(props: TonePickerProps) {
  return <ChipGroup {...props} label="Tone" options={TONES} titleOf={toneLabel} />;
}
