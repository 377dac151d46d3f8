import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { VaultImage } from '@/src/features/images/presentation/components/VaultImage';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { radii, spacing } from '@/src/infrastructure/theme/tokens';
import { dotted } from '@/src/shared/dotted';

import type { ReportPhoto } from '../../../domain/Report';

export const DRAG_AFTER_MS = 280;

interface PhotoCardProps {
  photo: ReportPhoto;
  number: number;
  onOpen(id: string): void;
}

export function PhotoCard({ photo, number, onOpen }: PhotoCardProps) {
  const { t } = useLocalizer();
  const { haptics } = useDevice();
  const drag = useReorderableDrag();
  const name = t('accidents.photos.numbered', { number });
  const caption = photo.caption.trim();
  const title = caption || t('accidents.photos.addCaption');
  const subject = dotted(t(`accidents.category.${photo.category}`), photo.shot && t(`accidents.shot.${photo.shot}`));

  function lift() {
    haptics.play('selection');
    drag();
  }

  return (
    <Touchable
      label={[name, subject, title].join(', ')}
      onPress={() => onOpen(photo.id)}
      onLongPress={lift}
      delayLongPress={DRAG_AFTER_MS}
      style={styles.item}
    >
      <Card style={styles.card}>
        <VaultImage image={photo} variant="thumb" label={name} style={styles.thumbnail} />
        <View style={styles.texts}>
          <AppText variant="meta" color="secondary">
            {dotted(name, subject)}
          </AppText>
          <AppText variant={caption ? 'bodyStrong' : 'body'} color={caption ? 'text' : 'secondary'}>
            {title}
          </AppText>
        </View>
        <Icon name="drag" color="secondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  thumbnail: { width: 64, height: 64, borderRadius: radii.control, pointerEvents: 'none' },
  texts: { flex: 1, gap: 1 },
});
