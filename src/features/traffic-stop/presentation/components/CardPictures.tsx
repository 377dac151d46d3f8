import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { SlotImage } from '@/src/features/images/domain/slots';
import { isPdf } from '@/src/features/images/domain/StoredImage';
import { VaultImage } from '@/src/features/images/presentation/components/VaultImage';
import { imageName } from '@/src/features/images/presentation/imageName';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { radii, spacing } from '@/src/infrastructure/theme/tokens';

/** A taller picture is drawn narrower, so that the number beneath it stays in view. */
const TALLEST_AT_FULL_WIDTH = 1.2;

interface CardPicturesProps {
  images: SlotImage[];
  owner: string;
  onView(imageId: string): void;
}

/** The first picture large, and the others in a row beneath it. */
export function CardPictures({ images, owner, onView }: CardPicturesProps) {
  const { t } = useLocalizer();
  const [first, ...others] = images.filter((image) => !isPdf(image));
  if (!first) return null;

  const nameOf = (image: SlotImage) => t('images.ofOwner', { owner, image: imageName(t, image, images) });
  const zooming = (image: SlotImage) => ({
    label: t('trafficStop.zoom', { name: nameOf(image) }),
    onPress: () => onView(image.id),
  });
  const aspectRatio = first.width / first.height;
  const width = `${Math.min(1, aspectRatio / TALLEST_AT_FULL_WIDTH) * 100}%` as const;

  return (
    <View style={styles.pictures}>
      <Touchable {...zooming(first)} style={styles.first}>
        <VaultImage image={first} variant="full" label={nameOf(first)} style={[styles.large, { width, aspectRatio }]} />
      </Touchable>
      <View style={styles.row}>
        {others.map((image) => (
          <Touchable key={image.id} {...zooming(image)} style={styles.other}>
            <VaultImage image={image} variant="thumb" label={nameOf(image)} style={styles.small} />
          </Touchable>
        ))}
        <View aria-hidden style={styles.hint}>
          <Icon name="magnify-plus-outline" size={16} color="secondary" />
          <AppText variant="meta" color="secondary" style={styles.hintText}>
            {t('trafficStop.tapToZoom')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pictures: { gap: spacing.sm },
  first: { alignItems: 'center' },
  large: { borderRadius: radii.control },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  other: { width: '31%' },
  small: { aspectRatio: 1.586, borderRadius: radii.badge },
  hint: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  hintText: { flexShrink: 1 },
});
