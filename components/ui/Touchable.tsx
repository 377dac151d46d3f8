import type { ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type View, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'aria-label' | 'accessibilityLabel'
> {
  /** All that a screen reader says: it does not read the children. */
  label: string;
  /** Takes no taps, without looking disabled. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

export function Touchable({ label, role = 'button', busy, disabled, style, ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });
