import { useLayoutEffect } from 'react';
import { Animated, Keyboard, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldOrder } from '@/components/form/FieldOrder';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';
import { spacing } from '@/src/infrastructure/theme/tokens';

import { column } from './column';
import { Coverable } from './Coverable';
import type { OverlayEntry } from './OverlayContext';
import { useAndroidBack } from './useAndroidBack';
import { useAnnouncement } from './useAnnouncement';
import { useEasedFlag } from './useEasedFlag';

interface OverlayLayerProps {
  entry: OverlayEntry;
  onTop: boolean;
  onGone(): void;
}

/** A scrim with one sheet's or dialog's panel on it. */
export function OverlayLayer({
  entry: { placement, title, content, open, onClose },
  onTop,
  onGone,
}: OverlayLayerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const shown = useEasedFlag(open, { from: false, onOff: onGone });
  const atBottom = placement === 'bottom';
  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [atBottom ? 160 : 16, 0] });

  useLayoutEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(onTop, onClose);
  useAnnouncement(title);

  return (
    <Coverable covered={!onTop} style={[styles.layer, !open && styles.leaving]}>
      <Animated.View style={[styles.scrim, { opacity: shown }]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.room, atBottom && styles.roomBottom, { marginTop: insets.top + spacing.lg }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            atBottom ? [styles.sheet, { paddingBottom: insets.bottom }] : styles.dialog,
            { opacity: shown, transform: [{ translateY }] },
          ]}
        >
          <FieldOrder>{content}</FieldOrder>
        </Animated.View>
      </KeyboardAvoidingView>
    </Coverable>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  leaving: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  room: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  roomBottom: { justifyContent: 'flex-end' },
  panel: { flexShrink: 1, backgroundColor: colors.card },
  sheet: { ...column, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  dialog: { width: '90%', maxWidth: 400, alignSelf: 'center', marginBottom: spacing.xl, borderRadius: radii.sheet },
}));
