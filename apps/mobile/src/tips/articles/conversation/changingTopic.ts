import type { UnfiledArticle } from '../../article';

export const changingTopic: UnfiledArticle = {
  id: 'changing-topic',
  title: 'Changing the subject',
  takeaway: 'When a topic is tired, take one detail from it and walk off with that.',
  scene: 'shortAnswers',
  action: { label: 'Start a new topic', kind: 'reply', goal: 'newTopic' },
  bodyMd: `If someone chatty has shrunk to "haha yeah", they will probably be relieved when you move first.

## Use a side door

Dogs get walked, and walks happen in places, so you are one step from how they like to spend a Sunday.

> Them: haha yeah Biscuit loves the beach
> Weak: So what else does your dog like?
> Better: He gets to the seaside more than I do. Where do you go when it's your turn to choose?

## Go back for something

Scroll up for a remark that went past you both. Returning to it shows that you were listening.

> Weak: Anyway. What do you want to talk about?
> Better: Hang on, on Tuesday you said "when I lived on a boat" and I just let that go by.

## Or simply jump

- **Use your own afternoon:** something you overheard, or the recipe going wrong in front of you.
- **Don't apologise** or announce that the chat has gone quiet.
- **Answer what matters first.** A swerve after "my dad's been in hospital" will be remembered.`,
};
