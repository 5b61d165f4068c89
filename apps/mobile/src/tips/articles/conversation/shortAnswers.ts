import type { UnfiledArticle } from '../../article';

export const shortAnswers: UnfiledArticle = {
  id: 'short-answers',
  title: 'What to do with one-word answers',
  summary: 'Make one good attempt, then leave them some room.',
  action: { label: 'Try a fresh topic', kind: 'reply', goal: 'newTopic' },
  bodyMd: `You send three thoughtful sentences. They send "lol". It is hard to know what to do with that, because a bored person and a person carrying shopping up the stairs type exactly the same thing.

## Check what you asked

Some questions can only produce short answers. "Good day?" has been getting "yeah, you?" since phones had aerials. Before you decide anything about them, try one that points at a particular moment.

> **Weak:** Did you have a good weekend?

> **Better:** What's the best thing you ate this weekend? Mine was a petrol station samosa, so the bar is low.

## Look at the whole pattern

Length is only one kind of effort. Someone who writes four words at a time, and who also asks you things and turns up again the next morning, is interested and happens to text like a telegram. They may be much better company out loud, so offer a call or a coffee.

If they never ask you anything and never start, believe that too.

> **Weak:** You're not much of a talker, are you?

> **Better:** I'm better in person than by thumb. Fancy a coffee this week? Fine if not.

Nobody has ever become chattier on being told that they are dull to talk to.

## Put your end down

After one good attempt, stop and see whether they pick the conversation up. There is no need to go cold or ration your words to teach them a lesson. Just get on with your day.

You are choosing as well, remember. If talking to someone feels like moving a sofa on your own, you can decide that it isn't for you.`,
};
