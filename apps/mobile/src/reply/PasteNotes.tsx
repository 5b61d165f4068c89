import { LIMITS } from '@wingline/contracts';
import { Banner, Button, ChipGroup, layout, Section, Text } from '@wingline/design';
import { useState } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useDraft, type DraftForm } from '../forms';
import { countOf, excerpt } from '../sessions';
import { chooseSpeaker, NEITHER, speakersIn, withLabelsAsText } from './pasting';
import type { LastPaste, Pasting } from './usePaste';

const SHOWN_CHARS = { first: 120, all: LIMITS.chatChars };
const NOT_NAMES = "These aren't names";
const UNDO = { label: 'Undo, and keep every line', title: 'Undo' };

interface LastPasteProps {
  last: LastPaste;
  onRead: (as: LastPaste['readAs']) => void;
}

function LeftOut({ last: { paste, cut }, onRead }: LastPasteProps) {
  const [shown, setShown] = useState(SHOWN_CHARS.first);
  const lines = paste.leftOut.slice(0, SHOWN_CHARS.all).join(' · ');
  const older = countOf(cut, 'older message was', 'older messages were');
  return (
    <>
      {cut > 0 && (
        <Banner
          look="info"
          title={`${older} left out to fit ${countOf(LIMITS.chatChars, 'character')}`}
        />
      )}
      {lines !== '' && (
        <Banner
          look="info"
          title={`Left out ${countOf(paste.leftOut.length, 'line')}`}
          detail={excerpt(lines, shown)}
        >
          <Button {...UNDO} onPress={() => onRead('plainLines')} />
          {shown < Math.min(lines.length, SHOWN_CHARS.all) && (
            <Button look="secondary" label="Show more" onPress={() => setShown(SHOWN_CHARS.all)} />
          )}
        </Banner>
      )}
    </>
  );
}

function otherReading({ readAs, paste, wasTrimmed }: LastPaste) {
  if (readAs !== 'chat')
    return { note: 'Kept as pasted', label: 'Read it as a chat', as: 'chat' } as const;
  if (paste.namesAreGuessed)
    return {
      note: 'Labels read as names',
      label: NOT_NAMES,
      as: 'withoutNames',
    } as const;
  const isUnlisted = wasTrimmed && paste.leftOut.length === 0;
  return isUnlisted
    ? ({ note: 'Times and labels were taken out', ...UNDO, as: 'plainLines' } as const)
    : null;
}

/** Says how the paste was read, where one tap can read it another way. */
function OtherReading({ last, onRead }: LastPasteProps) {
  const other = otherReading(last);
  if (!other) return null;
  const { note, as, ...button } = other;
  return (
    <View style={layout.row}>
      <Text variant="detail" color="muted" style={layout.fill}>
        {note}
      </Text>
      <Button {...button} look="link" onPress={() => onRead(as)} />
    </View>
  );
}

/** What the reader did with a paste, and what it has to ask. */
export function PasteNotes({ form, pasting }: { form: DraftForm; pasting: Pasting }) {
  const { last, readAgain, forget } = pasting;
  const speakers = useDraft(
    form,
    useShallow(draft => speakersIn(draft.messages))
  );
  const mySpeaker = useDraft(form, draft => draft.mySpeaker);
  // Names in the latest paste are undone by reading it again. Older ones have only their rows.
  const hasOlderNames = !mySpeaker && !last?.paste.messages.some(({ speaker }) => speaker);
  const onRead = (as: LastPaste['readAs']) => last && void readAgain(last, as);

  function keepLabels() {
    forget();
    form.update(withLabelsAsText);
  }

  return (
    <>
      {last && <LeftOut last={last} onRead={onRead} />}
      {speakers.length > 0 && (
        <Section title="Which one is you?">
          <ChipGroup<string | null>
            label="Which one is you?"
            options={[...speakers, NEITHER]}
            titleOf={name => name || (speakers.length > 2 ? 'None of them' : 'Neither')}
            value={mySpeaker}
            onChange={name => form.update(draft => chooseSpeaker(draft, name ?? NEITHER))}
          />
          {hasOlderNames && <Button look="link" label={NOT_NAMES} onPress={keepLabels} />}
        </Section>
      )}
      {last && <OtherReading last={last} onRead={onRead} />}
    </>
  );
}
