import type { UnfiledArticle } from '../../article';

export const takingANo: UnfiledArticle = {
  id: 'taking-a-no',
  title: 'Taking a no well',
  takeaway: 'Send one gracious message, leave them be, and look after yourself.',
  scene: 'takingANo',
  bodyMd: `Being turned down stings, even after nine days. Let the first rush pass before you type.

## Send one short message

They were straight with you when they could have vanished. Don't ask for reasons: often there is only a feeling, so they would have to make one up.

> Them: I've enjoyed this, but I don't think we're a match
> Weak: Wow, ok. Can I at least ask what I did wrong?
> Better: Thanks for telling me. I enjoyed talking to you, and I hope the marathon goes well.

## Soft ones count

Gentle wording is there to spare you, so don't search it for a loophole. Two unanswered messages are a no as well.

> Them: I'm not really in the right place for dating
> Weak: We could keep it casual though? Just one drink and then decide.
> Better: Understood. Thanks for being honest, and take care.

## Afterwards

- **Leave them be,** on every app.
- **Accept friendship only** if you would still want it once they have a new partner.
- **Tell a friend and archive the chat,** so that you stop rereading it.
- **Keep it in proportion.** You have passed on perfectly good people too, with your thumb.`,
};
