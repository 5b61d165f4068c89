import { LIMITS } from '@wingline/contracts';
import { layout, radius, space, Text, Touchable, type TouchableProps } from '@wingline/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** As long as a title, which takes two lines at most. */
export const DETAIL_CHARS = LIMITS.titleChars;

interface ListRowProps extends Omit<TouchableProps, 'label' | 'children'> {
  leading: ReactNode;
  title: string;
  detail: string;
  /** A nudge under the detail. */
  prompt?: string;
  when?: string;
  trailing?: ReactNode;
  /** What `trailing` means, for a screen reader. */
  state?: string;
}

/** A chat or a match in a list. */
export function ListRow({
  leading,
  title,
  detail,
  prompt,
  when,
  trailing,
  state,
  ...rest
}: ListRowProps) {
  return (
    <Touchable
      {...rest}
      label={[title, detail, prompt, when, state].filter(Boolean).join(', ')}
      style={styles.row}
    >
      {leading}
      <View style={layout.fill}>
        <View style={styles.top}>
          <Text variant="strong" style={layout.lead}>
            {title}
          </Text>
          {trailing}
          {!!when && (
            <Text variant="meta" color="muted">
              {when}
            </Text>
          )}
        </View>
        <Text color="muted">{detail}</Text>
        {!!prompt && (
          <Text variant="meta" color="accent">
            {prompt}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: space.md, padding: space.md, borderRadius: radius.panel },
  top: { ...layout.wrap, rowGap: 0 },
});
