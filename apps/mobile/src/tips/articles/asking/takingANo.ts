import type { UnfiledArticle } from '../../article';

export const takingANo: UnfiledArticle = {
  id: 'taking-a-no',
  title: 'Taking a no well',
  summary: 'One gracious message, and then look after yourself.',
  bodyMd: `Being turned down stings, even by someone you have known for nine days and mostly as a photograph. You will want to do something about the feeling straight away. Wait until that passes before you type.

## Send one short message

Saying no is awkward, and plenty of people have learnt to brace for what comes next. They were straight with you when they could have vanished. Make them glad that they were.

> **Weak:** Wow, ok. Can I at least ask what I did wrong?

> **Better:** Thanks for telling me. I enjoyed talking to you, and I hope the marathon goes well.

Asking for reasons rarely helps. Often there isn't one beyond a feeling, so they will have to make something up, and you will then spend a year worrying about your laugh.

## Soft ones count

"I'm not really in the right place for dating" is a no. So are two unanswered messages. The gentle wording is there to spare you, so please don't go through it like a solicitor looking for a loophole.

> **Weak:** We could keep it casual though? Just one drink and then decide.

> **Better:** Understood. Thanks for being honest, and take care.

After that, leave them be, on every app. If they offer friendship, accept only if you would still want it on the day they introduce you to their new partner.

## Then be nice to yourself

Tell a friend, who is obliged to be outraged on your behalf. Archive the chat so that you stop rereading it. One person, with very little to go on, thought that the two of you didn't fit. You have thought the same about perfectly good people, sometimes in under a second, with your thumb.`,
};
