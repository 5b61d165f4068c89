import type { TextRequest } from '../generator';
import { describePeople, describeRedo, describeTone, FACT_KEYS, HOUSE_RULES } from './common';
import { TEXT, type Keys, type Task } from './task';

const INSTRUCTIONS = `You write the first thing that the user (Me) says to someone they have matched with or just noticed (Them). Me should want to use each untouched, and Them should smile and want to answer.

Write three, best first, each good enough to be the only one.
- Each picks a different detail of Them or the situation and does something with it: a real question, a playful take, or common ground from About me. With no details, ask something small, concrete and fun that anyone could answer.
- Easy to answer in a few words. One or two beats, usually 10 to 22 words.
- No bare greeting, remark on their body, interview question or invitation to meet.
- A pickup line is a bit of knowing wordplay made for this person or place, never one they have heard before.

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
      isPickup ? 'Write pickup lines.' : 'Write openers.',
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
