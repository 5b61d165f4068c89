import type { UnfiledArticle } from '../../article';

export const doubleTexting: UnfiledArticle = {
  id: 'double-texting',
  title: 'Is it all right to text twice?',
  summary: 'Yes, once, if the second message brings something new.',
  action: { label: 'Write a follow-up', kind: 'reply', goal: 'keepGoing' },
  bodyMd: `Yes. People open a message in a queue, reach the till and forget that it ever existed. You have done it yourself, to people you love. A second message is often a kindness.

What matters is how it feels to receive.

## Give it a day or two

Three hours of silence is a shift at work or a long film. Early on, wait until a reply is properly overdue by their usual pace. Plans are the exception: if you are meant to be meeting tonight, ask whatever you need to ask.

## Bring something with you

A message about the silence means that they have to begin with an apology, and people put off apologies. Send one that would make sense even if they had already replied.

> **Weak:** Hello?? Guess you're too busy for me.

> **Better:** Tried the bakery you mentioned. You undersold the cardamom buns.

Read your last message again, too. If it was "haha same", they may have had nothing to answer, and could be sitting there thinking that you went quiet.

## Leave out the grovelling

Calling yourself annoying gives them the extra job of reassuring you. You are a person they matched with, sending a text. That is what the thing is for.

> **Weak:** Sorry to bother you again, I know I'm probably being a pain.

> **Better:** How did the interview go? I had my fingers crossed at two.

## Stop at two

If the follow-up also goes unanswered, that is your answer, even though it is an unsatisfying one. Don't send a third, and don't go looking for them on another app. They know where you are, and the last thing they heard from you was friendly.`,
};
