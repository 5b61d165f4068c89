import { LIMITS } from '@wingline/contracts';
import { Button } from '@wingline/design';

import { useCall, useCanAsk } from '../calls';
import { FailureNotice } from '../components/FailureNotice';
import { FooterNotes } from '../components/form/FooterNotes';
import { headerButton } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { PracticeAim, PracticeChat } from '../practice/PracticeChat';
import { PracticeFooter } from '../practice/PracticeFooter';
import { PracticeIntro } from '../practice/PracticeIntro';
import { practise, turnsTaken, type PracticeAsk } from '../practice/practise';
import { SCENE_SETUPS } from '../practice/scenes';
import type { ScreenProps } from '../routes';
import { useServices, useStored } from '../state';
import { blankPractice } from '../storage';

const NOTES = { turn: null, ideas: 'Thinking of ideas…', feedback: 'Writing your feedback…' };

export function PracticeScreen({ route }: ScreenProps<'Practice'>) {
  const { scene } = route.params;
  const services = useServices();
  const practice = useStored(state => state.practices[scene]);
  const { call, start } = useCall<PracticeAsk>((step, send) =>
    practise(services, scene, step, send)
  );
  const canAsk = useCanAsk(call);
  const { partner } = SCENE_SETUPS[scene];
  const header = {
    title: partner,
    person: { detail: 'Practice with an AI' },
  };

  const startButton = (label: string) => (
    <>
      <FooterNotes />
      <Button
        large
        label={label}
        onPress={() =>
          void services.feedback.saved(
            services.store.updatePractice(scene, () => blankPractice(scene))
          )
        }
      />
    </>
  );
  if (!practice) {
    return (
      <Screen {...header} footer={startButton('Start')}>
        <PracticeIntro scene={scene} />
      </Screen>
    );
  }

  const taken = turnsTaken(practice);
  const finish = () => void start({ step: 'feedback' });
  async function ask(step: PracticeAsk) {
    const succeeded = await start(step);
    if (succeeded && step.text && taken + 1 === LIMITS.practiceTurns) finish();
    return succeeded;
  }

  const note = call.status === 'running' ? NOTES[call.ask.step] : null;
  const playing =
    taken < LIMITS.practiceTurns ? (
      <PracticeFooter practice={practice} canAsk={canAsk} note={note} onAsk={ask} />
    ) : (
      <FooterNotes problem={note ?? 'That was the last turn. Tap Finish for your feedback.'} />
    );

  return (
    <Screen
      chat
      {...header}
      actions={
        !practice.feedback && (
          <Button
            look="link"
            label="Finish"
            disabled={!canAsk || taken === 0}
            onPress={finish}
            style={headerButton}
          />
        )
      }
      notice={<PracticeAim practice={practice} />}
      footer={practice.feedback ? startButton('Try it again') : playing}
      scrolls={{ to: 'end', when: call }}
    >
      <PracticeChat practice={practice} call={call} />
      <FailureNotice call={call} onRetry={ask} />
    </Screen>
  );
}
