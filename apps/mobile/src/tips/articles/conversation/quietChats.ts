import type { UnfiledArticle } from '../../article';

export const quietChats: UnfiledArticle = {
  id: 'quiet-chats',
  title: 'Waking up a quiet chat',
  takeaway: 'Send one message about a loose end, and go easy on the explanations.',
  action: { label: 'Revive a chat', kind: 'reply', goal: 'revive' },
  bodyMd: `Chats often stop for no reason. If you still think about this one, it is worth a message.

## Pick up a loose end

Find something that was still in the future when you last spoke. They will have news, and it reminds them who you are.

> Caption: Three weeks ago
> Them: Moving on Saturday. No idea if the sofa will fit up the stairs
> Weak: Hey stranger, remember me?
> Better: I never found out about the sofa. Is it in, or do you live on the landing now?

## If you were the one who vanished

Say so in one sentence, invent no emergency, and give them something to answer. They may have moved on, or be a little cool.

> Weak: Sooo sorry, I'm the worst, work has been insane and I'm never on this app.
> Better: I dropped this and I'm sorry, because I was enjoying it. Did you get to Lisbon in the end?

## Know why you are back

- **Is it them, or a dull Sunday?** It is unkind to wake a chat and abandon it again.
- **If they answer warmly,** suggest meeting fairly soon.
- **If they don't answer,** let it sleep.`,
};
