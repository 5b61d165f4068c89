import type { UnfiledArticle } from '../../article';

export const lettingDownKindly: UnfiledArticle = {
  id: 'letting-down-kindly',
  title: 'Letting someone down kindly',
  takeaway: 'Be clear enough that they can stop wondering, and say it once.',
  action: { label: 'Let them down kindly', kind: 'reply', goal: 'letDown' },
  bodyMd: `The message you are dreading takes ten seconds to read, and lets them get on with their week.

## Close the door all the way

Say that you are busy and a hopeful person will try again in March. One true, kind detail is enough. Offer friendship only if you mean it.

> Them: When can I see you again?
> Weak: Things are a bit hectic right now, but maybe when it all calms down!
> Better: I enjoyed meeting you, but I didn't feel a romantic connection. I hope the new job goes brilliantly.

## Keep your reasons

They don't need to know what put you off. The next person may love it.

> Weak: You're great, I just usually go for someone more ambitious.
> Better: I've liked chatting, but I don't think we're a match, so I'll leave it here. All the best.

## You only have to say it once

- **A text is fine** after a couple of dates. After months, ring or meet.
- **If they are sad,** it doesn't mean you did it badly.
- **If they argue,** you can stop replying.
- **If they frighten you,** block them without a word.`,
};
