import { Banner } from '@/components/ui/Banner';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Belongs beneath a reminder that is on. Draws nothing while notifications are allowed. */
export function NotificationBanner() {
  const { t } = useLocalizer();
  const { links } = useDevice();
  const { status, ask } = useNotificationPermission();

  if (status === 'notAsked') {
    return (
      <Banner
        icon="bell-ring"
        message={t('reminders.permission.needed')}
        action={{ label: t('reminders.permission.allow'), onPress: ask }}
      />
    );
  }
  if (status !== 'denied') return null;
  return (
    <Banner
      variant="warning"
      icon="bell-off"
      message={t('reminders.permission.denied')}
      action={{ label: t('common.openSettings'), onPress: () => links.openAppSettings() }}
    />
  );
}
