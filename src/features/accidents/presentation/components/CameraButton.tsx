import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

import { useObservedPart } from '../hooks/useObserved';
import { usePhotoIntake } from '../hooks/usePhotoIntake';
import type { DraftProps } from '../props';

/** On every step. Its count shows that a photo has arrived, without leaving the step. */
export function CameraButton({ draft }: DraftProps) {
  const { t } = useLocalizer();
  const styles = useStyles();
  const intake = usePhotoIntake();
  const count = useObservedPart(draft.photos, (photos) => photos.length);
  const counted = count > 0 ? t('accidents.photos.counted', { count }) : undefined;
  useAnnouncement(counted);
  return (
    <View style={styles.frame}>
      <IconButton
        icon="camera"
        color="primary"
        label={t('accidents.photos.take')}
        onPress={() => void intake.pick({ reportId: draft.id, shot: null }, 'camera')}
        style={styles.button}
      />
      {!!counted && (
        <View accessible role="img" aria-label={counted} style={styles.badge}>
          <AppText variant="caption" weight="semibold" color="onAccent" align="center" maxFontSizeMultiplier={1.3}>
            {count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  frame: { alignSelf: 'center' },
  button: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.control,
    backgroundColor: colors.infoTint,
  },
  badge: {
    position: 'absolute',
    top: -6,
    right: -spacing.xs,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
