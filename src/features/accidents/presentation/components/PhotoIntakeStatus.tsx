import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';

import { useObserved } from '../hooks/useObserved';
import { usePhotoIntake } from '../hooks/usePhotoIntake';

/** `quiet` leaves the message to a banner that says the same. */
export function PhotoIntakeStatus({ quiet }: { quiet?: boolean }) {
  const { t } = useLocalizer();
  const { links } = useDevice();
  const intake = usePhotoIntake();
  const { done, total, problem, held } = useObserved(intake.state);
  if (total === 0 && !problem) return null;

  const progress = t('accidents.photos.adding', { number: done + 1, total });
  const settings = { label: t('common.openSettings'), onPress: () => links.openAppSettings() };
  return (
    <View style={styles.status}>
      {held.length === 0 && (
        <ProblemBanner
          error={problem}
          action={problem?.key === 'problems.cameraDenied' ? settings : undefined}
          onDismiss={intake.discard}
        />
      )}
      {held.length > 0 && !quiet && (
        <ProblemBanner error={problem} action={{ label: t('common.retry'), onPress: intake.retry }} />
      )}
      {held.length + total > 0 && (
        <AppText variant="meta" color="secondary">
          {total > 0 ? progress : t('accidents.photos.held', { count: held.length })}
        </AppText>
      )}
      {total > 0 && <ProgressBar label={progress} progress={(done + 0.5) / total} />}
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: spacing.sm } });
