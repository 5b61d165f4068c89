import { layout, Text } from '@wingline/design';
import { View } from 'react-native';

import { MessageBubble } from '../components/chat/ChatBubbles';
import { CardFrame } from '../components/suggestions/CardFrame';

const MESSAGE = { sender: 'them', text: 'is your dog a good flatmate though 😂' } as const;
const REPLIES = ['terrible. has never paid rent', 'come and judge. park, saturday?'];

export function WorkedExample() {
  return (
    <View role="group" aria-label="An example" style={layout.tight}>
      <MessageBubble message={MESSAGE} />
      {REPLIES.map((reply, at) => (
        <CardFrame key={reply} prominent={at === 0}>
          <Text variant="strong">{reply}</Text>
        </CardFrame>
      ))}
    </View>
  );
}
