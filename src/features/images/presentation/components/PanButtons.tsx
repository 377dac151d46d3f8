import { IconButton } from '@/components/ui/IconButton';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

import type { Point } from '../../domain/zoom';

const DIRECTIONS = [
  { name: 'left', icon: 'arrow-left', toward: { x: -1, y: 0 } },
  { name: 'right', icon: 'arrow-right', toward: { x: 1, y: 0 } },
  { name: 'up', icon: 'arrow-up', toward: { x: 0, y: -1 } },
  { name: 'down', icon: 'arrow-down', toward: { x: 0, y: 1 } },
] as const;

/** An arrow at the middle of each edge of its parent. */
export function PanButtons({ onLook }: { onLook(toward: Point): void }) {
  const { t } = useLocalizer();
  const styles = useStyles();
  return DIRECTIONS.map(({ name, icon, toward }) => (
    <IconButton
      key={name}
      icon={icon}
      color="onViewer"
      label={t(`images.look.${name}`)}
      onPress={() => onLook(toward)}
      style={[styles.button, styles[name]]}
    />
  ));
}

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  button: { position: 'absolute', backgroundColor: colors.scrim },
  left: { left: spacing.sm, top: '50%', marginTop: -sizes.target / 2 },
  right: { right: spacing.sm, top: '50%', marginTop: -sizes.target / 2 },
  up: { top: spacing.sm, left: '50%', marginLeft: -sizes.target / 2 },
  down: { bottom: spacing.sm, left: '50%', marginLeft: -sizes.target / 2 },
}));
