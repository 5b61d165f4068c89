import { layout, size, space, useColors } from '@wingline/design';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardEvents,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, type HeaderProps } from './Header';

/** The ground of every screen, clear of the status bar and any notch. */
export function Page({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  const clearance = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[layout.fill, clearance, { backgroundColor: useColors().background }]}>
      {children}
    </View>
  );
}

export function TabScreen({ children }: { children: ReactNode }) {
  return (
    <Page>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </Page>
  );
}

/** Without a title there is no header and no way back. */
interface ScreenProps extends Partial<HeaderProps> {
  /** Spaces its children as the lines of a chat. */
  chat?: boolean;
  /** The screen scrolls to this end each time `when` changes. `end` also follows the keyboard. */
  scrolls?: { to: 'top' | 'end'; when: unknown };
  /** Stays pinned under the header, so that it is seen however far the screen is scrolled. */
  notice?: ReactNode;
  /** Stays pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen(props: ScreenProps) {
  const { title, person, actions, chat, scrolls, notice, footer, children } = props;
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const { to, when } = scrolls ?? {};
  useEffect(() => {
    if (to === 'top' && when) scroller.current?.scrollTo({ y: 0 });
    if (to !== 'end') return;
    const showEnd = () => scroller.current?.scrollToEnd();
    showEnd();
    const keyboard = KeyboardEvents.addListener('keyboardDidShow', showEnd);
    return () => keyboard.remove();
  }, [to, when]);

  return (
    <Page>
      {title !== undefined && <Header title={title} person={person} actions={actions} />}
      {!!notice && <View style={styles.notice}>{notice}</View>}
      <KeyboardAwareScrollView
        ref={scroller}
        tabIndex={0}
        bottomOffset={footerHeight + space.lg}
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
        // A short chat stretched to the screen would scroll out of sight when the keyboard is up.
        contentContainerStyle={to !== 'end' && styles.scrolled}
      >
        <View
          style={[
            styles.content,
            chat && layout.tight,
            !footer && { paddingBottom: bottom + space.xl },
          ]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              { backgroundColor: colors.background, borderColor: colors.line },
              { paddingBottom: bottom + space.md },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  scrolled: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: size.line,
  },
});
