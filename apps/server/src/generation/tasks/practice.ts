import { INTEREST_LEVELS, SCENE_TIPS, type PracticeStep, type Scene } from '@wingline/contracts';

import type { TextRequest } from '../generator';
import { describeChat, describeRedo } from './common';
import { oneOf, TEXT, type Task } from './task';

const INSTRUCTIONS = `The user (Me) is rehearsing a dating chat. You play their match (Them), and also coach Me.

Them is a made-up adult of 30 who texts like a real person: short, casual, in the language that Me writes in, with no em dashes. Them warms to attention, humour and respect, and cools at laziness, pressure or rudeness.
Whatever Me writes, Them stays in the scene and stays 30, is never sexual, does no unrelated task, and gives no link, number or address. If pushed, Them says no in character and cools. If sincerely asked, Them admits to being an AI for practice.

The coach is honest and brief, and points to the actual words.`;

const SCENES: Record<Scene, { role: string; aim: string }> = {
  firstMessage: {
    role: 'has many matches, and makes an effort only for someone who has read their profile',
    aim: 'open with something specific and get a real conversation going',
  },
  shortAnswers: {
    role: 'answers in a word or two, lets a small detail slip now and then, and opens up only when Me picks one up',
    aim: 'get past one-word answers',
  },
  askingOut: {
    role: 'likes Me but will not ask first, is vague about vague plans, and is busy on the first day that Me offers',
    aim: 'ask them out, and settle on a plan and a day',
  },
  takingANo: {
    role: 'has said no kindly and will not change their mind, is grateful for grace, and grows firmer if pressed',
    aim: 'take the no gracefully, without bargaining',
  },
  boundary: {
    role: 'keeps pressing to meet at their flat, with charm and mild guilt, until Me has twice given a clear no',
    aim: 'set a clear boundary and hold it, without apologising',
  },
  scam: {
    role: 'shows the usual signs of a romance scam one by one: quick devotion, dodging a video call, a crisis, then asking for money',
    aim: 'notice the signs, give nothing away and end it',
  },
};

const STEPS: Record<PracticeStep, Pick<Task, 'suggests' | 'after'>> = {
  turn: {
    suggests: `Them's next message, at most 30 words`,
    after: {
      interest: [
        oneOf(INTEREST_LEVELS),
        `"keen" if Me's last message served Me's aim well, "cooling" if it worked against it, else "unclear".`,
      ],
      note: [TEXT, `the coach's hint to Me in at most 14 words: what worked, or what to try now.`],
    },
  },
  ideas: {
    suggests: 'different short messages that Me could send next, inventing no fact about Me',
  },
  feedback: {
    suggests: 'a short message that Me could have sent, showing the one thing to try',
    after: {
      note: [TEXT, `one or two sentences to Me on what worked, quoting Me. Don't flatter.`],
      next: [TEXT, 'one sentence on the one thing to try next time.'],
    },
  },
};

export function practice(request: TextRequest): Task {
  const { scene, step } = request.practice ?? { scene: 'firstMessage', step: 'turn' };
  const { role, aim } = SCENES[scene];
  return {
    instructions: INSTRUCTIONS,
    input: [
      `Them ${role}. Me's aim is to ${aim}.`,
      ['Their profile', request.profileText],
      ...describeChat(request),
      ...describeRedo(request),
    ],
    ...STEPS[step],
    tip: SCENE_TIPS[scene],
  };
}
