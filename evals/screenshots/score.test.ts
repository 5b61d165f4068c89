import { expect, it } from 'vitest';

import { scoreReading } from './score';

const them = (text, more) => ({ sender: 'them', text, ...more });
const me = text => ({ sender: 'me', text });
const score = (label, messages, more) => scoreReading(label, { messages, ...more });
const chat = (...messages) => ({ file: 'chat.png', isChat: true, messages });

it('allows one wrong character in ten, and no more', () => {
  const label = chat(them('Sounds good to me'), me('See you'));
  expect(score(label, [them('Sounds good to ne'), me('See yov')])).toMatchObject({
    expected: 2,
    recovered: 1,
    rightLast: false,
    missed: [me('See you')],
    misread: [me('See yov')],
    falseRows: [],
  });
});

it('scores the sender apart from the text', () => {
  expect(score(chat(them('Hello')), [me('Hello')])).toMatchObject({
    recovered: 1,
    rightSender: 0,
    rightLast: false,
  });
});

it('matches each message once and in order', () => {
  const { recovered, falseRows } = score(chat(them('One'), me('Two')), [
    me('Two'),
    me('Two'),
    them('One'),
  ]);
  expect(recovered).toBe(1);
  expect(falseRows).toHaveLength(2);
});

it('expects neither emoji among words nor messages that are partly hidden', () => {
  const label = chat(them('half of this is hidden', { cutOff: true }), me('Nice 😁'));
  expect(score(label, [them('is hidden'), me('Nice')])).toMatchObject({
    expected: 1,
    recovered: 1,
    rightLast: true,
    falseRows: [],
  });
});

it('wants a placeholder on the right side for a closing emoji', () => {
  const label = chat(me('Dinner?'), them('👎'));
  expect(score(label, [me('Dinner?')])).toMatchObject({ rightLast: false, rightLastWords: true });
  expect(score(label, [me('Dinner?'), me('[emoji]')])).toMatchObject({
    rightLast: false,
    rightPlaceholders: 0,
  });
  expect(score(label, [me('Dinner?'), them('[emoji]')])).toMatchObject({
    rightLast: true,
    rightPlaceholders: 1,
  });
});

it('tells a missing name from a wrong one', () => {
  const named = name => ({ ...chat(), name });
  expect(score(named('Maya'), [])).toMatchObject({ rightName: false, wrongName: undefined });
  expect(score(named(null), [], { name: 'Chat' })).toMatchObject({
    rightName: undefined,
    wrongName: 'Chat',
  });
});

it('accepts an unread script only for a chat that is in one', () => {
  expect(score(chat(them('Привет')), [], { unreadScript: true }).missed).toEqual([]);
  expect(score(chat(them('Hello')), [], { unreadScript: true }).missed).toHaveLength(1);
});

it('marks any message in an image with no chat as wrong', () => {
  const label = { file: 'form.png', isChat: false, messages: [] };
  expect(score(label, []).rightOnChatOrNot).toBe(true);
  expect(score(label, [them('Sign in')]).rightOnChatOrNot).toBe(false);
});
