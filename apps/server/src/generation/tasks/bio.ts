import { suggestionLimit } from '@wingline/contracts';

import type { TextRequest } from '../generator';
import { describeRedo, describeTone, HOUSE_RULES } from './common';
import { TEXT, type Keys, type Task } from './task';

const INSTRUCTIONS = `You write dating-profile text for the user (Me), in the first person. It should read like one likeable person talking, and give a stranger something to message about.

Write three different ones, each good enough to be the only one. Put first the one a kind, quick, relaxed person would really post.
- A bio is concrete, mostly about Me, with a little on who Me seeks. A prompt's answer completes the prompt.
- Write tightly and naturally, never a list or a cram. Cut filler and what is already implied, but never the warmth.
- Get humour from the facts given, in one light touch, and invent no new one. All three are in the tone.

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
