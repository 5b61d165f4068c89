import type { UnfiledArticle } from '../../article';

export const writingABio: UnfiledArticle = {
  id: 'writing-a-bio',
  title: 'Write a bio only you could write',
  takeaway: 'Swap the adjectives for things you really do.',
  action: { label: 'Write my bio', kind: 'bio' },
  bodyMd: `Nearly everyone loves to laugh. A stranger is trying to picture an afternoon with you, and needs something to picture.

## Show the evidence

Replace each word for yourself with the thing that makes you think so. Stuck? Scroll through last month's photos, or ask a friend what you go on about.

> Caption: Your bio
> Weak: Easy-going foodie who loves travel and a good laugh.
> Better: I plan holidays around lunch. On my ninth attempt at my gran's dal, which she describes as "closer".

## Leave room for the reader

Give one line to something you would do together. Warnings are addressed to your last bad date, and only the nice people will read them.

> Caption: Its last line
> Weak: No drama, no time wasters. Don't just say hi.
> Better: Looking for someone to share a long walk with, ideally one that turns out to be a short walk to a pub.

## Check it before you post

- **Read it aloud.** Cut what you wouldn't say across a table.
- **Leave a handle:** something a shy person could ask about.
- **Keep to your life now.** Mention surfing once in 2019 and somebody will take you surfing.`,
};
