import type { UnfiledArticle } from '../../article';

export const lettingDownKindly: UnfiledArticle = {
  id: 'letting-down-kindly',
  title: 'Letting someone down kindly',
  summary: 'Be clear enough that they can stop wondering.',
  action: { label: 'Let them down kindly', kind: 'reply', goal: 'letDown' },
  bodyMd: `They are perfectly nice and you don't want to see them again. Because they are nice, you put off saying so, and now they have spent five days checking their phone. The message you are dreading will take them ten seconds to read, and it lets them get on with their week.

## Close the door all the way

The usual mistake is to soften it until it stops being a no. If you say that you are busy at the moment, a hopeful person will make a note to try in March.

> **Weak:** Things are a bit hectic right now, but maybe when it all calms down!

> **Better:** I enjoyed meeting you, but I didn't feel a romantic connection. I hope the new job goes brilliantly.

One true, kind detail is enough. Pile on the praise and they will reasonably wonder why you are leaving. Offer friendship only if you would be pleased to hear from them next week.

## Keep your reasons

They don't need to know that it was the way they spoke about their air fryer. The next person may love that about them.

> **Weak:** You're great, I just usually go for someone more ambitious.

> **Better:** I've liked chatting, but I don't think we're a match, so I'll leave it here. All the best.

A text is fine after some chat or a couple of dates. If it has been months, ring them or meet.

## You only have to say it once

They may be sad, and that doesn't mean you did it badly. If they argue, you can stop replying, since this was never up for a vote.

All of this is for people who have treated you decently. If someone frightens you, block them without a word.`,
};
