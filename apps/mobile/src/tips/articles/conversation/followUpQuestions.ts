import type { UnfiledArticle } from '../../article';

export const followUpQuestions: UnfiledArticle = {
  id: 'follow-up-questions',
  title: 'Ask the second question',
  takeaway: 'Stay on their answer. The story is usually one question further in.',
  scene: 'shortAnswers',
  action: { label: 'Keep a chat going', kind: 'reply', goal: 'keepGoing' },
  bodyMd: `Hop from work to siblings to weekends, and you will learn enough to open a bank account without having any fun.

## Stay where you are

A first answer is the short version, offered to see whether you care. Find the word with some feeling in it and ask about that.

> Them: I'm a vet nurse, today was chaos
> Weak: Cool! Any plans for the weekend?
> Better: What species was the chaos?

## Go for the experience

How long they have lived in Leeds is a number. What they missed when they moved could last all evening. These fit almost anywhere:

- What did you get wrong when you started?
- What's the bit nobody warns you about?

## Pay your way

Questions in a row feel like passport control. Every message or two, offer something of your own at about the same depth.

> Them: Just back from a swim in the sea
> Weak: Where do you swim? How often? Is it cold?
> Better: I tried that once and made a noise that worried a lifeguard. Does the first minute get easier?

If they step around a question, let them.`,
};
