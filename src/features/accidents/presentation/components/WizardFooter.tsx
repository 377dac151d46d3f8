import { useIsFocused } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { useAndroidBack } from '@/components/ui/useAndroidBack';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

import { stepAt, STEPS } from '../../domain/choices';
import { useObserved } from '../hooks/useObserved';
import { usePhotoIntake } from '../hooks/usePhotoIntake';
import { useRefreshReports } from '../hooks/useRefreshReports';
import type { DraftProps } from '../props';
import { PhotoIntakeStatus } from './PhotoIntakeStatus';

export function WizardFooter({ draft }: DraftProps) {
  const { t } = useLocalizer();
  const styles = useStyles();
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
        <IconButton
          icon="camera"
          color="primary"
          label={t('accidents.photos.take')}
          onPress={() => void intake.pick({ reportId: draft.id, shot: null }, 'camera')}
          style={styles.camera}
        />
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

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  camera: {
    width: sizes.control,
    height: sizes.control,
    alignSelf: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.infoTint,
  },
  back: { flexGrow: 1 },
  forward: { flexGrow: 2, maxWidth: '100%' },
}));
