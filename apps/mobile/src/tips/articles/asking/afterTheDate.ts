import type { UnfiledArticle } from '../../article';

export const afterTheDate: UnfiledArticle = {
  id: 'after-the-date',
  title: 'What to send after the date',
  takeaway: 'If you had a good time, say so by the next morning and ask for another.',
  scene: 'askingOut',
  action: { label: 'Ask for a second date', kind: 'reply', goal: 'askOut' },
  bodyMd: `Whoever decided that you should wait three days had a landline.

## Be clearer than feels cool

People send "had a nice time" for both yes and no. Mention a moment you liked, and say outright that you want to meet again.

> Them: Home! Thanks for tonight
> Weak: Thanks, was nice to meet you.
> Better: Still laughing about you apologising to that statue. I had a lovely time and I'd like to see you again.

- **If they feel the same, offer a day.** Any "oh, you have to try it" is a ready-made plan.
- **Keep it the size of one date.** If you have named your future dog, don't say so yet.

## If you aren't sure

Nerves make people worse at being themselves. If you were comfortable and are still curious, go again. If you mainly felt relief going home, trust that.

## If it's a no

Tell them within a day or two, with no plans that you don't mean.

> Them: Shall we do it again?
> Weak: Yeah we should definitely do that at some point!
> Better: Thank you for last night. I didn't feel a romantic spark, but I'm glad we met.

If they made you feel unsafe, you owe them no message at all.`,
};
