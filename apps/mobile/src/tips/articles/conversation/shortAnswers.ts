import type { UnfiledArticle } from '../../article';

export const shortAnswers: UnfiledArticle = {
  id: 'short-answers',
  title: 'What to do with one-word answers',
  takeaway: 'Make one good attempt, then stop and see whether they pick it up.',
  scene: 'shortAnswers',
  action: { label: 'Try a fresh topic', kind: 'reply', goal: 'newTopic' },
  bodyMd: `A bored person and a person carrying shopping upstairs type exactly the same "lol".

## Check what you asked

Some questions can only get short answers. Before you judge, try one that points at a particular moment.

> Them: fine thanks
> Weak: Did you have a good weekend?
> Better: What's the best thing you ate this weekend? Mine was a petrol station samosa, so the bar is low.

## Look at the whole pattern

- **Brief, but they ask things and come back?** They just text like a telegram. Offer a call or a coffee.
- **They never ask and never start?** Believe that too.

Nobody gets chattier on being told that they are dull.

> Them: ha yeah. you?
> Weak: You're not much of a talker, are you?
> Better: I'm better in person than by thumb. Fancy a coffee this week? Fine if not.

## Put your end down

Don't go cold to teach them a lesson. Just get on with your day. You are choosing too, and can decide that this isn't for you.`,
};
