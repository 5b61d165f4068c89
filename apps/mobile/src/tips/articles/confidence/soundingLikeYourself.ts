import type { UnfiledArticle } from '../../article';

export const soundingLikeYourself: UnfiledArticle = {
  id: 'sounding-like-yourself',
  title: 'Sound like yourself',
  summary: 'Treat any suggestion as a draft, including ours.',
  action: { label: 'Draft a reply', kind: 'reply' },
  bodyMd: `People have always had help with this. They used to pass the phone round the pub. The risk is the same as it was then: sooner or later you turn up to the date without the committee.

So treat every suggestion as a first draft, including the ones from this app.

## Say it out loud

If you would feel silly saying a line across a table, change it until you wouldn't. Swap in the words you really use. If you never bother with capitals, a sudden semicolon will look as though your phone has been stolen by a barrister.

> **Weak:** Your passion for the culinary arts is truly captivating. What inspires you?

> **Better:** you make your own pasta?? on a weeknight??

The second is only better if that is how you type. If you are a full stops person, be one. Somebody out there is longing for a full stops person.

## Keep the facts yours

Borrowing a turn of phrase is harmless. Borrowing a love of jazz will end with you at a three-hour jazz concert. Check that every claim is true, and add a detail that only you could know.

> **Weak:** I love hiking too! Nothing beats a summit at sunrise.

> **Better:** I'm more of a flat canal walk person, but I can be lured uphill with a flapjack.

## Need it less

Try writing your own version before you look at any suggestions, then compare. Often you will find that yours was fine and only needed sending.

When something matters, such as an apology or telling them how you feel, your own clumsy words are the right ones. And if they ever ask whether you had help, say yes. Being nervous because you liked them is a fairly endearing thing to confess.`,
};
