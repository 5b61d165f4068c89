import type { UnfiledArticle } from '../../article';

export const firstDateSafety: UnfiledArticle = {
  id: 'first-date-safety',
  title: 'Staying safe on a first date',
  summary: 'A few habits that let you relax and enjoy it.',
  bodyMd: `The likeliest danger on a first date is a long story about someone's loft conversion. Still, you are meeting a stranger, and a few habits are worth keeping whatever your gender or theirs.

## Before you go

- Have a short video call, so you know that they match their photos.
- Choose a public place with staff around. Save homes and remote walks for later.
- Tell a friend who you are meeting and where. Agree a time to check in, and share your location with them.
- Arrange your own travel both ways, and charge your phone.
- Keep your address and workplace to yourself for now.

If being out as LGBTQ+ carries risk where you are, take longer over checking who they are, and pick a venue you already trust.

You can say all this lightly, with no apology.

> **Weak:** I suppose you could pick me up, if that's easier for you?

> **Better:** Kind offer! I always make my own way to a first date. See you there at seven.

A decent person says "of course". Anyone who argues has told you something useful.

## While you are there

Watch your drink being made and keep it with you. If you feel suddenly unwell, or far more drunk than you should, tell the staff straight away and ask for medical help. Stay with them or a friend, even if your date offers to take you home.

You can leave at any point, including the first minute. "I'm going to head off" is enough, and feeling uneasy is reason enough. Staff can call you a taxi.

## If something goes wrong

In danger, ring the emergency services. Afterwards, save the messages before you unmatch, and report the person to the app. Whatever precautions you did or didn't take, what someone else chose to do is never your fault.`,
};
