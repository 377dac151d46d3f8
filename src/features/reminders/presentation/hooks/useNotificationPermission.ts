import { useEffect, useSyncExternalStore } from 'react';

import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { ignore } from '@/src/shared/queue';

import { notificationAccess } from '../../application/notificationAccess';

/** The status is checked again whenever the driver returns to the app, as from the system's settings. */
export function useNotificationPermission() {
  const { t } = useLocalizer();
  const { notifier, lifecycle } = useDevice();
  const access = notificationAccess(notifier);
  const status = useSyncExternalStore(access.status.subscribe, access.status.get);

  useEffect(() => {
    access.check().catch(ignore);
    return lifecycle.onChange((presence) => {
      if (presence === 'active') access.check().catch(ignore);
    });
  }, [access, lifecycle]);

  /** Call it when a reminder is set. It shows the system's prompt only the first time, and never rejects. */
  const ask = () => access.ask(t('reminders.channel')).catch(ignore);

  return { status, ask };
}
