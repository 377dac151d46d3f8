import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { PhotoSource } from '@/src/features/images/application/pickImages';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';

import { SHOTS, type Shot } from '../../../domain/choices';
import { MAX_PHOTOS, type ReportPhoto } from '../../../domain/Report';
import { StepIntro } from '../../components/StepIntro';
import { usePhotoIntake } from '../../hooks/usePhotoIntake';
import { ShotChip } from './ShotChip';

export function PhotoSources({ reportId, photos }: { reportId: string; photos: ReportPhoto[] }) {
  const { t } = useLocalizer();
  const intake = usePhotoIntake();
  // Not awaited, so that the next photo can be taken while the last is still being encrypted.
  const add = (source: PhotoSource, shot: Shot | null = null) => void intake.pick({ reportId, shot }, source);

  return (
    <View style={styles.sources}>
      <StepIntro
        title={t('accidents.photos.title')}
        advice={t('accidents.photos.advice', { number: photos.length, limit: MAX_PHOTOS })}
      />
      <ButtonRow>
        <Button icon="camera" label={t('images.source.camera')} onPress={() => add('camera')} />
        <Button
          variant="outline"
          icon="image-multiple"
          label={t('images.source.gallery')}
          onPress={() => add('gallery')}
        />
      </ButtonRow>
      <View>
        <AppText variant="meta" color="secondary">
          {t('accidents.photos.shotList')}
        </AppText>
        <View style={styles.shots}>
          {SHOTS.map((shot) => (
            <ShotChip
              key={shot}
              shot={shot}
              taken={photos.some((photo) => photo.shot === shot)}
              onPress={() => add('camera', shot)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sources: { gap: spacing.md, paddingBottom: spacing.sm },
  shots: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
