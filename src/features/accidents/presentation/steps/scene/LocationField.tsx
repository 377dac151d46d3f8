import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { useObserved } from '../../hooks/useObserved';
import type { DraftProps } from '../../props';

export function LocationField({ draft }: DraftProps) {
  const { t } = useLocalizer();
  const { links } = useDevice();
  const gps = useObserved(draft.gps);
  const [lat, lng] = useWatch({ control: draft.form.control, name: ['lat', 'lng'] });

  // The button is gone while there is a position: one stray tap at home would overwrite the scene's.
  if (lat !== null && lng !== null) {
    return (
      <Banner
        variant="success"
        icon="crosshairs-gps"
        title={`${lat.toFixed(5)}, ${lng.toFixed(5)}`}
        message={t('accidents.gps.noted')}
        action={{ label: t('accidents.gps.remove'), onPress: () => draft.fill({ lat: null, lng: null }) }}
      />
    );
  }
  const settings = { label: t('common.openSettings'), onPress: () => links.openAppSettings() };
  return (
    <>
      <Button
        variant="outline"
        icon="crosshairs-gps"
        label={t(gps === 'locating' ? 'accidents.gps.locating' : 'accidents.gps.use')}
        busy={gps === 'locating'}
        onPress={draft.takePosition}
      />
      {(gps === 'denied' || gps === 'unavailable') && (
        <Banner
          variant="warning"
          title={t('accidents.gps.failed')}
          message={t(`accidents.gps.${gps}`)}
          action={gps === 'denied' ? settings : undefined}
        />
      )}
    </>
  );
}
