import type { UnfiledArticle } from '../../article';

export const waitingForAReply: UnfiledArticle = {
  id: 'waiting-for-a-reply',
  title: 'Surviving the wait for a reply',
  takeaway: 'All you know is that they have not replied yet. Leave the message alone.',
  bodyMd: `You sent it eleven minutes ago, and the exclamation mark has started to look unhinged. The message is fine.

## Stick to what you know

- **The rest is a story.** Think how many people you like are waiting on a reply from you.
- **Being online means little.** People save the reply they care about until they can do it properly.

## Don't go back in to tidy

The itch to explain a joke or withdraw a question is strongest in the first hour. Let it pass.

When they reply, skip the inquest, and don't make them wait in return.

> Them: Sorry, just got out of a four-hour meeting
> Weak: Oh good, I thought I'd said something weird. Did I? You can tell me.
> Better: Four hours! Did anyone make it out? Tell me you at least got biscuits.

## Give your hands something to do

- **Turn off notifications,** and choose when you will next look.
- **Do something that needs both hands.** Swimming is ideal, and bread is good.
- **Losing sleep?** Take a week off and talk to someone you trust.
- **Notice who leaves you calm.** That is worth a lot in a person.`,
};
