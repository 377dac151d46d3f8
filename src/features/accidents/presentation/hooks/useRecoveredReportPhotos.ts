import { useEffect, useEffectEvent } from 'react';

import { useToast } from '@/components/ui/useToast';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';
import { useServices } from '@/src/infrastructure/vault/ServicesContext';
import { ignore } from '@/src/shared/queue';

import { claimRecoveredPhotos } from '../../application/addPhotos';
import { usePhotoIntake } from './usePhotoIntake';

/** After unlocking, gives a report the photo that was taken while Android destroyed the app. */
export function useRecoveredReportPhotos() {
  const { t } = useLocalizer();
  const services = useServices();
  const navigation = useAppNavigation();
  const intake = usePhotoIntake();
  const toast = useToast();

  const recover = useEffectEvent(async () => {
    const photos = await claimRecoveredPhotos(services);
    if (!photos[0]) return;
    const { reportId } = photos[0];
    toast(t('accidents.photos.recovered', { count: photos.length }), {
      label: t('accidents.open'),
      onPress: () => navigation.navigate('ReportWizard', { reportId }),
    });
    await intake.store(photos);
  });

  useEffect(() => {
    recover().catch(ignore);
  }, []);
}
