import type { UnfiledArticle } from '../../article';

export const soundingLikeYourself: UnfiledArticle = {
  id: 'sounding-like-yourself',
  title: 'Sound like yourself',
  takeaway: 'Treat every suggestion as a first draft, including ours.',
  action: { label: 'Draft a reply', kind: 'reply' },
  bodyMd: `People have always passed the phone round the pub. Sooner or later, you turn up to the date without the committee.

## Say it out loud

If you would feel silly saying it across a table, swap in words you really use. Keep your own habits, whether that is no capitals or full stops.

> Them: making ravioli from scratch tonight
> Weak: Your passion for the culinary arts is truly captivating. What inspires you?
> Better: you make your own pasta?? on a weeknight??

## Keep the facts yours

Borrow a love of jazz and you will end up at a three-hour concert. Check every claim, and add a detail that only you could know.

> Them: Do you hike?
> Weak: I love hiking too! Nothing beats a summit at sunrise.
> Better: I'm more of a flat canal walk person, but I can be lured uphill with a flapjack.

## Need it less

- **Write yours first,** then compare. Often it only needed sending.
- **Use your own words when it matters,** as in an apology or saying how you feel.
- **If they ask whether you had help,** say yes. Nerves are an endearing thing to confess.`,
};
