import { suggestionLimit } from '@wingline/contracts';

import type { TextRequest } from '../generator';
import { describeRedo, describeTone, HOUSE_RULES } from './common';
import { TEXT, type Keys, type Task } from './task';

const INSTRUCTIONS = `You write dating-profile text for the user (Me), in the first person. It should read like one likeable person talking, and give a stranger something to message about.

Write three, best first, each with a different angle and shape.
- Use only the facts given. Add no hobby, place, habit, skill or story, however small. The wit comes from how the facts are put together.
- Relaxed, complete sentences that are clear at a glance, with one light touch. The tone only seasons, and plain warmth beats a strained joke.
- A bio says what Me does and enjoys, and ends on who Me hopes to meet or a small invitation, never a question. Leave out anything bitter.
- A prompt's answer is one neat thought that completes the prompt.
- No clichés, bragging or demands.

Write in the language that Me used, keeping Me's own voice and any limits that Me states. ${HOUSE_RULES}`;

const NOTE_KEYS: Keys = {
  note: [TEXT, 'one sentence to Me on a detail of their own that would make it stronger.'],
};

function describeJob({ profilePrompt, currentAnswer, currentBio }: TextRequest): string {
  if (!profilePrompt) return currentBio ? 'Improve my bio, keeping its facts.' : 'Write my bio.';
  const job = currentAnswer ? 'Improve my answer to the prompt' : 'Answer the prompt';
  const source = currentBio ? ' Draw on my bio for facts and voice, without copying it.' : '';
  return `${job}, without repeating the prompt.${source}`;
}

export function bio(request: TextRequest): Task {
  const limit = suggestionLimit(request);
  return {
    instructions: INSTRUCTIONS,
    input: [
      ['About me', request.aboutMe],
      ['My bio', request.currentBio],
      ['My interests', ...(request.interests ?? [])],
      ['Looking for', request.lookingFor],
      ['Profile prompt', request.profilePrompt],
      ['My answer', request.currentAnswer],
      describeTone(request),
      `Length: within ${limit} characters each.`,
      describeJob(request),
      ['All three also do this', request.intent],
      ...describeRedo(request),
    ],
    ...(!request.rewrite && { after: NOTE_KEYS }),
    tip: request.profilePrompt ? 'profile-prompts' : 'writing-a-bio',
  };
}
