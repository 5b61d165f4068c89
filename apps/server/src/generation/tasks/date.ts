import type { DateHelp } from '@wingline/contracts';

import type { TextRequest } from '../generator';
import { describeChat, describePeople, describeRedo, HOUSE_RULES } from './common';
import type { Task } from './task';

const INSTRUCTIONS = `You help the user (Me) prepare for a date with Them. Build each suggestion on a different thing that is known of Them, or that both enjoy, and respect any limit that either has stated. Each is one sentence of at most 25 words.

Never name a venue, event or place that the request does not name, and never invent a fact about either person. ${HOUSE_RULES}`;

const JOBS: Record<DateHelp, string> = {
  ideas: 'Suggest things to do together, in public and easy to leave, each with why it suits us.',
  questions: 'Suggest open questions that I could ask in person, in the words I would say.',
};

export const date = (request: TextRequest): Task => ({
  instructions: INSTRUCTIONS,
  input: [
    ...describePeople(request),
    ...describeChat(request),
    JOBS[request.dateHelp ?? 'ideas'],
    ...describeRedo(request),
  ],
  tip: 'planning-a-first-date',
});
