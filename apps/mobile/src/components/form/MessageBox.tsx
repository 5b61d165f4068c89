import { layout, type TextFieldProps } from '@wingline/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimitedField } from './LimitedField';

interface MessageBoxProps extends TextFieldProps {
  max: number;
  /** The round button beside it. */
  children: ReactNode;
}

export function MessageBox({ children, ...field }: MessageBoxProps) {
  return (
    <View style={styles.box}>
      <View style={layout.fill}>
        <LimitedField round multiline mostLines={4} {...field} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...layout.row, alignItems: 'flex-end' },
});
