import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useToast } from '@/components/ui/useToast';
import { useLock } from '@/src/features/lock/presentation/hooks/useLock';
import { useStopIsOpen } from '@/src/features/traffic-stop/presentation/hooks/useStopGuard';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useServices } from '@/src/infrastructure/vault/ServicesContext';
import { createObservable } from '@/src/shared/observable';
import { ignore } from '@/src/shared/queue';

import { targetExists } from '../../data/reminderRepository';
import { readTarget, type AlertTarget } from '../../domain/AlertTarget';
import { useOpenTarget } from './useOpenTarget';

// Outlives the screens: a tap arrives just before the return to the app that locks it.
const tapped = createObservable<AlertTarget | null>(null);

/** Opens a tapped reminder's record once the app is in front, unlocked and back in the driver's hands. */
export function useTappedReminder() {
  const { t } = useLocalizer();
  const { device, session } = useServices();
  const lock = useLock();
  const toast = useToast();
  const openTarget = useOpenTarget();
  const target = useSyncExternalStore(tapped.subscribe, tapped.get);
  const presence = useSyncExternalStore(device.lifecycle.onChange, device.lifecycle.current);
  const mayOpen = !useStopIsOpen() && presence === 'active';

  useEffect(() => device.notifier.onOpened((text) => tapped.set(readTarget(text))), [device]);

  const follow = useEffectEvent((checked: AlertTarget, exists: boolean) => {
    if (checked !== tapped.get() || lock.state.get() !== 'unlocked') return;
    tapped.set(null);
    if (exists) openTarget(checked);
    else toast(t('problems.notFound'));
  });

  useEffect(() => {
    if (!target || !mayOpen) return;
    let stillWanted = true;
    session
      .vault()
      .then((vault) => vault.read((sql) => targetExists(sql, target)))
      .then((exists) => stillWanted && follow(target, exists), ignore);
    return () => {
      stillWanted = false;
    };
  }, [target, mayOpen, session]);
}
