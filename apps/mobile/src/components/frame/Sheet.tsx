import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { duration, IconButton, layout, space, Text } from '@wingline/design';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '../../routes';
import { useServices } from '../../state';
import { SheetContext, useSheet } from './sheetContext';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';
import { useAndroidBack } from './useAndroidBack';
import { useTapShield } from './useTapShield';

const MOTION = { duration: duration.base };

interface SheetProps {
  title: string;
  /** Called once it has slid away. Unmount it then: each opening mounts a new sheet. */
  onClosed: () => void;
  /** Keep text state in these children. State held above the sheet drops keystrokes. */
  children: ReactNode | ((close: () => void) => ReactNode);
}

function Contents({ title, children }: Omit<SheetProps, 'onClosed'>) {
  const sheet = useSheet();
  const shield = useTapShield(title, { atFirstToo: true });
  return (
    <>
      {typeof children === 'function' ? children(() => sheet?.close()) : children}
      {shield}
    </>
  );
}

export function Sheet({ title, onClosed, children }: SheetProps) {
  const { feedback } = useServices();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const [unsaved, setUnsaved] = useState(false);
  const controls = useMemo(() => ({ close: () => modal.current?.dismiss(), setUnsaved }), []);

  // A ref keeps `leave` stable, or the backdrop would remount on the first keystroke.
  const asksFirst = useRef(false);
  useEffect(() => {
    asksFirst.current = unsaved;
  }, [unsaved]);

  const leave = useCallback(() => {
    if (!asksFirst.current) return controls.close();
    void feedback
      .ask({ title: 'Discard your changes?', answers: ['Discard'], decline: 'Keep editing' })
      .then(answer => answer && controls.close());
  }, [controls, feedback]);

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
    return feedback.coverScreen();
  }, [feedback]);

  // A share from another app opens a new screen, which this sheet would go on covering.
  useEffect(() => {
    if (!unsaved) return navigation.addListener('blur', controls.close);
  }, [controls, navigation, unsaved]);

  useAndroidBack(leave);

  const Backdrop = useCallback(() => <SheetBackdrop onPress={leave} />, [leave]);

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={onClosed}
      topInset={insets.top + space.xl}
      enablePanDownToClose={!unsaved}
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      animationConfigs={MOTION}
      backdropComponent={Backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          accessibilityViewIsModal
          aria-label={title}
          onAccessibilityEscape={leave}
          style={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}
        >
          <View style={layout.row}>
            <Text role="heading" variant="heading" style={layout.fill}>
              {title}
            </Text>
            <IconButton label="Close" icon="close" onPress={leave} style={styles.close} />
          </View>
          <SheetContext value={controls}>
            <Contents title={title}>{children}</Contents>
          </SheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingHorizontal: space.gutter },
  close: { marginEnd: -space.md },
});
