import type { UnfiledArticle } from '../../article';

export const profilePrompts: UnfiledArticle = {
  id: 'profile-prompts',
  title: 'Prompt answers people can reply to',
  summary: 'Treat each one as the first half of a conversation.',
  action: { label: 'Work on my profile', kind: 'bio' },
  bodyMd: `Someone who likes the look of you is scrolling your profile in search of anything at all to say. Your prompts are where you help them out.

For each answer, imagine the message it would get. If you can't think of one, neither can they.

## Go one size more specific

The first answer that occurs to you has occurred to everyone. Pineapple on pizza has now been debated more thoroughly than most laws. Keep your subject if you like, and zoom in until it could only be yours.

For *A perfect Sunday*:

> **Weak:** A walk and a roast.

> **Better:** Car boot sale at eight, home by ten with a lamp I have to justify. I own eleven lamps.

For *I'm overly competitive about*:

> **Weak:** Everything.

> **Better:** Packing my shopping faster than the cashier can scan it. I have a rival. Her name is Denise.

Nobody could read that without wanting to ask about Denise.

## Give each prompt its own job

If every answer is a joke, people will be entertained and still have no idea who you are. Let one of them be plainly sincere. Something you care about, said without a wink, stands out on a page of bits. Use another to suggest what a date with you might involve, which makes asking you out much less work.

## Things to leave out

Skip answers that dodge the question, like "ask me and find out". Go gently on running yourself down, too. One joke about your parking is charming, but a reader who has never met you will take a whole page of it at face value.

If an answer has sat there for a month and nobody has mentioned it, swap it for another.`,
};
