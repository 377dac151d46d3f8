import { useState } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldOrder } from '@/components/form/FieldOrder';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';
import { spacing } from '@/src/infrastructure/theme/tokens';

import { column } from './column';
import { Coverable } from './Coverable';
import type { OverlayEntry } from './overlayStore';
import { SheetGrip } from './SheetGrip';
import { useAndroidBack } from './useAndroidBack';
import { useAnnouncement } from './useAnnouncement';
import { useEasedFlag } from './useEasedFlag';

const RISE = { bottom: 160, centre: 16, full: 0 };

interface OverlayLayerProps {
  entry: OverlayEntry;
  onTop: boolean;
  onGone(): void;
}

/** A scrim with one panel on it: a sheet, a dialog or a full-screen viewer. */
export function OverlayLayer({
  entry: { placement, title, content, open, onClose },
  onTop,
  onGone,
}: OverlayLayerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [arrived, setArrived] = useState(false);
  const [pull] = useState(() => new Animated.Value(0));
  const shown = useEasedFlag(open, { appear: true, onRest: open ? () => setArrived(true) : onGone });
  const atBottom = placement === 'bottom';
  const rise = shown.interpolate({ inputRange: [0, 1], outputRange: [RISE[placement], 0] });

  useAndroidBack(onTop, onClose);
  useAnnouncement(title);

  return (
    <>
      <Coverable covered={!onTop} style={styles.layer}>
        <Animated.View style={[styles.scrim, { opacity: shown }]} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.room,
            atBottom && styles.roomBottom,
            placement !== 'full' && { paddingTop: insets.top + spacing.lg },
          ]}
        >
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              styles[placement],
              atBottom && { paddingBottom: insets.bottom },
              { opacity: shown, transform: [{ translateY: Animated.add(rise, pull) }] },
            ]}
          >
            <FieldOrder>{content}</FieldOrder>
            {atBottom && <SheetGrip pull={pull} onClose={onClose} />}
          </Animated.View>
        </KeyboardAvoidingView>
      </Coverable>
      {/* While it moves, this takes the second half of a double tap. */}
      {!(open && arrived) && <View collapsable={false} style={styles.layer} />}
    </>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  room: { flex: 1, justifyContent: 'center' },
  roomBottom: { justifyContent: 'flex-end' },
  panel: { flexShrink: 1, backgroundColor: colors.card },
  full: { flex: 1 },
  bottom: { ...column, paddingTop: spacing.md, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  centre: { width: '90%', maxWidth: 400, alignSelf: 'center', marginBottom: spacing.xl, borderRadius: radii.sheet },
}));
