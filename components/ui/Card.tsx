import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

import { Touchable } from './Touchable';

type CardProps = { children: ReactNode; style?: StyleProp<ViewStyle> } & (
  { onPress?: undefined; label?: undefined } | { onPress: (() => void) | undefined; label: string }
);

export function Card({ children, style, onPress, label }: CardProps) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable label={label} onPress={() => onPress()} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, spacing, radii, shadows }) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
