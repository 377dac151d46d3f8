import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

import type { Slot, SlotImage } from '../../domain/slots';
import { isPdf } from '../../domain/StoredImage';
import { imageName } from '../imageName';
import { VaultImage } from './VaultImage';

export type SlotTask = 'fill' | 'view' | 'tidy' | 'options';

interface SlotTileProps {
  slot: Slot;
  among: SlotImage[];
  onOpen(task: SlotTask): void;
}

export function SlotTile({ slot: { side, image }, among, onOpen }: SlotTileProps) {
  const { t } = useLocalizer();
  const styles = useStyles();

  const caption = (icon: IconName, text: string) => (
    <>
      <Icon name={icon} size={26} color="primary" />
      <AppText variant="label" color="primary" align="center">
        {text}
      </AppText>
    </>
  );

  if (!image) {
    const label = t(`images.add.${side ?? 'image'}`);
    return (
      <Touchable label={label} onPress={() => onOpen('fill')} style={[styles.tile, styles.empty]}>
        {caption('camera-plus', label)}
      </Touchable>
    );
  }

  const name = imageName(t, image, among);
  const badge = (task: 'tidy' | 'options', icon: IconName) => (
    <Touchable
      label={t(`images.named.${task}`, { name })}
      onPress={() => onOpen(task)}
      style={[styles.target, styles[task]]}
    >
      <View style={styles.badge}>
        <Icon name={icon} size={18} color="onBrand" />
      </View>
    </Touchable>
  );

  return (
    <View style={styles.filled}>
      <Touchable label={t('images.named.view', { name })} onPress={() => onOpen('view')} style={styles.tile}>
        {isPdf(image) ? (
          caption('file-pdf-box', name)
        ) : (
          <VaultImage image={image} variant="thumb" label={name} style={styles.picture} />
        )}
        {!!side && (
          <View style={styles.side}>
            <AppText variant="caption" weight="semibold" color="onBrand" maxFontSizeMultiplier={1.2}>
              {name}
            </AppText>
          </View>
        )}
      </Touchable>
      {!isPdf(image) && badge('tidy', 'crop-rotate')}
      {badge('options', 'dots-horizontal')}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  filled: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    minHeight: 108,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: colors.page },
  picture: { position: 'absolute', inset: 0 },
  side: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderTopRightRadius: radii.badge,
    backgroundColor: colors.brand,
  },
  target: { position: 'absolute', right: 0, width: sizes.target, height: sizes.target, padding: spacing.sm },
  options: { top: 0 },
  tidy: { bottom: 0 },
  badge: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.brandBorder,
    backgroundColor: colors.brand,
  },
}));
