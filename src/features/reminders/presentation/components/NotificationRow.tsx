import { Row } from '@/components/ui/Row';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Shows the permission. Pressing it asks, or leads to the system's settings once that has been answered. */
export function NotificationRow() {
  const { t } = useLocalizer();
  const { links } = useDevice();
  const { status, ask } = useNotificationPermission();
  return (
    <Row
      icon={status === 'denied' ? 'bell-off' : 'bell'}
      tone={status === 'denied' ? 'red' : 'orange'}
      title={t('reminders.permission.title')}
      subtitle={status && t(`reminders.permission.status.${status}`)}
      onPress={status === 'notAsked' ? ask : () => links.openAppSettings()}
    />
  );
}
