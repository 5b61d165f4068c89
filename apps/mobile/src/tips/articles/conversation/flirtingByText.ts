import type { UnfiledArticle } from '../../article';

export const flirtingByText: UnfiledArticle = {
  id: 'flirting-by-text',
  title: 'From friendly to flirty',
  takeaway: 'Take one small step, and see whether they take one too.',
  action: { label: 'Write a reply', kind: 'reply', goal: 'keepGoing' },
  bodyMd: `Chat pleasantly for long enough and you become colleagues. Flirting shows that you remember which app this is.

## Let them see you enjoying it

When they make you smile, say what did it. Or put you both in one sentence: "We'd be thrown out of that museum."

> Them: and NOBODY indicates when they leave a roundabout
> Weak: Haha that's interesting.
> Better: You being this worked up about roundabouts is weirdly attractive.

## Tease what they are proud of

Stay away from anything they might lie awake about, such as looks or income. If a joke needs them to feel smaller, bin it.

> Them: I may have a spreadsheet for my houseplants
> Weak: You'd be cute if you weren't such a nerd.
> Better: I'm trying to stay calm but this is very much my type.

## One step, then look

- **If they play along,** lovely.
- **If they answer only the sensible half,** go back to friendly without a speech. Some people warm up in person.
- **Anything sexual needs a clear invitation,** photos most of all. When you can't tell, ask.`,
};
