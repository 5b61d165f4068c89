import {
  fitsIn,
  LIMITS,
  SCENE_TIPS,
  type GenerationResponse,
  type PracticeStep,
  type Scene,
} from '@wingline/contracts';

import { GenerationFailure } from '../api';
import type { Send } from '../calls';
import { toSentChat } from '../sessions';
import type { Services } from '../state';
import type { Practice } from '../storage';
import { SCENE_SETUPS } from './scenes';

export interface PracticeAsk {
  step: PracticeStep;
  /** What the user says, on a turn. */
  text?: string;
}

export const turnsTaken = ({ turns }: Practice) =>
  turns.filter(({ sender }) => sender === 'me').length;

export const turnsLeft = (practice: Practice) => LIMITS.practiceTurns - turnsTaken(practice);

export const canSay = (text: string) => text.trim() !== '' && fitsIn(text, LIMITS.messageChars);

export function changePractice(
  { store, feedback }: Services,
  scene: Scene,
  change: (practice: Practice) => Practice | null
) {
  return feedback.saved(store.updatePractice(scene, change));
}

export async function confirmStartOver(services: Services, scene: Scene) {
  const answer = await services.feedback.ask({
    title: 'Start this scene over?',
    detail: 'This practice chat will be deleted.',
    answers: ['Start over'],
  });
  if (answer) await changePractice(services, scene, () => null);
}

function withAnswer(
  practice: Practice,
  { step, text = '' }: PracticeAsk,
  response: GenerationResponse
): Practice {
  const { suggestions, coach } = response;
  const [line = ''] = suggestions;
  if (step === 'ideas') return { ...practice, ideas: suggestions };
  if (step === 'feedback') {
    const tipId = SCENE_TIPS[practice.scene];
    return {
      ...practice,
      ideas: [],
      feedback: { worked: coach?.note ?? '', tryNext: coach?.next ?? '', example: line, tipId },
    };
  }
  const hint = coach && { note: coach.note, praise: coach.interest === 'keen' };
  return {
    ...practice,
    turns: [...practice.turns, { sender: 'me', text }, { sender: 'them', text: line, hint }],
    ideas: [],
    pendingText: practice.pendingText.trim() === text ? '' : practice.pendingText,
  };
}

/** One step of a scene. Only the scene's own chat is sent: no match, and nothing about the user. */
export async function practise(services: Services, scene: Scene, ask: PracticeAsk, send: Send) {
  const { practices, settings } = services.store.state.getState();
  const practice = practices[scene];
  if (!practice || (ask.text && turnsLeft(practice) <= 0)) return;
  const { opening, profile } = SCENE_SETUPS[scene];
  const said = ask.text ? [{ sender: 'me' as const, text: ask.text }] : [];

  const response = await send(
    {
      kind: 'practice',
      practice: { scene, step: ask.step },
      tone: settings.defaultTone,
      profileText: profile,
      messages: toSentChat([...opening, ...practice.turns, ...said]),
      avoid: ask.step === 'ideas' ? practice.ideas : undefined,
    },
    () => changePractice(services, scene, latest => ({ ...latest, pendingText: '' }))
  );
  const saved = await changePractice(services, scene, latest => withAnswer(latest, ask, response));
  if (!saved) throw new GenerationFailure('server');
}
