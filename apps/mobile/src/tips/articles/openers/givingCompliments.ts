import type { UnfiledArticle } from '../../article';

export const givingCompliments: UnfiledArticle = {
  id: 'giving-compliments',
  title: 'Compliments that start a conversation',
  takeaway: 'Praise something they chose, say it once, and ask for the story.',
  scene: 'firstMessage',
  action: { label: 'Write an opener', kind: 'opener', openerKind: 'opener' },
  bodyMd: `You matched, so they know that you like their face. Saying so leaves them one answer: "thanks".

## Praise a decision

Cheekbones just happen to a person. A coat or a joke was a choice, and choices come with stories.

> Weak: You're absolutely stunning.
> Better: That yellow coat is magnificent. Was it a long search or love at first sight?

## Say what it did to you

"You're funny" can sound like a scorecard. Your own reaction is warmer, and they can't modestly disagree with it.

> Weak: You're actually pretty funny for an accountant.
> Better: Your bit about the office fridge made me laugh out loud in the quiet carriage.

## What to leave out

- **“Actually” and “for a”.** Both say that you expected less.
- **Running others down,** as in "finally, someone normal on here".
- **Their race, size, disability or being trans.** It says that you saw a category first.
- **Three more compliments.** They will wonder what you are selling.

When one comes your way, accept it: "Thank you, that's made my afternoon."`,
};
