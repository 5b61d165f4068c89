import type { UnfiledArticle } from '../../article';

export const changingTopic: UnfiledArticle = {
  id: 'changing-topic',
  title: 'Changing the subject',
  summary: 'You can leave a topic before it has been completely used up.',
  action: { label: 'Start a new topic', kind: 'reply', goal: 'newTopic' },
  bodyMd: `You opened by asking about their dog. That was Tuesday. It is now Friday, you know the dog's full medical history, and neither of you can see the exit.

When the replies shrink to "haha yeah" from someone who was chatty before, it may only be the topic that is tired. They will probably be relieved if you move first.

## Use a side door

Take one detail from the old subject and walk off with it. Dogs get walked, and walks happen in places, so you are only a step from where they like to spend a Sunday.

> **Weak:** So what else does your dog like?

> **Better:** Biscuit seems to get to the seaside more than I do. Where do you go when it's your turn to choose?

## Go back for something

Scroll up. There is nearly always a remark that went past while you were both busy with something else. Returning to it shows that you were listening, which is quietly flattering.

> **Weak:** Anyway. What do you want to talk about?

> **Better:** Hang on, on Tuesday you said "when I lived on a boat" and I just let that go by.

## Or simply jump

Friends change the subject without warning all day long. Something from your own afternoon will do: the odd thing you overheard, or the recipe that is going wrong in front of you. You don't need to apologise for the chat or announce that it has gone quiet.

One exception. If they have just told you something that matters to them, answer that properly first. A swerve straight after "my dad's been in hospital" will be remembered.`,
};
