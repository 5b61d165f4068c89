import type { UnfiledArticle } from '../../article';

export const planningAFirstDate: UnfiledArticle = {
  id: 'planning-a-first-date',
  title: 'Plan a date that is easy to enjoy',
  summary: 'Keep it short, with something to look at besides each other.',
  action: { label: 'Suggest a date', kind: 'reply', goal: 'askOut' },
  bodyMd: `A first date has one job, which is to find out whether you would like a second. That takes about an hour. Book a nine-course tasting menu and you may have your answer with eight courses to go.

## Start small

Choose something that ends by itself and can be stretched if you are both having a nice time. A coffee can grow into lunch. It also helps to have things to point at, so a market or a small, odd museum will rescue you from most silences. The cinema is two hours of sitting beside a stranger in the dark, and can wait.

> **Weak:** I don't mind, whatever you want to do!

> **Better:** How about the Sunday market at eleven? We can get coffee and judge other people's antiques.

"I don't mind" is meant generously, and it leaves them doing all the work.

## Check that it suits them

You don't yet know whether they drink, or what they can afford this month. Stairs or loud rooms might be a problem. Pick somewhere public and inexpensive that you can both get home from, and give them a way to change it without explaining why.

> **Weak:** I know a cocktail place right by my flat. Dress up.

> **Better:** There's a café by the station, about halfway for us both. Would that suit, or is somewhere else easier?

## Confirm, and bring your wallet

Send a line the day before. "Still good for eleven? Looking forward to it" spares you both a morning of doubt.

Expect to pay for your own half. If one of you wants to treat the other, that is a gift, and nobody owes anything for a flat white.`,
};
