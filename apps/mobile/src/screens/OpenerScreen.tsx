import { OPENER_KINDS } from '@wingline/contracts';
import { Section, SegmentedControl } from '@wingline/design';

import { FormFrame } from '../components/form/FormFrame';
import { DraftField } from '../components/form/LimitedField';
import { ScreenshotPicker } from '../components/form/ScreenshotPicker';
import { DraftMatchPicker } from '../matches/DraftMatchPicker';
import { openerKindLabel } from '../sessions';
import { useDraft, useDraftForm, useScreenshots } from '../forms';
import type { ScreenProps } from '../routes';

export function OpenerScreen({ route }: ScreenProps<'Opener'>) {
  const prefill = route.params?.prefill;
  const form = useDraftForm('opener', prefill?.draft);
  const chosen = useDraft(form, draft => draft.openerKind ?? 'opener');
  const hasProfileText = useDraft(form, draft => draft.profileText !== null);
  const screenshots = useScreenshots(prefill?.screenshots);

  return (
    <FormFrame title="Opener / pickup line" form={form} screenshots={screenshots}>
      <DraftMatchPicker form={form} screenshots={screenshots} />
      <SegmentedControl
        label="Kind"
        options={OPENER_KINDS}
        titleOf={openerKindLabel}
        iconOf={kind => (kind === 'pickup' ? 'flash-outline' : 'chatbubble-outline')}
        value={chosen}
        onChange={openerKind => form.update({ openerKind })}
      />
      <DraftField
        form={form}
        field="context"
        label="Situation"
        placeholder="Optional: she likes hiking"
      />
      {hasProfileText && screenshots.items.length === 0 && (
        <DraftField form={form} field="profileText" label="From their profile" />
      )}
      <Section title="Screenshot of their profile (optional)">
        <ScreenshotPicker screenshots={screenshots} />
      </Section>
    </FormFrame>
  );
}
