import { OPENER_KINDS } from '@wingline/contracts';
import { Banner, Section, SegmentedControl } from '@wingline/design';

import { NO_PROFILE, UNREAD_SCRIPT } from '../calls';
import { FormFrame } from '../components/form/FormFrame';
import { DraftField } from '../components/form/LimitedField';
import { ScreenshotPicker } from '../components/form/ScreenshotPicker';
import { useDraft, useDraftForm, useScreenshots, useSetback } from '../forms';
import { DraftMatchPicker } from '../matches/DraftMatchPicker';
import type { ScreenProps } from '../routes';
import { openerKindLabel } from '../sessions';

const PROFILE_HINT = 'Use a screenshot that shows their bio or prompts, or describe them instead.';

export function OpenerScreen({ route }: ScreenProps<'Opener'>) {
  const { prefill, setback } = route.params ?? {};
  const form = useDraftForm('opener', prefill?.draft);
  const chosen = useDraft(form, draft => draft.openerKind ?? 'opener');
  const hasProfileText = useDraft(form, draft => draft.profileText !== null);
  const screenshots = useScreenshots(prefill?.screenshots);
  useSetback(setback, screenshots.clear);

  const notice = setback && (
    <Banner
      look="warning"
      title={NO_PROFILE}
      detail={setback === 'unreadScript' ? UNREAD_SCRIPT : PROFILE_HINT}
    />
  );

  return (
    <FormFrame title="Opener / pickup line" form={form} screenshots={screenshots} notice={notice}>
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
