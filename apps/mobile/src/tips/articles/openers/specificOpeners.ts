import type { UnfiledArticle } from '../../article';

export const specificOpeners: UnfiledArticle = {
  id: 'specific-openers',
  title: 'Open with something you noticed',
  summary: 'One small detail from their profile does most of the work.',
  action: { label: 'Write an opener', kind: 'opener', openerKind: 'opener' },
  bodyMd: `"Hey, how are you?" is perfectly polite. It also hands a stranger the whole job of starting a conversation, probably while they are on a bus. A good first message has done some of that job already.

## Find the small thing

Look past the headline of their profile. Everyone has asked about the photo of Machu Picchu. Nobody has asked about the enormous sandwich they are holding in it. People tend to have more to say about the small things, and picking one shows that you looked.

> **Weak:** Hey! I see you like travelling.

> **Better:** Did you carry that sandwich all the way up Machu Picchu? What was in it?

Before you send, ask yourself whether this message could go to anyone else in your matches. If it could, look again.

## Put a bit of yourself in

A question on its own can feel like a form. Add half a sentence about you, so that they have two things to pick from when they answer.

> **Weak:** How long have you been doing pottery?

> **Better:** You made that teapot? I took one class and came home with a very heavy ashtray. I don't smoke.

Keep it true. You may have to produce the ashtray one day.

## Make it easy to answer

Aim for something they could reply to while the kettle boils. One question is plenty, and "what's your favourite book of all time?" counts as homework. "Is the one in your second photo any good?" takes five seconds.

Some very good openers get no reply, because people are busy or have just met someone. Give yours two minutes of thought and then send it.`,
};
