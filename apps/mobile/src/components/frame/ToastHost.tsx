import {
  Appear,
  duration,
  Icon,
  layout,
  radius,
  size,
  space,
  Text,
  useColors,
} from '@wingline/design';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useServices } from '../../state';

export function ToastHost() {
  const { feedback } = useServices();
  const toast = useStore(feedback.state, state => state.toast);
  const colors = useColors();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const shownFor = toast.failed ? 2 * duration.toast : duration.toast;
    const timer = setTimeout(() => feedback.state.setState({ toast: null }), shownFor);
    return () => clearTimeout(timer);
  }, [feedback, toast]);

  // A save can fail while the keyboard is up, so failures show at the top.
  const place = toast?.failed
    ? { top: insets.top + size.header }
    : { bottom: insets.bottom + size.toastLift };
  return (
    <View role="status" style={[styles.host, place]}>
      {toast && (
        <Appear
          key={toast.message}
          style={[styles.toast, { backgroundColor: toast.failed ? colors.danger : colors.text }]}
        >
          <Icon
            name={toast.failed ? 'alert-circle' : 'checkmark-circle'}
            color="background"
            size="sm"
          />
          <Text variant="label" color="background" style={layout.shrink}>
            {toast.message}
          </Text>
        </Appear>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...layout.row,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.sheet,
  },
});
