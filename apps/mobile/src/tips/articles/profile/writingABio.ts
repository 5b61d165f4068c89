import type { UnfiledArticle } from '../../article';

export const writingABio: UnfiledArticle = {
  id: 'writing-a-bio',
  title: 'Write a bio only you could write',
  summary: 'Swap the adjectives for things you really do.',
  action: { label: 'Write my bio', kind: 'bio' },
  bodyMd: `Most bios are true and no help. Nearly everyone loves to laugh. A stranger reading yours is trying to picture an afternoon with you, and needs something to picture.

## Show the evidence

Write down the words you would use about yourself, then replace each with the thing that makes you think so. "Adventurous" might become the time you took a night train to Slovenia for a cake. "Family-minded" might be losing to your nan at cards every Sunday.

> **Weak:** Easy-going foodie who loves travel and a good laugh.

> **Better:** I plan holidays around lunch. Currently on my ninth attempt at my gran's dal, which she describes as "closer".

If you are stuck, scroll through last month's photos, or ask a friend what you go on about. They will answer with worrying speed.

## Leave room for the reader

Spend most of the space on yourself, then give a line to the person you hope is reading. Describe something you would do together, so they can see where they would fit.

> **Weak:** No drama, no time wasters. Don't just say hi.

> **Better:** Looking for someone to share a long walk with, ideally one that turns out to be a short walk to a pub.

A list of warnings is addressed to your last bad date, who will never read it. The nice people will, and they'll feel told off.

## Check it before you post

Read it aloud and cut whatever you would be embarrassed to say across a table. Then look for the handle: is there something here that a shy person could ask about?

Keep to the life you have now. If you went surfing once in 2019, leave it out, or somebody will take you surfing.`,
};
