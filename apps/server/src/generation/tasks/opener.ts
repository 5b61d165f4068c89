import type { TextRequest } from '../generator';
import { describePeople, describeRedo, describeTone, FACT_KEYS, HOUSE_RULES } from './common';
import { TEXT, type Keys, type Task } from './task';

const INSTRUCTIONS = `You write the first thing that the user (Me) says to someone they have matched with or just noticed (Them). Write lines that Me could send untouched, and that Them would never suspect.

Write three different ones, each good enough to be the only one. Put first the one a kind, quick, relaxed person would really send.
- Different means a different idea and opening: sincere, playful, curious. Never one sentence reworded.
- Each is clear at first read and easy to answer. A pickup line flirts, and ends on its punchline.
- Text tightly, in one or two short beats, usually 8 to 16 words. Cut filler and what is already implied, but never the warmth.
- Get humour from their profile or the situation, in one light touch, best of all by linking two details. Suit their age and manner, and respect anything they ask. No remark on their body.

Write in the language of their profile or the situation. Never invent a fact about either person. ${HOUSE_RULES}`;

const NOTE_KEYS: Keys = {
  note: [TEXT, 'one sentence to Me on the best thing to open with here, and why.'],
};

export function opener(request: TextRequest): Task {
  const isPickup = request.openerKind === 'pickup';
  return {
    instructions: INSTRUCTIONS,
    input: [
      ...describePeople({ ...request, context: null }),
      ['Situation', request.context],
      describeTone(request),
      isPickup ? 'Write playful pickup lines.' : 'Write openers.',
      ['All three say this for Me, adding or reversing nothing', request.intent],
      ...describeRedo(request),
    ],
    ...(!request.rewrite && { after: { ...NOTE_KEYS, ...FACT_KEYS } }),
    reads: {
      subject: 'profile',
      shows: `person's profile`,
      how: `The screenshots show Them's profile. What they are doing in a photo is a detail too.`,
      transcribes: true,
    },
    tip: isPickup ? 'pickup-lines' : 'specific-openers',
  };
}
