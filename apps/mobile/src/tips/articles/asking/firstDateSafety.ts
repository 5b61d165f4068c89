import type { UnfiledArticle } from '../../article';

export const firstDateSafety: UnfiledArticle = {
  id: 'first-date-safety',
  title: 'Staying safe on a first date',
  takeaway: 'Meet in public, tell a friend, and make your own way there and back.',
  scene: 'boundary',
  bodyMd: `Most first dates are harmless. These habits are still worth keeping, whatever your gender or theirs.

## Before you go

- **Have a short video call,** to see that they match their photos.
- **Choose a public place with staff.** Save homes and remote walks for later.
- **Tell a friend who and where.** Agree a check-in time and share your location.
- **Arrange your own travel,** and charge your phone.
- **Keep your address and workplace** to yourself.
- **If being LGBTQ+ carries risk where you are,** check them for longer and pick a venue you trust.

> Them: I can pick you up, what's your address?
> Tempting: I suppose so, if that's easier for you?
> Better: Kind offer! I always make my own way to a first date. See you there at seven.

A decent person says "of course". Anyone who argues has told you something useful.

## While you are there

- **Watch your drink being made,** and keep it with you.
- **Suddenly unwell, or far too drunk?** Ask the staff for medical help at once. Stay with them or a friend, even if your date offers a lift.
- **Leave whenever you like.** Feeling uneasy is reason enough, and staff can call a taxi.

## If something goes wrong

In danger, ring the emergency services. Afterwards, save the messages before you unmatch, and report the person to the app.

Whatever precautions you did or didn't take, what someone else chose to do is never your fault.`,
};
