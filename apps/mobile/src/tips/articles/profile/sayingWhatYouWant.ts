import type { UnfiledArticle } from '../../article';

export const sayingWhatYouWant: UnfiledArticle = {
  id: 'saying-what-you-want',
  title: 'Say what you are looking for',
  summary: 'Putting off the wrong people saves everyone a Thursday.',
  action: { label: 'Write my bio', kind: 'bio' },
  bodyMd: `It is tempting to stay vague so that nobody is put off. The trouble is that it works. You match with people who want entirely different things, and find out on the fourth date, when you have already started to like them.

## Say it warmly

Wanting a relationship is an ordinary thing to admit on a dating app. It only sounds heavy when it is phrased like a job advert. Try describing a small piece of the life you have in mind.

> **Weak:** Serious people only. If you don't know what you want, swipe left.

> **Better:** Hoping for something long term, at a sensible pace. I'd like someone to do the big shop with.

## Casual deserves plain words too

If you want something light, say that, and let people choose it with their eyes open. "Seeing what happens" gets read as a maybe by someone who is hoping for more.

> **Weak:** Just seeing what's out there, open to whatever.

> **Better:** Here until June and keeping things casual. Good company for gigs, and I do text back.

If you really don't know, that can be said honestly as well: "Newly back to dating and going slowly."

## What belongs up front

Mention the things that decide whether this could work at all, such as being non-monogamous or feeling certain about children. One calm sentence is enough, with no defence attached.

Private matters are different. Your health and your history are yours to share when you trust someone, and a profile is a very public place.

You may get fewer matches once you are clear. The ones you lose were going to be a nice drink followed by a difficult text.`,
};
