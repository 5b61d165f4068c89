import { IconButton, layout, Panel, space, Text } from '@wingline/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LineChange } from '../../sessions';
import { useServices } from '../../state';
import type { Suggestion } from '../../storage';
import { CopyButton } from './CopyButton';

interface SuggestionCardProps {
  position: number;
  text: string;
  /** Absent while the batch is still arriving: the text can be copied but not yet starred. */
  line?: Suggestion;
  onChange: (line: Suggestion, change: LineChange) => unknown;
  onMenu?: (line: Suggestion) => void;
  /** The action beside Copy. */
  children?: ReactNode;
}

export function SuggestionCard(props: SuggestionCardProps) {
  const { position, text, line, onChange, onMenu, children } = props;
  const { device } = useServices();
  const marks = [line?.sent && 'Sent', line?.edited && 'Edited'].filter(Boolean).join(' · ');

  function toggleFavourite() {
    device.hapticTap();
    if (line) onChange(line, { favourite: !line.favourite });
  }

  return (
    <Panel role="article" aria-label={`Suggestion ${position + 1}`}>
      {!!marks && (
        <Text variant="meta" color="accent" style={styles.marks}>
          {marks}
        </Text>
      )}
      <Text selectable variant="suggestion" testID="suggestion-text">
        {text}
      </Text>
      <View style={styles.actions}>
        <CopyButton text={text} />
        <View style={styles.secondary}>{children}</View>
        <View style={styles.icons}>
          <IconButton
            role="checkbox"
            label="Favourite"
            aria-checked={!!line?.favourite}
            icon={line?.favourite ? 'star' : 'star-outline'}
            color={line?.favourite ? 'favourite' : 'muted'}
            disabled={!line}
            onPress={toggleFavourite}
          />
          {onMenu && (
            <IconButton
              label="More options"
              icon="ellipsis-horizontal"
              disabled={!line}
              onPress={() => line && onMenu(line)}
            />
          )}
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  marks: { marginBottom: -space.sm },
  actions: { ...layout.wrap, columnGap: 0, marginEnd: -space.sm },
  secondary: { flexGrow: 1, flexBasis: '25%', alignItems: 'flex-start', paddingStart: space.md },
  icons: { flexDirection: 'row', marginStart: 'auto' },
});
