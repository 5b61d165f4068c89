import { expect, it } from 'vitest';

import { scoreReading } from './score';

const them = (text, more) => ({ sender: 'them', text, ...more });
const me = text => ({ sender: 'me', text });
const chat = (...messages) => ({ file: 'chat.png', isChat: true, messages });

it('allows one wrong character in ten, and no more', () => {
  const label = chat(them('Sounds good to me'), me('See you'));
  expect(scoreReading(label, [them('Sounds good to ne'), me('See yov')])).toMatchObject({
    expected: 2,
    recovered: 1,
    rightLast: false,
    missed: [me('See you')],
    extra: [me('See yov')],
  });
});

it('scores the sender apart from the text', () => {
  expect(scoreReading(chat(them('Hello')), [me('Hello')])).toMatchObject({
    recovered: 1,
    rightSender: 0,
    rightLast: false,
  });
});

it('matches each message once and in order', () => {
  const score = scoreReading(chat(them('One'), me('Two')), [me('Two'), me('Two'), them('One')]);
  expect(score.recovered).toBe(1);
  expect(score.extra).toHaveLength(2);
});

it('expects neither emoji nor messages that are partly hidden', () => {
  const label = chat(them('half of this is hidden', { cutOff: true }), me('Nice 😁'), them('🙄'));
  expect(scoreReading(label, [them('is hidden'), me('Nice')])).toMatchObject({
    expected: 1,
    recovered: 1,
    rightLast: true,
    extra: [],
  });
});

it('marks any message in an image with no chat as a wrong verdict', () => {
  const label = { file: 'form.png', isChat: false, messages: [] };
  expect(scoreReading(label, []).rightVerdict).toBe(true);
  expect(scoreReading(label, [them('Sign in')]).rightVerdict).toBe(false);
});
