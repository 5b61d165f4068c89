import type { UnfiledArticle } from '../../article';

export const doubleTexting: UnfiledArticle = {
  id: 'double-texting',
  title: 'Is it all right to text twice?',
  takeaway: 'Yes, once. Wait a day or two and bring something new.',
  action: { label: 'Write a follow-up', kind: 'reply', goal: 'keepGoing' },
  bodyMd: `People open a message in a queue, reach the till and forget it. A second one is often a kindness.

## Give it a day or two

- **Go by their usual pace.** Three hours is a shift or a long film.
- **Plans are the exception.** If you are meeting tonight, ask what you need to.
- **Reread your last message.** If it was "haha same", they had nothing to answer.

## Bring something with you

Mention the silence and they owe you an apology, which people put off. Send what would make sense even if they had replied.

> Caption: Two days with no answer
> Weak: Hello?? Guess you're too busy for me.
> Better: Tried the bakery you mentioned. You undersold the cardamom buns.

## Leave out the grovelling

Calling yourself annoying gives them the extra job of reassuring you.

> Weak: Sorry to bother you again, I know I'm probably being a pain.
> Better: How did the interview go? I had my fingers crossed at two.

## Stop at two

A second silence is your answer. Don't send a third message, and don't look for them on another app.`,
};
