import { Button, Section } from '@wingline/design';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { overlongFieldProblem, toInput, type DraftForm, type Screenshots } from '../../forms';
import { useAppNavigation } from '../../routes';
import { useOnline } from '../../state';
import type { Draft } from '../../storage';
import { Screen } from '../frame/Screen';
import { FooterNotes } from './FooterNotes';
import { TonePicker } from './TonePicker';

interface FormFrameProps {
  title: string;
  form: DraftForm;
  screenshots?: Screenshots;
  /** Why this form can't be sent yet. */
  problem?: string | null;
  /** A last change to the draft as it is sent. */
  finish?: (draft: Draft) => Partial<Draft>;
  notice?: ReactNode;
  /** Optional extras, after the tone. */
  extras?: ReactNode;
  children: ReactNode;
}

/** What the three inputs share: the tone, and a Generate button that leads to Results. */
export function FormFrame(props: FormFrameProps) {
  const { title, form, screenshots, finish, notice, extras, children } = props;
  const navigation = useAppNavigation();
  const online = useOnline();
  const problem = screenshots?.preparing
    ? 'Preparing the screenshot…'
    : (props.problem ?? overlongFieldProblem(form.draft));

  function generate() {
    Keyboard.dismiss();
    const draft = finish ? form.update(finish) : form.draft;
    const items = screenshots?.items ?? [];
    navigation.navigate('Results', { input: toInput(draft, items), screenshots: items });
  }

  const footer = (
    <>
      <FooterNotes problem={problem} />
      <Button
        large
        label="Generate"
        icon="sparkles"
        accessibilityHint={problem ?? undefined}
        disabled={!online || problem !== null}
        onPress={generate}
      />
    </>
  );

  return (
    <Screen title={title} notice={notice} footer={footer}>
      {children}
      <Section title="Tone">
        <TonePicker value={form.draft.tone} onChange={tone => form.update({ tone })} />
      </Section>
      {extras}
    </Screen>
  );
}
