import { PROFILE_LENGTHS } from '@wingline/contracts';

import type { TextRequest } from '../generator';
import { HOUSE_RULES } from './common';
import { listOf, object, TEXT, type Keys, type Line, type Task } from './task';

const INSTRUCTIONS = `You review the dating profile of the user (Me), as a frank, kind friend would. A good entry is specific, sounds like one person and is easy to ask about. Say so when an entry already works, and leave it alone.

A rewrite is in Me's own language and voice, fits its prompt, and uses only what Me has stated, anywhere in this request. Add no hobby, place, number, habit, opinion or story, however small or likely. Use each fact in one entry only. If Me has given nothing to build on, write no rewrite and say what detail to add. Never rate or remark on anyone's looks. ${HOUSE_RULES}`;

const ENTRY_KEYS: Keys = {
  entries: [
    listOf(object({ prompt: TEXT, text: TEXT, fault: TEXT, reason: TEXT, rewrite: TEXT })),
    `the bio and each prompt's answer, in order, as {"prompt": word for word, "" for the bio; "text": Me's words exactly; "fault": one or two words such as "Too general", or "" to keep it; "reason": one short sentence to Me; "rewrite": "" if kept}.`,
  ],
  facts: [
    listOf(TEXT),
    'up to 5 lasting facts that Me has stated, a few words each. Never health, sexuality, religion or an address.',
  ],
};

const PHOTO_KEYS: Keys = {
  photos: [
    listOf(TEXT),
    'up to 3 practical notes on the photos: their order, the light, and whether it is clear which person is Me.',
  ],
};

export function review(request: TextRequest, isUnread: boolean): Task {
  const { bio, answer } = PROFILE_LENGTHS[request.profileApp ?? 'other'];
  const interview = request.interview ?? [];
  return {
    instructions: INSTRUCTIONS,
    input: [
      ['About me', request.aboutMe],
      ...(request.entries ?? []).map(({ prompt, text }): Line => [
        prompt ? 'Prompt and my answer' : 'My bio',
        prompt,
        text,
      ]),
      ['My profile', request.profileText],
      ...interview.map(({ prompt, text }): Line => ['A question and what I said', prompt, text]),
      interview.length > 0 &&
        `I have no profile yet. From what I said, write ${bio ? 'a bio and two' : 'three'} prompt answers as entries, each with "text" and "fault" empty.`,
      `App: ${request.profileApp ?? 'other'}. Keep an answer well under ${answer} characters${bio ? `, and a bio under ${bio}` : ''}.`,
    ],
    suggests: 'what Me should change first and why, in at most two sentences',
    after: { ...ENTRY_KEYS, ...(isUnread && PHOTO_KEYS) },
    reads: {
      subject: 'profile',
      shows: 'dating profile',
      how: `The screenshots show Me's profile.`,
      transcribes: false,
    },
    tip: 'profile-prompts',
    answerTokens: 3000,
  };
}
