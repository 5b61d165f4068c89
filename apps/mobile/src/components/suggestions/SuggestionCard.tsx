import { BLANK } from '@wingline/contracts';
import { IconButton, layout, Reserved, space, Text } from '@wingline/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Card, LineChange } from '../../sessions';
import { useServices } from '../../state';
import { CardFrame } from './CardFrame';
import { CopyControl } from './CopyControl';

// A meaning can run longer than its original, and one character of these scripts becomes a short word.
const MEANING_GROWTH = 1.25;
const DENSE_CHARACTER = /[\u3040-\u9fff\uac00-\ud7af]/g;

/** Text about as long as the meaning of `text` may be. */
const roomForMeaning = (text: string) =>
  ''.padEnd(text.replace(DENSE_CHARACTER, 'abc').length * MEANING_GROWTH, 'what it says ');

interface SuggestionCardProps {
  card: Card;
  /** Fills the card's blank. */
  answer: string;
  prominent?: boolean;
  /** Keeps room for a meaning that has yet to arrive. */
  awaitsMeaning?: boolean;
  onChange: (change: LineChange) => unknown;
  onMenu?: () => void;
  /** The action beside Copy. */
  children?: ReactNode;
}

export function SuggestionCard(props: SuggestionCardProps) {
  const { card, prominent, awaitsMeaning, onChange, onMenu, children } = props;
  const { device } = useServices();
  const marks = [card.sent && 'Sent', card.edited && 'Edited'].filter(Boolean).join(' · ');
  const [before = '', ...rest] = card.text.split(BLANK);
  const filling = rest.length > 0 ? props.answer.trim() || BLANK : '';
  const after = rest.join(filling);

  const meaning = (
    <Text variant="detail" color="muted" testID="meaning">
      {card.meaning}
    </Text>
  );

  return (
    <CardFrame prominent={prominent} role="article" aria-label={`Suggestion ${card.position + 1}`}>
      <Text selectable={filling !== BLANK} variant="suggestion" testID="suggestion-text">
        {before}
        {!!filling && (
          <Text variant="suggestion" color="accent" style={filling !== BLANK && styles.filling}>
            {filling}
          </Text>
        )}
        {after}
      </Text>
      {awaitsMeaning ? (
        <Reserved like={<Text variant="detail">{roomForMeaning(card.text)}</Text>}>
          {meaning}
        </Reserved>
      ) : (
        !!card.meaning && meaning
      )}
      <View style={styles.actions}>
        <CopyControl
          text={before + filling + after}
          prominent={prominent}
          onCopied={() => onChange({ copied: true })}
        />
        <View style={styles.secondary}>{children}</View>
        <View style={styles.icons}>
          <IconButton
            role="checkbox"
            label="Favourite"
            aria-checked={card.favourite}
            icon={card.favourite ? 'star' : 'star-outline'}
            color={card.favourite ? 'favourite' : 'muted'}
            onPress={() => {
              device.hapticTap();
              onChange({ favourite: !card.favourite });
            }}
          />
          {onMenu && (
            <IconButton label="More options" icon="ellipsis-horizontal" onPress={onMenu} />
          )}
        </View>
      </View>
      {!!marks && (
        <Text variant="meta" color="accent">
          {marks}
        </Text>
      )}
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  filling: { textDecorationLine: 'underline' },
  actions: { ...layout.wrap, columnGap: 0, marginEnd: -space.sm },
  secondary: { flexGrow: 1, flexBasis: '25%', alignItems: 'flex-start', paddingStart: space.md },
  icons: { flexDirection: 'row', marginStart: 'auto' },
});
