import type { UnfiledArticle } from '../../article';

export const choosingPhotos: UnfiledArticle = {
  id: 'choosing-photos',
  title: 'Choosing your photos',
  summary: 'Look like the person who is going to turn up.',
  bodyMd: `The aim is for your date to walk into the café, recognise you at once and be pleased. A photo from six years and one haircut ago can only get in the way of that, however wonderful the light was.

## The first one

Use a recent picture of you alone, with your eyes visible. Daylight is kinder than any filter, so stand facing a window or go outside on a cloudy day. Get a friend to take thirty while talking to you. The good one is usually just after you stop posing.

## The rest

Each of the others should add something new:

- One from further back, in clothes you really wear.
- One of you absorbed in something you enjoy.
- One with friends who have agreed to it, where it is obvious which person is you.
- One that needs explaining, such as you holding a rosette and a marrow.

Let someone who is fond of you make the final choice. You will be studying your chin. They will pick the one where you look like good company.

## Caption the story

If the app allows captions, tell people what the picture can't.

> **Weak:** Me in Scotland.

> **Better:** Taken four minutes before we learnt that this was the wrong mountain.

## Check the edges

Zoom in before you upload. A work lanyard or a house number tells strangers where to find you, and so can a running route. Leave children's faces out. Bear in mind that a picture you also use on a public account can be searched, and may lead straight to your full name.

And if you have cropped out an ex, make sure that you got the whole arm.`,
};
