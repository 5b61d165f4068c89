import type { UnfiledArticle } from '../../article';

export const quietChats: UnfiledArticle = {
  id: 'quiet-chats',
  title: 'Waking up a quiet chat',
  summary: 'Pick up an old thread and go easy on the explanations.',
  action: { label: 'Revive a chat', kind: 'reply', goal: 'revive' },
  bodyMd: `Chats often stop for no reason at all. Somebody had a deadline, the other one had a cold, and after a week it felt odd to say anything. If you still think about the conversation, it is worth one message.

## Pick up a loose end

Read back through and look for something that was still in the future when you last spoke. The house move or the half marathon will have happened by now, and they will have things to say about it.

> **Weak:** Hey stranger, remember me?

> **Better:** I never found out whether the sofa made it up the stairs. Is it in, or do you live on the landing now?

This also reminds them who you are, which after three weeks is good manners.

## If you were the one who vanished

Say so in one sentence and then give them something to answer. A long account of how busy you have been reads like a note from your mum. Don't invent an emergency, either.

> **Weak:** Sooo sorry, I'm the worst, work has been insane and I'm never on this app.

> **Better:** I dropped this and I'm sorry, because I was enjoying it. Did you get to Lisbon in the end?

They may have moved on, and they are entitled to be a little cool with you.

## Know why you are back

Check that it is this particular person you miss. A dull Sunday evening can make anyone in your inbox look promising, and it is unkind to wake a chat just to abandon it again.

If they answer warmly, suggest meeting fairly soon, since this conversation has already shown that it wilts indoors. If they don't answer, let it sleep.`,
};
