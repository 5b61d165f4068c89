import { Button } from '@wingline/design';

import { useCall, useCanAsk } from '../calls';
import { FailureNotice } from '../components/FailureNotice';
import { FooterNotes } from '../components/form/FooterNotes';
import { headerButton } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { useKeptText } from '../forms';
import { PracticeAim, PracticeChat } from '../practice/PracticeChat';
import { PracticeFooter } from '../practice/PracticeFooter';
import { PracticeIdeas } from '../practice/PracticeIdeas';
import { PracticeIntro } from '../practice/PracticeIntro';
import {
  canSay,
  changePractice,
  practise,
  turnsLeft,
  type PracticeAsk,
} from '../practice/practise';
import { SCENE_SETUPS } from '../practice/scenes';
import type { ScreenProps } from '../routes';
import { useServices, useStored } from '../state';
import type { Practice } from '../storage';

const PARTNER = { detail: 'Practice with an AI' };
const NOTES = { turn: null, ideas: 'Thinking of ideas…', feedback: 'Writing your feedback…' };

function Playing({ practice }: { practice: Practice }) {
  const { scene, feedback, turns } = practice;
  const services = useServices();
  const { call, start } = useCall<PracticeAsk>((step, send) =>
    practise(services, scene, step, send)
  );
  const canAsk = useCanAsk(call);
  const busy = call.status === 'running';
  const box = useKeptText(practice.pendingText, pendingText =>
    changePractice(services, scene, latest => ({ ...latest, pendingText }))
  );

  const finish = () => void start({ step: 'feedback' });
  async function ask(step: PracticeAsk) {
    const succeeded = await start(step);
    if (succeeded && step.text && turnsLeft(practice) === 1) finish();
    return succeeded;
  }

  // A line that failed is back in the box, where it may have been changed since.
  const retry = (step: PracticeAsk) =>
    step.text && canSay(box.text) ? box.submit(text => ask({ ...step, text })) : ask(step);

  const footer = (
    <>
      <FooterNotes problem={busy ? NOTES[call.ask.step] : null} />
      <PracticeFooter practice={practice} box={box} canAsk={canAsk} onAsk={ask} />
    </>
  );

  return (
    <Screen
      chat
      title={SCENE_SETUPS[scene].partner}
      person={PARTNER}
      actions={
        !feedback && (
          <Button
            look="link"
            label="Finish"
            disabled={!canAsk || turns.length === 0}
            onPress={finish}
            style={headerButton}
          />
        )
      }
      notice={<PracticeAim practice={practice} busy={busy} />}
      footer={footer}
      scrolls={{ to: 'end', when: call }}
    >
      <PracticeChat practice={practice} call={call} />
      {!busy && !box.text && <PracticeIdeas ideas={practice.ideas} onChoose={box.type} />}
      <FailureNotice call={call} onRetry={retry} />
    </Screen>
  );
}

export function PracticeScreen({ route }: ScreenProps<'Practice'>) {
  const { scene } = route.params;
  const services = useServices();
  const practice = useStored(state => state.practices[scene]);
  if (practice) return <Playing practice={practice} />;

  const footer = (
    <>
      <FooterNotes />
      <Button
        large
        label="Start"
        onPress={() => void changePractice(services, scene, blank => blank)}
      />
    </>
  );
  return (
    <Screen title={SCENE_SETUPS[scene].partner} person={PARTNER} footer={footer}>
      <PracticeIntro scene={scene} />
    </Screen>
  );
}
