import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonVariant } from '@/components/ui/Button';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { emergencyNumber } from '../domain/emergencyNumber';

export function EmergencyCallButton({ variant }: { variant: ButtonVariant }) {
  const { t, region } = useLocalizer();
  const device = useDevice();
  const [failed, setFailed] = useState(false);
  const number = emergencyNumber(region.code);
  return (
    <>
      <Button
        variant={variant}
        icon="phone"
        label={t('lock.emergency.call', { number })}
        onPress={() => device.links.openDialler(number).catch(() => setFailed(true))}
      />
      {failed && (
        <AppText role="alert" variant="note" align="center" color={variant === 'onBrand' ? 'onBrand' : 'error'}>
          {t('lock.emergency.noDialler', { number })}
        </AppText>
      )}
    </>
  );
}
