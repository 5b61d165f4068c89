import type { UnfiledArticle } from '../../article';

export const pickupLines: UnfiledArticle = {
  id: 'pickup-lines',
  title: 'How to get away with a pickup line',
  takeaway: 'Build the line from their profile, keep it clean, then drop the act.',
  scene: 'firstMessage',
  action: { label: 'Write a pickup line', kind: 'opener', openerKind: 'pickup' },
  bodyMd: `A line is an offer to be silly together for a moment, and a groan counts as a yes.

## Make it to measure

Even a dreadful pun is a small present when it was made for them. Leave their name out of it: April has heard that one.

> Caption: Their profile: librarian
> Weak: Are you a parking ticket? Because you've got fine written all over you.
> Better: I had a line ready but it's three weeks overdue and I'm too ashamed to bring it in.

## Keep it fit for the bus

Imagine a colleague seeing it light up their phone. Anything about their body or your bed fails that test, and a stranger can't tell that you are joking.

> Weak: That climbing harness would look better on my floor.
> Better: I see you climb. I was going to play hard to get, but you'd only find a route.

## Have a second message

- **If they laugh,** stop the puns and ask something you would like to know.
- **If it lands badly,** own up once: "That sounded better in my head. How was your weekend?"
- **If they say nothing,** let the line rest in peace.`,
};
