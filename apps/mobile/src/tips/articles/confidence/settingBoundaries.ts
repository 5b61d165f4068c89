import type { UnfiledArticle } from '../../article';

export const settingBoundaries: UnfiledArticle = {
  id: 'setting-boundaries',
  title: 'Saying what you are not up for',
  summary: 'One clear sentence, and then watch what they do with it.',
  action: { label: 'Write a reply', kind: 'reply' },
  bodyMd: `Sooner or later someone will ask for something you don't want to give. It might be your number or a photo, or a turn in the conversation that you weren't ready for. You can say no and still like them. You can also say no to something that you were fine with yesterday.

## Keep it short

Excuses invite solutions. Say that your camera is broken and you will get technical support. State what you do or don't do, and if you want to keep talking, offer something else.

> **Weak:** Haha maybe later, I look awful right now, sorry!

> **Better:** I don't send photos like that. I do want to hear how the gig went, though.

The same shape works for smaller things: "I stay on the app until I've met someone" needs no further reason.

## When they have been crude

It is natural to laugh it off, and there is no shame in having done so. A plain sentence is harder to mistake for encouragement.

> **Weak:** Lol wow, ok, someone's forward.

> **Better:** That's too sexual for me. Please leave it out if you want to keep talking.

You are also free to skip the sentence and block them. Nobody is owed a warning.

## Watch what happens next

A good response is brief and a bit dull: "Sorry, understood." Then it doesn't happen again. Be wary of anyone who sulks, or who asks again on Thursday in different words. How a person takes a small no is your best preview of how they would take a big one.

If they threaten you or keep pushing, take screenshots and report them to the app. Threats, including threats to share pictures, are also a matter for the police.`,
};
