import type { UnfiledArticle } from '../../article';

export const afterTheDate: UnfiledArticle = {
  id: 'after-the-date',
  title: 'What to send after the date',
  summary: 'If you had a good time, you can just say so.',
  action: { label: 'Ask for a second date', kind: 'reply', goal: 'askOut' },
  bodyMd: `Somebody once decided that you should wait three days before getting in touch. That person had a landline. If you enjoyed yourself, say so that evening or the next morning, while they are still wondering.

## Be clearer than feels cool

"Had a nice time, thanks" is what people send when they want a second date. Unfortunately it is also what they send when they don't. Mention a moment you liked, and say outright that you would like another.

> **Weak:** Thanks for tonight, was nice to meet you.

> **Better:** Still laughing about you apologising to that statue. I had a lovely time and I'd like to see you again.

If they feel the same, offer a day. Anything that came up as "oh, you have to try it" is a second date that has planned itself.

Keep the size of the message in step with the two hours you have spent together. You may privately have named the dog you will own, but that can stay between you and the dog.

## If you aren't sure

Nerves make a lot of people slightly worse at being themselves. If you were comfortable and are still curious, a second date is a fair way to find out. If what you mainly felt on the way home was relief, trust that.

## If it's a no

Tell them within a day or two, and resist padding it with plans that you don't mean.

> **Weak:** Yeah we should definitely do it again at some point!

> **Better:** Thank you for last night. I didn't feel a romantic spark, but I'm glad we met.

If they made you feel unsafe, you owe them no message at all.`,
};
