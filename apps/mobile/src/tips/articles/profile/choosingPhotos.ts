import type { UnfiledArticle } from '../../article';

export const choosingPhotos: UnfiledArticle = {
  id: 'choosing-photos',
  title: 'Choosing your photos',
  takeaway: 'Look like the person who is going to turn up.',
  bodyMd: `Your date should walk into the café, recognise you at once and be pleased.

## The first one

- **Recent and alone,** with your eyes visible.
- **In daylight,** facing a window or outside on a cloudy day. It is kinder than any filter.
- **One of thirty** that a friend took while talking to you. The good one comes after you stop posing.

## The rest

- **One from further back,** in clothes you really wear.
- **One of you absorbed** in something you enjoy.
- **One with friends** who have agreed, where it is obvious which is you.
- **One that needs explaining,** such as you with a rosette and a marrow.

Let someone who is fond of you choose. You will only be studying your chin.

## Caption the story

Tell people what the picture can't.

> Caption: Under a photo of you on a summit
> Weak: Me in Scotland.
> Better: Taken four minutes before we learnt that this was the wrong mountain.

## Check the edges

- **Hide where to find you:** a lanyard, a house number, a running route.
- **Leave out children's faces.**
- **Avoid pictures from your public accounts.** A search can lead to your full name.
- **Cropped out an ex?** Get the whole arm.`,
};
