import { Appear, Button, space } from '@wingline/design';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Generation } from './useGeneration';
import type { Suggestion } from '../storage';
import { LineSheet } from './LineSheet';
import { SkeletonCard } from '../components/suggestions/SkeletonCard';
import { SuggestionCard } from '../components/suggestions/SuggestionCard';

// Below this width the icon would push "More like this" onto a third line.
const ROOM_FOR_ICON = 375;

interface ResultCardsProps {
  generation: Generation;
  canGenerate: boolean;
  onMoreLike: (text: string) => void;
}

export function ResultCards({ generation, canGenerate, onMoreLike }: ResultCardsProps) {
  const [opened, setOpened] = useState<Suggestion | null>(null);
  const { width } = useWindowDimensions();
  return (
    <View style={styles.cards}>
      {generation.cards.map((card, position) =>
        card ? (
          <Appear key={position}>
            <SuggestionCard
              {...card}
              position={position}
              onChange={(line, change) => generation.run.editLine(line.id, change)}
              onMenu={setOpened}
            >
              <Button
                look="quiet"
                label="More like this"
                icon={width >= ROOM_FOR_ICON ? 'sparkles-outline' : undefined}
                disabled={!canGenerate}
                onPress={() => onMoreLike(card.text)}
              />
            </SuggestionCard>
          </Appear>
        ) : (
          <SkeletonCard key={position} />
        )
      )}
      {opened && (
        <LineSheet generation={generation} line={opened} onClosed={() => setOpened(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
});
