import type { UnfiledArticle } from '../../article';

export const planningAFirstDate: UnfiledArticle = {
  id: 'planning-a-first-date',
  title: 'Plan a date that is easy to enjoy',
  takeaway: 'Keep it short, public and cheap, with something to look at.',
  scene: 'askingOut',
  action: { label: 'Suggest a date', kind: 'reply', goal: 'askOut' },
  bodyMd: `A first date only has to tell you whether you would like a second. That takes about an hour.

## Start small

A coffee can grow into lunch, and a market or an odd museum rescues most silences. The cinema can wait.

"I don't mind" is meant generously, but it leaves them all the work.

> Them: So what shall we do?
> Weak: I don't mind, whatever you want to do!
> Better: How about the Sunday market at eleven? We can get coffee and judge other people's antiques.

## Check that it suits them

Drink, cost, stairs or noise might be a problem. Pick somewhere you can both get home from, and let them change it without saying why.

> Weak: I know a cocktail place right by my flat. Dress up.
> Better: There's a café by the station, about halfway. Would that suit, or is somewhere else easier?

## Before you set off

- **Confirm the day before:** "Still good for eleven? Looking forward to it."
- **Expect to pay your half.** A treat is a gift, and nobody owes anything for a flat white.`,
};
