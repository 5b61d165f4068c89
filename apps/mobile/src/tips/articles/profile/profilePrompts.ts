import type { UnfiledArticle } from '../../article';

export const profilePrompts: UnfiledArticle = {
  id: 'profile-prompts',
  title: 'Prompt answers people can reply to',
  takeaway: 'Write each answer as the first half of a conversation.',
  action: { label: 'Work on my profile', kind: 'bio' },
  bodyMd: `Imagine the message that each answer would get. If you can't think of one, neither can they.

## Go one size more specific

The first answer that occurs to you has occurred to everyone. Keep the subject, and zoom in until it could only be yours.

> Caption: A perfect Sunday
> Weak: A walk and a roast.
> Better: Car boot sale at eight, home by ten with a lamp I have to justify. I own eleven lamps.

> Caption: I'm overly competitive about
> Weak: Everything.
> Better: Packing my shopping faster than the cashier can scan it. I have a rival. Her name is Denise.

## Give each prompt its own job

- **One funny.** If all are jokes, nobody learns who you are.
- **One sincere:** something you care about, said without a wink.
- **One date idea,** which makes asking you out much less work.

## What to leave out

- **Dodges,** like "ask me and find out".
- **Running yourself down.** One joke is charming, but a page of it gets believed.
- **Anything nobody has mentioned in a month.** Swap it.`,
};
