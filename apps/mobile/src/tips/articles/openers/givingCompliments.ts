import type { UnfiledArticle } from '../../article';

export const givingCompliments: UnfiledArticle = {
  id: 'giving-compliments',
  title: 'Compliments that start a conversation',
  summary: 'Praise something they chose, and they can tell you about it.',
  action: { label: 'Write an opener', kind: 'opener', openerKind: 'opener' },
  bodyMd: `You matched, so they already suspect that you like their face. Saying so leaves them with one available answer, which is "thanks", and then you are both standing there.

## Praise a decision

Cheekbones just happen to a person. The yellow coat was a choice, and so was the joke in their second prompt. Choices come with stories attached, which gives a compliment somewhere to go.

> **Weak:** You're absolutely stunning.

> **Better:** That yellow coat is magnificent. Was it a long search or love at first sight?

## Say what it did to you

A verdict like "you're funny" can sound as if you are holding up a scorecard. Reporting your own reaction is warmer, and they can't modestly disagree with it.

> **Weak:** You're actually pretty funny for an accountant.

> **Better:** Your bit about the office fridge made me laugh out loud in the quiet carriage.

Watch for "actually" and "for a". Both smuggle in the news that you expected less. The same goes for praise that runs down everyone else, such as "finally, someone normal on here". And never make a compliment out of someone's race, size, disability or being trans. It tells them that you saw a category first.

## Leave it at one

A single compliment is a pleasure to get. By the fourth they are wondering what you are selling. Say it once and carry on talking as equals.

When one comes your way, try accepting it. "Thank you, that's made my afternoon" is much nicer to receive than a detailed case for why they are mistaken.`,
};
