import type { UnfiledArticle } from '../../article';

export const specificOpeners: UnfiledArticle = {
  id: 'specific-openers',
  title: 'Open with something you noticed',
  takeaway: 'Pick one small detail from their profile and ask one easy question about it.',
  scene: 'firstMessage',
  action: { label: 'Write an opener', kind: 'opener', openerKind: 'opener' },
  bodyMd: `"Hey, how are you?" is polite, but it hands a stranger the whole job of starting a conversation.

## Find the small thing

Everyone has asked about the big trip. A small detail shows that you looked. If your message could go to any other match, look again.

> Caption: Their photo: Machu Picchu, holding an enormous sandwich
> Weak: Hey! I see you like travelling.
> Better: Did you carry that sandwich all the way up Machu Picchu?

## Put a bit of yourself in

A bare question can feel like a form. Add half a sentence about you, and keep it true. You may have to produce the ashtray one day.

> Weak: How long have you been doing pottery?
> Better: You made that teapot? I took one class and came home with a very heavy ashtray.

## Make it easy to answer

- **Ask one question,** which they could answer while the kettle boils.
- **Set no homework.** "Is that book any good?" beats "What's your favourite of all time?"
- **Give it two minutes, then send.** People are busy, and some very good openers get no reply.`,
};
