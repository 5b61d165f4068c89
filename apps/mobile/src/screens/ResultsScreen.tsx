import { Banner, Button, useAnnouncement } from '@wingline/design';
import { useEffect } from 'react';

import { FooterNotes } from '../components/form/FooterNotes';
import { TonePicker } from '../components/form/TonePicker';
import { Screen } from '../components/frame/Screen';
import { ContinueButton } from '../matches/ContinueButton';
import { CautionBanner, CoachNote } from '../results/Advice';
import { FailureNotice } from '../components/FailureNotice';
import { ResultCards } from '../results/ResultCards';
import { TopicButton } from '../results/TopicButton';
import { WhatIRead } from '../results/WhatIRead';
import { kindLabel } from '../sessions';
import { useGeneration } from '../results';
import type { ScreenProps } from '../routes';
import { useCorrections } from '../results';
import { useOnline } from '../state';

export function ResultsScreen({ route, navigation }: ScreenProps<'Results'>) {
  const { input } = route.params;
  const generation = useGeneration(route.params);
  const { session, busy, failure, wait, coach, caution, saveFailed, choices, start } = generation;
  const corrections = useCorrections(generation);
  const online = useOnline();
  const canGenerate = online && !busy && !wait && !corrections.problem;
  const isReply = input.kind === 'reply';
  const title = isReply ? 'Your replies' : `Your ${kindLabel(input).toLowerCase()}s`;

  const noConversation = failure?.reason === 'noConversation' && !session;
  useEffect(() => {
    if (noConversation) navigation.popTo('Reply', { noConversation }, { merge: true });
  }, [navigation, noConversation]);
  useAnnouncement(busy || failure ? undefined : `${title} are ready`);

  const notice = failure && !noConversation && (
    <FailureNotice
      failure={failure}
      besideCards={session !== null}
      wait={wait}
      onRetry={generation.retry}
    />
  );
  if (failure && !session) {
    return (
      <Screen title={title} footer={!online && <FooterNotes problem={null} />}>
        {notice}
      </Screen>
    );
  }

  const unsaved = saveFailed && (
    <Banner look="danger" title="Couldn't save to History" detail="You can still copy from here.">
      <Button label="Save again" onPress={() => void generation.run.saveAgain()} />
    </Banner>
  );
  const footer = (
    <>
      <FooterNotes problem={corrections.problem} />
      <TonePicker scrolls value={choices.tone} onChange={tone => generation.choose({ tone })} />
      <Button
        large
        look="secondary"
        icon="refresh"
        label="Regenerate"
        disabled={!canGenerate}
        onPress={() => start(choices)}
      />
    </>
  );

  return (
    <Screen
      title={title}
      notice={
        (notice || unsaved) && (
          <>
            {unsaved}
            {notice}
          </>
        )
      }
      footer={footer}
    >
      {session?.inputMode === 'screenshot' && (
        <WhatIRead session={session} corrections={corrections} />
      )}
      {caution && <CautionBanner caution={caution} />}
      <ResultCards
        generation={generation}
        canGenerate={canGenerate}
        onMoreLike={likeThis => start({ ...choices, likeThis })}
      />
      {session && !saveFailed && <ContinueButton session={session} />}
      {coach && <CoachNote coach={coach} />}
      {isReply && !busy && !caution && (
        <TopicButton generation={generation} disabled={!canGenerate} />
      )}
    </Screen>
  );
}
