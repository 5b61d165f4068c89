import type { UnfiledArticle } from '../../article';

export const sayingWhatYouWant: UnfiledArticle = {
  id: 'saying-what-you-want',
  title: 'Say what you are looking for',
  takeaway: 'Say what you want in one warm sentence, and let it put off the wrong people.',
  action: { label: 'Write my bio', kind: 'bio' },
  bodyMd: `Stay vague and you will find out on the fourth date that you want different things.

## Say it warmly

Wanting a relationship only sounds heavy when it reads like a job advert. Describe a small piece of the life you have in mind.

> Caption: Your bio
> Weak: Serious people only. If you don't know what you want, swipe left.
> Better: Hoping for something long term, at a sensible pace. I'd like someone to do the big shop with.

## Casual deserves plain words too

Someone hoping for more reads "seeing what happens" as a maybe. If you really don't know, say that: "Newly back to dating and going slowly."

> Caption: Your bio
> Weak: Just seeing what's out there, open to whatever.
> Better: Here until June and keeping things casual. Good company for gigs, and I do text back.

## What belongs up front

- **What decides whether it could work,** such as non-monogamy or children. One calm sentence, with no defence.
- **Not your health or history.** Those are yours to share once you trust someone.

You may get fewer matches. The ones you lose were going to be a nice drink and a difficult text.`,
};
