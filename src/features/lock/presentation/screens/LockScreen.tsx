import { useEffect, useEffectEvent } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { EmergencyCallButton } from '@/src/features/emergency/presentation/EmergencyCallButton';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { ignore } from '@/src/shared/queue';

import { BrandPage } from '../components/BrandPage';
import { useAuthenticate, useLockState } from '../hooks/useLock';

export function LockScreen() {
  const { t } = useLocalizer();
  const device = useDevice();
  const state = useLockState();
  const authenticate = useAuthenticate();

  function unlock() {
    void authenticate('lock.prompt').then((approved) => approved && device.haptics.play('success'));
  }

  const promptOnArrival = useEffectEvent(unlock);
  useEffect(() => promptOnArrival(), []);

  return (
    <BrandPage>
      {state === 'refused' && <Notice text={t('lock.refused')} />}
      {state === 'noScreenLock' ? (
        <>
          <Notice text={t(device.links.reachesSecuritySettings ? 'lock.noScreenLock' : 'lock.noPasscode')} />
          <Button
            variant="accent"
            icon="cog"
            label={t('common.openSettings')}
            onPress={() => device.links.openSecuritySettings().catch(ignore)}
          />
        </>
      ) : (
        <Button variant="accent" icon="fingerprint" label={t('lock.unlock')} onPress={unlock} />
      )}
      <EmergencyCallButton variant="onBrand" />
    </BrandPage>
  );
}

function Notice({ text }: { text: string }) {
  useAnnouncement(text);
  return (
    <AppText role="alert" color="onBrand" align="center">
      {text}
    </AppText>
  );
}
