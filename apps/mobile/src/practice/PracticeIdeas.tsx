import { layout, Text, Touchable } from '@wingline/design';
import { View } from 'react-native';

import { CardFrame } from '../components/suggestions/CardFrame';

interface PracticeIdeasProps {
  ideas: readonly string[];
  onChoose: (idea: string) => void;
}

export function PracticeIdeas({ ideas, onChoose }: PracticeIdeasProps) {
  if (ideas.length === 0) return null;
  return (
    <View role="group" aria-label="Ideas" style={layout.tight}>
      <Text variant="detail" color="muted" centered>
        Tap an idea, then make it your own
      </Text>
      {ideas.map(idea => (
        <Touchable key={idea} label={idea} onPress={() => onChoose(idea)}>
          <CardFrame>
            <Text>{idea}</Text>
          </CardFrame>
        </Touchable>
      ))}
    </View>
  );
}
