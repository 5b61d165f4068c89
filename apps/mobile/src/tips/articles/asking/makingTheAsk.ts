import type { UnfiledArticle } from '../../article';

export const makingTheAsk: UnfiledArticle = {
  id: 'making-the-ask',
  title: 'How to ask them out',
  summary: 'Name a thing and a day, and make either answer easy.',
  action: { label: 'Ask them out', kind: 'reply', goal: 'askOut' },
  bodyMd: `There is no correct number of messages. If you are both asking questions and you have made each other laugh, you know about as much as texting can tell you. Wait another month and you will each be meeting someone you have largely made up.

## Name a thing and a day

"Sometime" is where plans go to lie down. They can agree to it wholeheartedly and you will still have no date. Offer something they could put in a calendar, ideally borrowed from what you have been talking about.

> **Weak:** We should maybe hang out sometime if you want.

> **Better:** I'd like to hear the rest of this over dumplings. Are you free Thursday or Sunday?

If you met as friends, use the word "date". It feels enormous to type and it saves two hours of wondering across a table.

## Leave the door unlocked

Make it easy to say no, and do it in a few words. There is no need to turn yourself down on their behalf.

> **Weak:** You're probably busy and it's totally fine if not, ignore me, but drinks?

> **Better:** I'm enjoying this. Fancy a drink on Wednesday? Happy to keep chatting if it's a bit soon.

Then put the phone somewhere you can't see it.

## Read the answer kindly

- **"Can't do Thursday, how about Monday?"** is a yes.
- **"I'd like to talk a bit more first"** means what it says. People have good reasons for care, and a video call may help.
- **"This week's mad"**, with no other day offered, leaves it with them. Say that the offer stands.
- **"No, thanks"** is complete. Wish them well.`,
};
