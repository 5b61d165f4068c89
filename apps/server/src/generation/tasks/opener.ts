import type { TextRequest } from '../generator';
import { describePeople, describeRedo, describeTone, FACT_KEYS, HOUSE_RULES } from './common';
import { TEXT, type Keys, type Task } from './task';

const INSTRUCTIONS = `You write the first thing that the user (Me) says to someone they have matched with or just noticed (Them). Me should want to use each untouched, and Them should smile and want to answer.

Write three, best first, each good enough to be the only one.
- Each picks up a different detail of Them or the situation and gives them something easy and fun to answer: a playful question, a light tease, or real curiosity. With no details, say a warm hello and ask one lively, everyday question.
- Text tightly, usually 8 to 16 words, as Me would say it aloud. It must read at once: no forced pun, riddle or set-up.
- No remark on their body, and no invitation to meet.
- A pickup line is cheekier and shows interest outright, but is still made for this person or place, and still starts a conversation.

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
