import type { UnfiledArticle } from '../../article';

export const pickupLines: UnfiledArticle = {
  id: 'pickup-lines',
  title: 'How to get away with a pickup line',
  summary: 'It works when you are both in on the joke.',
  action: { label: 'Write a pickup line', kind: 'opener', openerKind: 'pickup' },
  bodyMd: `Nobody has ever heard a pickup line and believed that they fell from heaven. A line is an offer to be silly together for a moment, and a groan counts as a yes.

## Make it to measure

The famous ones have been through a lot of hands. Build yours out of something on their profile and even a dreadful pun becomes a small present.

> **Weak:** Are you a parking ticket? Because you've got fine written all over you.

> **Better:** A librarian! I had a line ready but it's three weeks overdue and I'm too ashamed to bring it in.

Leave their name out of it. Anyone called April has been hearing that joke since primary school.

## Keep it fit for the bus

Imagine the message lighting up their phone while a colleague is looking at it. Anything about their body or your bed fails that test. They don't know you yet, so they can't tell whether you are joking, and many people will sensibly decline to find out.

> **Weak:** That climbing harness would look better on my floor.

> **Better:** I see you climb. I was going to play hard to get, but you'd only find a route.

## Have a second message

A line buys you one reply. If they laugh, drop the act and ask something you would like to know, such as how they got into climbing. Following a pun with four more turns you into a Christmas cracker.

If it lands badly, own up once and move along: "That sounded better in my head. How was your weekend?" If they say nothing at all, let the line rest in peace.`,
};
