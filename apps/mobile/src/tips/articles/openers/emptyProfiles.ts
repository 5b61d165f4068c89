import type { UnfiledArticle } from '../../article';

export const emptyProfiles: UnfiledArticle = {
  id: 'empty-profiles',
  title: 'When their profile gives you nothing',
  summary: 'Four selfies and no bio? Bring your own topic.',
  action: { label: 'Write an opener', kind: 'opener', openerKind: 'opener' },
  bodyMd: `Some lovely people have terrible profiles. They filled it in at midnight, wrote "just ask" and never went back. You can't comment on what isn't there, so you will need to bring a topic with you.

## Skip the review

It is tempting to point out the blank space. However lightly you put it, your first words to this person will be a complaint.

> **Weak:** Wow, not giving me much to work with here.

> **Better:** You've got a free Saturday and it isn't raining. Where are you by eleven?

The answer to that will tell you more than most bios do.

## Check the background

Look behind the face. There may be a dog's ear at the edge of the frame, or a houseplant that is clearly losing. Ask about whatever they would be happy to have noticed. If you recognise their street or their office, keep that to yourself, because it is alarming to hear from a stranger.

## Offer a small choice

Big open questions make minds go blank. A choice between two things can be answered half asleep, and it goes better if you declare your own side first.

> **Weak:** So tell me about yourself.

> **Better:** Airport three hours early, or sprinting to the gate? I've usually had two breakfasts by the time we board.

Pick something you have a real opinion on, since you may be defending it for the next ten minutes.

If their replies turn out as bare as their bio, you have made a fair attempt. You are allowed to wander off towards someone who brought a topic of their own.`,
};
