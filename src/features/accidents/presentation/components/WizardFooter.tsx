import { useIsFocused } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { useAndroidBack } from '@/components/ui/useAndroidBack';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';
import { spacing } from '@/src/infrastructure/theme/tokens';

import { stepAt, STEPS } from '../../domain/choices';
import { useObserved } from '../hooks/useObserved';
import { usePhotoIntake } from '../hooks/usePhotoIntake';
import { useRefreshReports } from '../hooks/useRefreshReports';
import type { DraftProps } from '../props';
import { CameraButton } from './CameraButton';
import { PhotoIntakeStatus } from './PhotoIntakeStatus';

export function WizardFooter({ draft }: DraftProps) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const refreshReports = useRefreshReports();
  const intake = usePhotoIntake();
  const photos = useObserved(intake.state);
  const step = useObserved(draft.step);
  const problem = useObserved(draft.autosave.problem);
  const refused = useObserved(draft.autosave.refused);
  const occurredAt = useWatch({ control: draft.form.control, name: 'occurredAt' });

  const move = (by: number) => void draft.goTo(stepAt(STEPS.indexOf(step) + by));
  const retry = () => Promise.all([draft.autosave.save(), intake.retry()]);

  async function preview() {
    // The PDF is made from what is stored.
    if (!(await draft.autosave.save())) return;
    refreshReports();
    navigation.navigate('ReportPreview', { reportId: draft.id });
  }

  useAndroidBack(useIsFocused() && step !== 'scene', () => move(-1));

  return (
    <>
      <ProblemBanner error={problem} action={{ label: t('common.retry'), onPress: retry }} />
      {refused > 0 && <Banner variant="error" message={t('accidents.save.tooLong', { count: refused })} />}
      <PhotoIntakeStatus quiet={!!problem} />
      <View style={styles.buttons}>
        <CameraButton draft={draft} />
        {step !== 'scene' && (
          <Button variant="outline" label={t('common.back')} onPress={() => move(-1)} style={styles.back} />
        )}
        {step === 'review' ? (
          <Button
            label={t('accidents.review.preview')}
            disabled={!occurredAt || photos.held.length > 0}
            busy={photos.total > 0}
            onPress={preview}
            style={styles.forward}
          />
        ) : (
          <Button label={t('common.next')} onPress={() => move(1)} style={styles.forward} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  back: { flexGrow: 1 },
  forward: { flexGrow: 2, maxWidth: '100%' },
});
