import { describe, expect, it } from 'vitest';

import { readPaste } from '../../src/paste';
import { completePaste, isBulkPaste, splitEdit } from '../../src/reply/fieldEdits';
import { addPaste, chooseSpeaker, NEITHER, withRows } from '../../src/reply/pasting';
import { replyProblem } from '../../src/reply/validation';
import { flipSender } from '../../src/sessions';
import { chat } from '../results/scriptedApp';
import { buildDraft } from '../support';

const EMPTY = buildDraft({ messages: chat('') });
const stamped = (...lines) => lines.map(line => `[09/03, 18:02] ${line}`).join('\n');
const paste = async (draft, text, options = {}) => ({
  ...draft,
  ...addPaste(draft, await readPaste(text), options).chat,
});
const problemWith = draft =>
  replyProblem({ ...EMPTY, ...draft }, { screenshots: 0, remembered: 0 });

const TALK = [
  'Noor: coffee on Thursday?',
  'Jules: only if there is cake',
  'Noor: obviously there is cake',
];

it.each([
  [{ messages: chat('  ') }, 'Add at least one message'],
  [{ messages: chat(''), ownMessage: 'hi' }, null],
  [{ messages: chat(...Array(8).fill('😀'.repeat(500))) }, null],
  [
    { messages: chat('a'.repeat(4001)) },
    'The chat is 1 character over the limit. Remove older messages.',
  ],
  [{ pendingText: 'not added yet' }, 'Add the pasted text to the chat, or clear it'],
])('a reply is checked before it is sent (%#)', (fields, problem) => {
  expect(problemWith(fields)).toBe(problem);
});

describe('"Which one is you?"', () => {
  it('must be answered, and the answer can be changed', async () => {
    const pasted = await paste(EMPTY, stamped(...TALK));
    expect(problemWith(pasted)).toBe('Say which one is you');
    const answered = chooseSpeaker(chooseSpeaker(pasted, 'Noor'), 'Jules');
    expect(answered.messages.map(({ sender }) => sender)).toEqual(['them', 'me', 'them']);
    expect([answered.theirName, problemWith(answered)]).toEqual(['Noor', null]);
  });

  it('takes Neither for one speaker, and asks again when a second appears', async () => {
    const answered = chooseSpeaker(await paste(EMPTY, stamped(TALK[0])), NEITHER);
    expect([answered.theirName, problemWith(answered)]).toEqual(['Noor', null]);
    expect(problemWith(await paste(answered, stamped(...TALK)))).toBe('Say which one is you');
  });

  it('is answered by the name of the match that the form is for', async () => {
    expect((await paste(EMPTY, stamped(...TALK), { matchName: 'Noor 🌱' })).mySpeaker).toBe(
      'Jules'
    );
  });

  it.each([
    [TALK, { mySpeaker: 'Jules', theirName: 'Noor' }],
    [[TALK[0]], { mySpeaker: NEITHER, theirName: 'Noor' }],
  ])('follows when the user swaps all sides (%#)', async (lines, names) => {
    const wrong = chooseSpeaker(await paste(EMPTY, stamped(...lines)), 'Noor');
    expect(withRows(wrong, wrong.messages.map(flipSender))).toMatchObject(names);
  });

  it('is left as it was by other edits', async () => {
    const pasted = await paste(EMPTY, stamped(...TALK));
    expect(withRows(pasted, pasted.messages.slice(1)).mySpeaker).toBeNull();
    const answered = chooseSpeaker(pasted, 'Jules');
    const [first, ...rest] = answered.messages;
    for (const rows of [[first], [flipSender(first), ...rest]])
      expect(withRows(answered, rows)).toMatchObject({ mySpeaker: 'Jules', theirName: 'Noor' });
  });

  it("holds for the next chat, which takes its own speaker's name", async () => {
    const answered = chooseSpeaker(await paste(EMPTY, stamped(...TALK)), 'Jules');
    const cleared = { ...answered, ...withRows(answered, []) };
    expect(cleared.theirName).toBeNull();
    expect(await paste(cleared, stamped('Kit: hello', 'Jules: hi'))).toMatchObject({
      theirName: 'Kit',
      messages: chat('hello', '>hi'),
    });
  });
});

it.each([
  ['later', TALK.slice(0, 2), TALK.slice(1)],
  ['earlier', TALK.slice(1), TALK.slice(0, 2)],
  ['identical', TALK, TALK],
])('a second, %s paste repeats no line', async (_, first, second) => {
  const answered = chooseSpeaker(await paste(EMPTY, stamped(...first)), 'Jules');
  expect((await paste(answered, stamped(...second))).messages).toMatchObject(
    chat('coffee on Thursday?', '>only if there is cake', 'obviously there is cake')
  );
});

it("a paste into a row takes that row's place and side", async () => {
  const draft = buildDraft({ messages: chat('first', '>', 'last') });
  const { messages } = await paste(draft, 'one\ntwo', { into: { index: 1, sender: 'me' } });
  expect(messages).toEqual(chat('first', '>one', '>two', 'last'));
});

describe('an edit of a field', () => {
  it.each([
    ['', 'hey\nyou', 'hey\nyou', ''],
    ['old text', 'hey\nyou!', 'hey\nyou!', ''],
    ['a much longer line than the paste', 'hey\nyou', 'hey\nyou', ''],
    ['hey', 'hey\nhow are you', '\nhow are you', 'hey'],
    ['hey', 'hey you\nhow are you', 'hey you\nhow are you', ''],
    ['hello', 'hi\ntherehello', 'hi\nthere', 'hello'],
    ['hello', `hello${stamped('Noor: hi')}`, stamped('Noor: hi'), 'hello'],
  ])('from %j to %j is a pasted chat', (before, after, pasted, kept) => {
    expect(isBulkPaste(before, after)).toBe(true);
    expect(splitEdit(before, after)).toEqual({ pasted, kept });
  });

  it.each([
    ['one two', 'one\n two'],
    ['one\n', 'one\nt'],
    ['one\n', 'one\nswiped'],
    ['one\nteh', 'one\nthe\n'],
    ['', 'one message, pasted\n'],
    ['one\ntwo\nthree', 'one\nthree'],
  ])('from %j to %j is not', (before, after) => {
    expect(isBulkPaste(before, after)).toBe(false);
  });

  it('that filled it is completed, but only from the same text', () => {
    const copied = 'a line of the export\r\n'.repeat(50);
    const whole = `typed ${copied.replaceAll('\r', '')}`;
    expect(completePaste(whole.slice(0, 400), copied)).toBe(whole);
    expect(completePaste(whole.slice(0, 400), 'something else '.repeat(50))).toBeNull();
  });
});
