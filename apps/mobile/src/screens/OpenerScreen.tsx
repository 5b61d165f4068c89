import { OPENER_KINDS } from '@wingline/contracts';
import { Section, SegmentedControl } from '@wingline/design';

import { FormFrame } from '../components/form/FormFrame';
import { DraftField } from '../components/form/LimitedField';
import { ScreenshotPicker } from '../components/form/ScreenshotPicker';
import { DraftMatchPicker } from '../matches/DraftMatchPicker';
import { openerKindLabel } from '../sessions';
import { useDraft, useScreenshots } from '../forms';
import type { ScreenProps } from '../routes';

export function OpenerScreen({ route }: ScreenProps<'Opener'>) {
  const prefill = route.params?.prefill;
  const form = useDraft('opener', prefill?.draft);
  const screenshots = useScreenshots(prefill?.screenshots);

  return (
    <FormFrame
      title="Opener / pickup line"
      form={form}
      screenshots={screenshots}
      extras={<DraftMatchPicker form={form} screenshots={screenshots} />}
    >
      <SegmentedControl
        label="Kind"
        options={OPENER_KINDS}
        titleOf={openerKindLabel}
        iconOf={kind => (kind === 'pickup' ? 'flash-outline' : 'chatbubble-outline')}
        value={form.draft.openerKind ?? 'opener'}
        onChange={openerKind => form.update({ openerKind })}
      />
      <DraftField
        form={form}
        field="context"
        label="Situation"
        placeholder="Optional: she likes hiking"
      />
      {form.draft.profileText !== null && screenshots.items.length === 0 && (
        <DraftField form={form} field="profileText" label="From their profile" />
      )}
      <Section title="Screenshot of their profile (optional)">
        <ScreenshotPicker screenshots={screenshots} />
      </Section>
    </FormFrame>
  );
}
