import type { TextRequest } from '../generator';
import { describePeople, describeRedo, describeTone, FACT_KEYS, HOUSE_RULES } from './common';
import { TEXT, type Keys, type Task } from './task';

const INSTRUCTIONS = `You write the first thing that the user (Me) says to someone they have matched with or just noticed (Them). Me should want to use each untouched, and Them should smile and want to answer.

Write three, best first, each good enough to be the only one.
- Each has a different idea and opening, and gives them something concrete and easy to answer.
- Text tightly, in one or two short beats, usually 7 to 15 words. Cut what is already implied.
- Get humour from their exact words, in one light touch that is clear at a glance: a beekeeper gets "Do the bees know you're seeing other people?". The tone only seasons, and plain warmth beats a strained joke. Make it about them or the two of us, never about Me's nerves or the line itself.
- A pickup line is cheekier and shows interest. No remark on their body.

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
