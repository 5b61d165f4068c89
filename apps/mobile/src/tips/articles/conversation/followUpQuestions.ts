import type { UnfiledArticle } from '../../article';

export const followUpQuestions: UnfiledArticle = {
  id: 'follow-up-questions',
  title: 'Ask the second question',
  summary: 'The good part is usually one question further in.',
  action: { label: 'Keep a chat going', kind: 'reply', goal: 'keepGoing' },
  bodyMd: `Plenty of chats die with both people trying hard. One asks about work, gets an answer and moves on to siblings. Ten minutes later they know enough to open a bank account in each other's name and neither has had any fun.

## Stay where you are

A first answer is usually the short version, offered to see whether you care. Ask about it again and you get the story.

Say they write, "I'm a vet nurse, today was chaos."

> **Weak:** Cool! Any plans for the weekend?

> **Better:** What species was the chaos?

Look for the word with some feeling in it. If they "finally" finished painting the hall, or went to a "strange" wedding, that word is a door they have left open for you.

## Go for the experience

Facts run out quickly. How long they have lived in Leeds is a number, and then it's your turn again. What they missed when they first moved could last all evening.

A couple that fit almost anywhere:

- What did you get wrong when you started?
- What's the bit nobody warns you about?

## Pay your way

Too many questions in a row starts to feel like passport control. Every message or two, offer something of your own at about the same depth as theirs.

> **Weak:** Where do you swim? How often? Is it cold?

> **Better:** I tried sea swimming once and made a noise that worried a lifeguard. Does the first minute get easier?

If they step around a question, let them. There will be another door along shortly.`,
};
