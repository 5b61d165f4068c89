import type { UnfiledArticle } from '../../article';

export const waitingForAReply: UnfiledArticle = {
  id: 'waiting-for-a-reply',
  title: 'Surviving the wait for a reply',
  summary: 'What to do between sending it and hearing back.',
  bodyMd: `You sent it eleven minutes ago. Since then you have reread it six times, and the exclamation mark has started to look unhinged.

The message is fine. You are short of information, and a mind that is short of information makes some up.

## Stick to what you know

What you know is that they haven't replied yet. Everything after that is a story, and it is odd how the story always stars you. Think of the messages sitting unanswered on your own phone right now, and how few of those people you have gone off.

Being online doesn't mean much either. People often save the reply they care about for when they can do it properly.

## Don't go back in to tidy

The itch to explain a joke or withdraw a question is strongest in the first hour. Scratch it and they will come out of a meeting to find that you have had a whole conversation without them.

> **Weak:** Sorry, that was a weird thing to say. Ignore me. Unless you liked it?

When they do reply, skip the inquest and carry on.

> **Better:** A four-hour meeting! Did anyone make it out? Tell me you at least got biscuits.

There is no need to make them wait the same length of time in return. Answer when it suits you.

## Give your hands something else to do

Turn off the app's notifications and choose when you will next look. Then do something that is awkward with a phone in your hand. Swimming is ideal, and bread is good.

If dating is regularly costing you sleep, take a week off and talk to someone you trust. It also helps to notice who leaves you feeling calm. That is worth a lot in a person.`,
};
