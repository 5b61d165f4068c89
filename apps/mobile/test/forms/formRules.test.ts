import { describe, expect, it } from 'vitest';

import { addInterests, bioProblem } from '../../src/profile';
import { toInput } from '../../src/forms';
import { switchMatch } from '../../src/matches';
import {
  appendPaste,
  chooseSpeaker,
  completePaste,
  prefillForShare,
  replyProblem,
  speakersIn,
} from '../../src/reply';
import { buildDraft, buildMatch } from '../support';

const them = text => ({ sender: 'them', text });

describe('a reply', () => {
  it.each([
    [{ messages: [them('  ')] }, 'Add at least one message'],
    [{ messages: Array(8).fill(them('😀'.repeat(500))) }, null],
    [
      { messages: [them('a'.repeat(4001))] },
      'The chat is 1 character over the limit. Remove older messages.',
    ],
    [{ pendingText: 'not added yet' }, 'Add the pasted text to the chat, or clear it'],
  ])('is checked before it is sent (%#)', (fields, problem) => {
    expect(replyProblem(buildDraft(fields), 0, [])).toBe(problem);
  });

  it('is sent without empty rows, and a long row as several', () => {
    const long = 'word '.repeat(150).trim();
    const { messages } = toInput(buildDraft({ messages: [them(''), them(long)] }), []);
    expect(messages).toHaveLength(2);
    expect(messages.map(row => row.text).join(' ')).toBe(long);
  });

  it('remembers which pasted name is the user, and sends no names', () => {
    const first = appendPaste(
      [them('')],
      [
        { speaker: 'Jules', text: 'a' },
        { speaker: 'Me', text: 'b' },
      ]
    ).messages;
    expect(speakersIn(first)).toEqual(['Jules']);
    const { messages } = appendPaste(chooseSpeaker(first, 'Jules'), [
      { speaker: 'Jules', text: 'c' },
    ]);
    expect(toInput(buildDraft({ messages }), []).messages).toEqual(
      [...'abc'].map(text => ({ sender: 'me', text }))
    );
  });

  it('completes a paste that filled the field, but only from the same text', () => {
    const copied = 'a line of the export\r\n'.repeat(50);
    const whole = `typed ${copied.replaceAll('\r', '')}`;
    expect(completePaste(whole.slice(0, 400), copied)).toBe(whole);
    expect(completePaste(whole.slice(0, 400), 'something else '.repeat(50))).toBeNull();
  });

  it('takes the images of a share over its caption, and ignores an empty share', () => {
    const prefill = prefillForShare({ text: 'Screenshot', imageUris: ['content://1'] }, 'witty');
    expect(prefill).toEqual({
      draft: expect.objectContaining({ tone: 'witty' }),
      sharedImages: ['content://1'],
    });
    expect(prefillForShare({ text: ' ', imageUris: [] }, 'witty')).toBeNull();
  });
});

describe('interests', () => {
  it('that are too long or too many stay in the field', () => {
    const long = 'x'.repeat(31);
    const fields = addInterests(['Café'], `cafe, ${long}, jazz`);
    expect(fields).toEqual({ interests: ['Café', 'jazz'], pendingText: long });
    expect(bioProblem(fields)).toBe('Keep each interest to 30 characters');

    const crowded = addInterests([], [...'abcdefghijkl'].join());
    expect(crowded.pendingText).toBe('k, l');
    expect(bioProblem(crowded)).toBe('A bio takes up to 10 interests');
  });
});

describe('picking a match', () => {
  const match = buildMatch({ notes: 'climbs' });

  it('keeps what the user had typed', () => {
    expect(switchMatch(buildDraft({ context: 'has a beagle' }), match).context).toBe(
      'climbs\nhas a beagle'
    );
  });

  it("drops the previous match's notes and chat", () => {
    const draft = buildDraft({
      matchId: buildMatch().id,
      context: 'keeps bees',
      continuesChat: true,
    });
    expect(switchMatch(draft, match)).toEqual({
      matchId: match.id,
      context: 'climbs',
      continuesChat: false,
    });
  });
});
