import { fitsIn, LIMITS } from '@wingline/contracts';
import { Button, Text } from '@wingline/design';
import { useState } from 'react';

import { useCanAsk, type Call } from '../calls';
import { FailureNotice } from '../components/FailureNotice';
import { FooterNotes } from '../components/form/FooterNotes';
import { LimitedField } from '../components/form/LimitedField';
import { useSheet } from '../components/frame/sheetContext';
import { useServices } from '../state';
import type { Profile } from '../storage';
import { changeProfile, QUESTIONS, type ReviewAsk } from './reviewing';

const SOURCES = {
  paste: {
    lead: 'Paste your bio and prompts as they are.',
    labels: ['Your profile'],
    max: LIMITS.profileTextChars,
    action: 'Review it',
    textsIn: (profile: Profile) => [profile.pastedText],
    toStored: ([pastedText = '']: string[]) => ({ pastedText }),
  },
  answers: {
    lead: 'A few plain words each. Skip any you like.',
    labels: QUESTIONS,
    max: LIMITS.contextChars,
    action: 'Write my profile',
    textsIn: (profile: Profile) => QUESTIONS.map((_, at) => profile.answers[at] ?? ''),
    toStored: (answers: string[]) => ({ answers }),
  },
};

interface ProfileSourceProps {
  from: keyof typeof SOURCES;
  profile: Profile;
  call: Call<ReviewAsk>;
  start: (ask: ReviewAsk) => Promise<boolean>;
}

/** The body of a sheet that fills a profile from typed text. What is typed is kept as a draft is. */
export function ProfileSource({ from, profile, call, start }: ProfileSourceProps) {
  const services = useServices();
  const sheet = useSheet();
  const canAsk = useCanAsk(call);
  const { lead, labels, max, action, textsIn, toStored } = SOURCES[from];
  const [texts, setTexts] = useState(textsIn(profile));
  const keep = (next: string[]) => changeProfile(services, profile.app, () => toStored(next));

  function type(index: number, text: string) {
    const next = texts.map((other, at) => (at === index ? text : other));
    setTexts(next);
    void keep(next);
  }

  async function submit() {
    if ((await keep(texts)) && (await start({ app: profile.app, from }))) sheet?.close();
  }

  const valid = texts.some(text => text.trim()) && texts.every(text => fitsIn(text, max));
  return (
    <>
      <Text color="muted">{lead}</Text>
      {labels.map((label, at) => (
        <LimitedField
          key={label}
          multiline
          label={label}
          max={max}
          value={texts[at] ?? ''}
          onChangeText={text => type(at, text)}
        />
      ))}
      <FailureNotice
        call={call}
        onRetry={ask => (ask.app === profile.app && ask.from === from ? submit() : start(ask))}
      />
      <FooterNotes problem={call.status === 'running' ? 'Reading…' : null} />
      <Button large label={action} disabled={!valid || !canAsk} onPress={() => void submit()} />
    </>
  );
}
