import type { UnfiledArticle } from '../../article';

export const flirtingByText: UnfiledArticle = {
  id: 'flirting-by-text',
  title: 'From friendly to flirty',
  summary: 'Take one small step and see whether they take one too.',
  action: { label: 'Write a reply', kind: 'reply', goal: 'keepGoing' },
  bodyMd: `It is possible to chat so pleasantly for so long that you both start to feel like colleagues. Flirting is how you mention, now and then, that you remember which app this is.

## Let them see you enjoying it

The simplest kind takes no wit at all. When they make you smile, say so, and say what did it.

> **Weak:** Haha that's interesting.

> **Better:** You being this worked up about roundabouts is weirdly attractive.

Putting the two of you in the same sentence works as well. "We'd be thrown out of that museum" is a tiny imaginary date, and they can join in or let it pass.

## Tease what they are proud of

Good teasing is about something they have offered up happily, like their colour-coded spice rack. Stay away from anything they might lie awake about, which includes their looks and their income. If a joke needs them to feel a bit smaller in order to work, bin it.

> **Weak:** You'd be cute if you weren't such a nerd.

> **Better:** A spreadsheet for your houseplants. I'm trying to stay calm but this is very much my type.

## One step, then look

Send one flirty message and read what comes back. If they play along or raise you, lovely. If they answer the sensible half and ignore the rest, go back to friendly without making a speech about it. Some people only warm up in person.

Anything sexual needs a clear invitation, and that goes double for photos. When you can't tell whether it would be welcome, ask. Someone who is keen will enjoy being asked.`,
};
