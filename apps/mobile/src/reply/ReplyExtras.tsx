import { GOALS } from '@wingline/contracts';
import { ChipGroup, Disclosure } from '@wingline/design';

import { DraftField } from '../components/form/LimitedField';
import { useDraft, type DraftForm } from '../forms';
import { goalLabel } from '../sessions';

export function ReplyExtras({ form }: { form: DraftForm }) {
  const chosen = useDraft(form, draft => draft.goal ?? 'keepGoing');
  const hasOwn = useDraft(form, draft => Boolean(draft.ownMessage));
  return (
    <>
      <Disclosure icon="flag-outline" label="Goal" value={goalLabel(chosen)}>
        <ChipGroup
          label="Goal"
          options={GOALS}
          titleOf={goalLabel}
          value={chosen}
          onChange={goal => form.update({ goal })}
        />
      </Disclosure>
      <Disclosure
        icon="checkmark-done-outline"
        label="Already written something?"
        value={hasOwn ? 'Added' : undefined}
        startsOpen={hasOwn}
      >
        <DraftField
          form={form}
          field="ownMessage"
          label="Your message, to be checked"
          placeholder="What you're about to send"
        />
      </Disclosure>
    </>
  );
}
