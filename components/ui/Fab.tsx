import { makeStyles } from '@/src/infrastructure/theme/makeStyles';
import { spacing } from '@/src/infrastructure/theme/tokens';

import type { ButtonAction } from './Button';
import { IconButton } from './IconButton';

const SIZE = 56;

/** The room that a list leaves beneath its last row. */
export const FAB_CLEARANCE = SIZE + 2 * spacing.lg;

/** Goes in a `Screen`'s `fab`. */
export function Fab({ icon = 'plus', label, onPress }: ButtonAction) {
  const styles = useStyles();
  return <IconButton icon={icon} label={label} onPress={onPress} color="onAccent" size={28} style={styles.fab} />;
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  fab: { width: SIZE, height: SIZE, backgroundColor: colors.accent, boxShadow: shadows.raised },
}));
