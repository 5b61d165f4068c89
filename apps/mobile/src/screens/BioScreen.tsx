import { BIO_LENGTHS, LIMITS } from '@wingline/contracts';
import { Disclosure, IconTile, Row, RowGroup, Section, SegmentedControl } from '@wingline/design';

import { addInterests, bioProblem } from '../profile/interests';
import { FormFrame } from '../components/form/FormFrame';
import { InterestsField } from '../profile/InterestsField';
import { DraftField } from '../components/form/LimitedField';
import { bioLengthLabel } from '../sessions';
import { useDraft, useDraftForm } from '../forms';
import type { ScreenProps } from '../routes';

export function BioScreen({ route, navigation }: ScreenProps<'Bio'>) {
  const form = useDraftForm('bio', route.params?.prefill?.draft);
  const length = useDraft(form, draft => draft.bioLength ?? 'short');
  const hasStartingPoint = useDraft(form, draft =>
    Boolean(draft.currentBio || draft.profilePrompt)
  );

  const extras = (
    <Disclosure
      icon="color-wand-outline"
      label="Start from a bio or prompt"
      value={hasStartingPoint ? 'Added' : undefined}
      startsOpen={hasStartingPoint}
    >
      <DraftField
        form={form}
        field="currentBio"
        label="A bio to improve"
        placeholder="Paste the one you have now"
      />
      <DraftField
        form={form}
        field="profilePrompt"
        label="A profile prompt to answer"
        placeholder="A perfect Sunday looks like…"
      />
    </Disclosure>
  );

  return (
    <FormFrame
      title="Profile bio"
      form={form}
      problemWith={bioProblem}
      finish={({ interests, pendingText }) => addInterests(interests, pendingText)}
      extras={extras}
    >
      <RowGroup>
        <Row
          label="My profile"
          detail="Keep your whole profile here, and get a review"
          leading={<IconTile name="person-circle-outline" />}
          onPress={() => navigation.navigate('MyProfile')}
        />
      </RowGroup>
      <InterestsField form={form} />
      <DraftField
        form={form}
        field="lookingFor"
        label="What you're looking for"
        placeholder="Optional: someone to cook for"
      />
      <Section title={`Length: up to ${LIMITS.bioChars[length]} characters`}>
        <SegmentedControl
          label="Length"
          options={BIO_LENGTHS}
          titleOf={bioLengthLabel}
          iconOf={option => (option === 'short' ? 'reorder-two-outline' : 'reorder-four-outline')}
          value={length}
          onChange={bioLength => form.update({ bioLength })}
        />
      </Section>
    </FormFrame>
  );
}
