import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

import type { Shot } from '../../../domain/choices';

export function ShotChip({ shot, taken, onPress }: { shot: Shot; taken: boolean; onPress(): void }) {
  const { t } = useLocalizer();
  const styles = useStyles();
  const name = t(`accidents.shot.${shot}`);
  const ink = taken ? 'success' : 'text';
  return (
    <Touchable
      label={t(taken ? 'accidents.photos.shotTaken' : 'accidents.photos.shotOpen', { name })}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, taken && styles.taken]}>
        <Icon name={taken ? 'check-circle' : 'plus-circle-outline'} size={16} color={ink} />
        <AppText variant="caption" weight="semibold" color={ink} style={styles.name}>
          {name}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  target: { minHeight: sizes.target, maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.sheet,
    backgroundColor: colors.input,
  },
  taken: { backgroundColor: colors.successTint },
  name: { flexShrink: 1 },
}));
