import type { UnfiledArticle } from '../../article';

export const emptyProfiles: UnfiledArticle = {
  id: 'empty-profiles',
  title: 'When their profile gives you nothing',
  takeaway: 'Bring your own topic: a small choice, with your side declared first.',
  scene: 'firstMessage',
  action: { label: 'Write an opener', kind: 'opener', openerKind: 'opener' },
  bodyMd: `Some lovely people wrote "just ask" at midnight and never went back.

## Skip the review

However lightly you point out the blank space, your first words will be a complaint.

> Caption: Their profile: four selfies and no bio
> Weak: Wow, not giving me much to work with here.
> Better: You've got a free Saturday and it isn't raining. Where are you by eleven?

## Check the background

- **Look behind the face** for a dog's ear, or a houseplant that is clearly losing.
- **Never mention their street or office.** That is alarming to hear from a stranger.

## Offer a small choice

Big questions make minds go blank. A choice of two can be answered half asleep. Pick one that you have a real opinion on.

> Weak: So tell me about yourself.
> Better: Airport three hours early, or sprinting to the gate? I've usually had two breakfasts by boarding.

If their replies are as bare as their bio, you have made a fair attempt and can move on.`,
};
