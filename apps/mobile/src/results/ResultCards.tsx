import { LIMITS } from '@wingline/contracts';
import { Appear, Button, Text } from '@wingline/design';
import { useState } from 'react';

import { SkeletonCard } from '../components/suggestions/SkeletonCard';
import { SuggestionCard } from '../components/suggestions/SuggestionCard';
import type { Card } from '../sessions';
import { LineSheet } from './LineSheet';
import type { ResultsView } from './resultsView';
import { useResults } from './useResults';

interface ResultCardsProps {
  view: ResultsView;
  canAsk: boolean;
}

export function ResultCards({ view, canAsk }: ResultCardsProps) {
  const { cards, batch, choices } = view;
  const { changeCard, start } = useResults();
  const [opened, setOpened] = useState<Card | null>(null);
  const answer = batch?.answer ?? '';

  return (
    <>
      {cards.map((card, at) =>
        card ? (
          <Appear key={at}>
            <SuggestionCard
              card={card}
              answer={answer}
              prominent={at === 0 && batch?.check?.call !== 'hold'}
              awaitsMeaning={!!batch?.translation && !card.edited}
              onChange={change => changeCard(card, change)}
              onMenu={() => setOpened(card)}
            >
              <Button
                look="quiet"
                label="More like this"
                disabled={!canAsk}
                onPress={() =>
                  void start({ choices: { ...choices, ownMessage: null }, likeThis: card.text })
                }
              />
            </SuggestionCard>
          </Appear>
        ) : (
          <SkeletonCard key={at} />
        )
      )}
      {cards.length < LIMITS.suggestions && (
        <Text variant="detail" color="muted" centered>
          {`Only ${cards.length} of ${LIMITS.suggestions} here. Regenerate for a full set.`}
        </Text>
      )}
      {opened && (
        <LineSheet
          card={cards.find(card => card?.position === opened.position) ?? opened}
          view={view}
          onClosed={() => setOpened(null)}
        />
      )}
    </>
  );
}
