import { CHECK_CALLS } from '@wingline/contracts';

import type { TextRequest } from '../generator';
import {
  describeChat,
  describePeople,
  describeRedo,
  describeTone,
  FACT_KEYS,
  HOUSE_RULES,
} from './common';
import { describeDismissal, READS_CHAT } from './reply';
import { oneOf, TEXT, type Keys, type Task } from './task';

const INSTRUCTIONS = `The user (Me) has drafted a text to someone they are dating or have matched with (Them). Judge it as a frank, kind friend would, by how it will land at this point in the chat. Most honest, ordinary texts are fine: typos, plainness and your own taste are no reason to change one. Needy or sharp is a case for coaching, not refusal.

Then write three versions that keep Me's meaning and sound like Me: their language, capitals, slang and emoji. Each is ready to send, no longer than it needs to be, and worded differently. The tone only seasons. Never add a fact or a feeling for Me. ${HOUSE_RULES}`;

const CALL_KEYS: Keys = {
  call: [
    oneOf(CHECK_CALLS),
    `"send" if it will land well as it is. "tweak" if a message is right now but these words would land badly. "hold" if no wording would help because Me should send nothing for now, as when chasing again, writing in anger or drink, or after being asked for space. The versions are then for later.`,
  ],
  why: [TEXT, 'one sentence to Me that quotes the words that matter and says how they will land.'],
};

export const check = (request: TextRequest): Task => ({
  instructions: INSTRUCTIONS,
  input: [
    ...describePeople(request),
    ...describeChat(request),
    ['My draft', request.draft],
    describeTone(request),
    describeDismissal(request),
    ...describeRedo(request),
  ],
  suggests: 'the versions. For "send", the first is the draft unchanged',
  before: CALL_KEYS,
  after: FACT_KEYS,
  warns: true,
  translates: true,
  reads: READS_CHAT,
  tip: 'double-texting',
});
