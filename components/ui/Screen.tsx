import { type ReactNode, type Ref, useState } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldOrder } from '@/components/form/FieldOrder';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';
import { spacing } from '@/src/infrastructure/theme/tokens';

import { column } from './column';
import { ScreenSurface } from './ScreenSurface';
import { useBottomInset, useContentStyle } from './useContentStyle';

/** Beneath the caret: the rest of its field, and an error. */
const CARET_CLEARANCE = 56;

interface ScreenProps {
  header?: ReactNode;
  /**
   * `form` scrolls and keeps the focused input above the keyboard; use it on every screen with a text input.
   * `fixed` gives a list or viewer the whole column without padding. See `useContentStyle`.
   */
  layout?: 'scroll' | 'form' | 'fixed';
  /** Set only with the `form` layout. */
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** Pinned above the home bar or the keyboard. */
  footer?: ReactNode;
  fab?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, layout = 'scroll', scrollRef, footer, fab, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const contentStyle = useContentStyle({ fab: !!fab, footer: !!footer });
  const [footerHeight, setFooterHeight] = useState(0);
  const aboveKeyboard = footer ? footerHeight : 0;
  const scrollProps: ScrollViewProps = {
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    style: styles.fill,
    contentContainerStyle: contentStyle,
  };

  return (
    <ScreenSurface style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={[!!header && styles.header, { paddingTop: insets.top }]}>{header}</View>
      {layout === 'form' && (
        <KeyboardAwareScrollView {...scrollProps} ref={scrollRef} bottomOffset={aboveKeyboard + CARET_CLEARANCE}>
          <FieldOrder>{children}</FieldOrder>
        </KeyboardAwareScrollView>
      )}
      {layout === 'scroll' && <ScrollView {...scrollProps}>{children}</ScrollView>}
      {layout === 'fixed' && <View style={styles.column}>{children}</View>}
      {!!fab && <View style={[styles.fab, { bottom: bottomInset + aboveKeyboard + spacing.lg }]}>{fab}</View>}
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }} style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={styles.footerContent} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </ScreenSurface>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { backgroundColor: colors.header },
  fill: { flex: 1 },
  column: { ...column, flex: 1 },
  fab: {
    ...column,
    position: 'absolute',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  footerContent: { ...column, gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
}));
