import type { UnfiledArticle } from '../../article';

export const makingTheAsk: UnfiledArticle = {
  id: 'making-the-ask',
  title: 'How to ask them out',
  takeaway: 'Name a thing and a day, and make either answer easy.',
  scene: 'askingOut',
  action: { label: 'Ask them out', kind: 'reply', goal: 'askOut' },
  bodyMd: `If you both ask questions and have made each other laugh, texting has told you what it can. Ask.

## Name a thing and a day

"Sometime" is where plans go to lie down. Borrow an idea from your chat. If you met as friends, use the word "date".

> Them: and that's only half the story
> Weak: We should maybe hang out sometime if you want.
> Better: I'd like to hear the rest over dumplings. Are you free Thursday or Sunday?

## Leave the door unlocked

Make it easy to say no, without turning yourself down on their behalf. Then put the phone out of sight.

> Weak: You're probably busy and it's totally fine if not, ignore me, but drinks?
> Better: I'm enjoying this. Fancy a drink on Wednesday? Happy to keep chatting if it's a bit soon.

## Read the answer kindly

- **“Can't do Thursday, how about Monday?”** is a yes.
- **“I'd like to talk a bit more first”** means what it says. A video call may help.
- **“This week's mad”**, with no other day, leaves it with them. Say that the offer stands.
- **“No, thanks”** is complete. Wish them well.`,
};
