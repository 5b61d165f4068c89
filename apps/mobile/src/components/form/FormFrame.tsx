import { Button, Section } from '@wingline/design';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import {
  overlongFieldProblem,
  toInput,
  useDraft,
  type DraftForm,
  type Screenshots,
} from '../../forms';
import { useAppNavigation } from '../../routes';
import { useOnline } from '../../state';
import type { Draft } from '../../storage';
import { Screen } from '../frame/Screen';
import { FooterNotes } from './FooterNotes';
import { TonePicker } from './TonePicker';

interface GenerateProps {
  form: DraftForm;
  screenshots?: Screenshots;
  /** Why this draft can't be sent yet. */
  problemWith?: (draft: Draft) => string | null;
  /** A last change to the draft as it is sent. */
  finish?: (draft: Draft) => Partial<Draft>;
}

function GenerateButton({ form, screenshots, problemWith, finish }: GenerateProps) {
  const navigation = useAppNavigation();
  const online = useOnline();
  const fault = useDraft(form, draft => problemWith?.(draft) ?? overlongFieldProblem(draft));
  const checks = useDraft(form, draft => Boolean(draft.ownMessage?.trim()));
  const problem = screenshots?.preparing ? 'Preparing the screenshot…' : fault;

  function generate() {
    Keyboard.dismiss();
    form.update(finish ?? {});
    const items = screenshots?.items ?? [];
    navigation.navigate('Results', {
      input: toInput(form.state.getState(), items),
      screenshots: items,
    });
  }

  return (
    <>
      <FooterNotes problem={problem} />
      <Button
        large
        label={checks ? 'Check my message' : 'Generate'}
        icon="sparkles"
        accessibilityHint={problem ?? undefined}
        disabled={!online || problem !== null}
        onPress={generate}
      />
    </>
  );
}

interface FormFrameProps extends GenerateProps {
  title: string;
  notice?: ReactNode;
  /** Optional extras, after the tone. */
  extras?: ReactNode;
  children: ReactNode;
}

/** What the three inputs share: the tone, and a Generate button that leads to Results. */
export function FormFrame({ title, notice, extras, children, ...generate }: FormFrameProps) {
  const { form } = generate;
  const chosen = useDraft(form, draft => draft.tone);
  return (
    <Screen title={title} notice={notice} footer={<GenerateButton {...generate} />}>
      {children}
      <Section title="Tone">
        <TonePicker value={chosen} onChange={tone => form.update({ tone })} />
      </Section>
      {extras}
    </Screen>
  );
}
