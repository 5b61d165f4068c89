import { LIMITS } from '@wingline/contracts';
import { Banner, Button, ChipGroup, Section } from '@wingline/design';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useDraft, type DraftForm } from '../forms';
import { countOf, excerpt } from '../sessions';
import { chooseSpeaker, NEITHER, speakersIn } from './pasting';
import type { Pasting } from './usePaste';

const SHOWN_CHARS = { first: 120, all: LIMITS.chatChars };

interface PasteNotesProps {
  form: DraftForm;
  pasting: Pasting;
}

/** What the reader did with a paste, and what it has to ask. */
export function PasteNotes({ form, pasting }: PasteNotesProps) {
  const { last } = pasting;
  const speakers = useDraft(
    form,
    useShallow(draft => speakersIn(draft.messages))
  );
  const mySpeaker = useDraft(form, draft => draft.mySpeaker);
  const [shown, setShown] = useState(SHOWN_CHARS.first);
  const leftOut = last?.paste.leftOut.join(' · ') ?? '';

  return (
    <>
      {!!last?.cut && (
        <Banner
          look="info"
          title={`${countOf(last.cut, 'older message was', 'older messages were')} left out to fit ${countOf(LIMITS.chatChars, 'character')}`}
        />
      )}
      {last && leftOut !== '' && (
        <Banner
          look="info"
          title={`Left out ${countOf(last.paste.leftOut.length, 'line')}`}
          detail={excerpt(leftOut, shown)}
        >
          <Button
            label="Undo, and keep every line"
            title="Undo"
            onPress={() => void pasting.readAsPlainLines(last)}
          />
          {shown < Math.min(leftOut.length, SHOWN_CHARS.all) && (
            <Button look="secondary" label="Show more" onPress={() => setShown(SHOWN_CHARS.all)} />
          )}
        </Banner>
      )}
      {speakers.length > 0 && (
        <Section
          title="Which one is you?"
          action={
            last?.paste.namesAreGuessed && (
              <Button
                look="link"
                label="These aren't names"
                onPress={() => void pasting.readWithoutNames(last)}
              />
            )
          }
        >
          <ChipGroup<string | null>
            label="Which one is you?"
            options={[...speakers, NEITHER]}
            titleOf={name => name || (speakers.length > 2 ? 'None of them' : 'Neither')}
            value={mySpeaker}
            onChange={name =>
              form.update(({ messages }) => chooseSpeaker(messages, name ?? NEITHER))
            }
          />
        </Section>
      )}
    </>
  );
}
