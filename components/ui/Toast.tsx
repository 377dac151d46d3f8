import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useEasedFlag } from './useEasedFlag';
import { usePress } from './usePress';

/** Clears the tab bar's centre button, and a footer. */
const LIFT = 108;

const readingTime = (message: string) => 2500 + 50 * message.length;
const TIME_TO_ACT_MS = 5000;

export function Toast({ message, action, onGone }: { message: string; action?: ButtonAction; onGone(): void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const [open, setOpen] = useState(true);
  const shown = useEasedFlag(open, { appear: true, onRest: open ? undefined : onGone });
  const { press } = usePress(() => {
    setOpen(false);
    return action?.onPress();
  });
  const duration = readingTime(message) + (action ? TIME_TO_ACT_MS : 0);

  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(() => setOpen(false), duration);
    return () => clearTimeout(timer);
  }, [duration]);

  return (
    <View style={[styles.place, { bottom: Math.max(insets.bottom, keyboardHeight) + LIFT }]}>
      <Animated.View role="status" style={[styles.toast, { opacity: shown }]}>
        <View style={styles.message}>
          <AppText variant="note" color="onToast">
            {message}
          </AppText>
        </View>
        {action && (
          <Touchable label={action.label} busy={!open} onPress={press} style={styles.action}>
            <AppText variant="label" color="onToast" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

// Taps pass through all but the action, so that a toast never blocks what is beneath it.
const useStyles = makeStyles(({ colors, spacing, radii, sizes, shadows }) => ({
  place: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: sizes.column,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.toast,
    boxShadow: shadows.raised,
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, pointerEvents: 'none' },
  action: { minHeight: sizes.target, justifyContent: 'center', paddingHorizontal: spacing.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));
