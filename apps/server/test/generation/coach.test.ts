import { COACH_TIPS, countCharacters, GOALS, LIMITS } from '@wingline/contracts';
import { describe, expect, it } from 'vitest';

import { generate, me, them } from './support';

describe('the coach’s note', () => {
  it.each([
    [{ messages: [them('How was your day?')] }, 'follow-up-questions', 'asked you'],
    [{ messages: [them('fine'), me('Any news?'), them('nope')] }, 'short-answers', 'short'],
    [{ messages: [them('Hello'), me('Hi!')] }, 'double-texting', 'wrote last'],
    [{ goal: 'askOut' }, 'making-the-ask', 'haven’t said much'],
    [{ kind: 'opener' }, 'specific-openers', 'nothing to go on'],
    [
      { kind: 'bio', interests: ['tea'], profilePrompt: 'I geek out on' },
      'profile-prompts',
      'answer',
    ],
  ])('fits %j', async (fields, tipId, words) => {
    expect((await generate(fields)).coach).toEqual({ tipId, note: expect.stringContaining(words) });
  });

  it('names a detail only when the cards pick it up', async () => {
    const { coach } = await generate({ messages: [them('Reached the summit about noon')] });
    expect(coach.note).toContain('“summit”');
    expect((await generate()).coach.note).not.toContain('“');
  });

  it.each(GOALS)('is short and links a bundled tip for %s', async goal => {
    const { coach } = await generate({ goal });
    expect(COACH_TIPS).toContain(coach.tipId);
    expect(countCharacters(coach.note)).toBeLessThanOrEqual(LIMITS.coachNoteChars);
  });
});
