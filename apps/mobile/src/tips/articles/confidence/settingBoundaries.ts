import type { UnfiledArticle } from '../../article';

export const settingBoundaries: UnfiledArticle = {
  id: 'setting-boundaries',
  title: 'Saying what you are not up for',
  takeaway: 'Say no in one clear sentence, then watch what they do with it.',
  scene: 'boundary',
  action: { label: 'Write a reply', kind: 'reply' },
  bodyMd: `You can say no and still like them. You can also say no to something that was fine yesterday.

## Keep it short

Excuses invite solutions. "I stay on the app until I've met someone" needs no reason. If you want to keep talking, offer something else.

> Them: send me a cheeky pic
> Tempting: Haha maybe later, I look awful right now, sorry!
> Better: I don't send photos like that. I do want to hear how the gig went, though.

## When they have been crude

There is no shame in having laughed it off, but plain words are harder to mistake. You can also just block them. Nobody is owed a warning.

> Them: so what are you like in bed
> Tempting: Lol wow, ok, someone's forward.
> Better: That's too sexual for me. Please leave it out if you want to keep talking.

## Watch what happens next

- **“Sorry, understood”** is a good answer, if it doesn't happen again.
- **Sulking or asking again** shows how they would take a bigger no.
- **If they keep pushing or threaten you,** take screenshots and report them to the app.
- **Threats are also for the police,** including threats to share pictures.`,
};
