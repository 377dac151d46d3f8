import { useEffect, useEffectEvent, useState } from 'react';

import { useToast } from '@/components/ui/useToast';
import { useDueServicesQuery } from '@/src/features/maintenance/application/schedulesApi';
import { useGarageQuery } from '@/src/features/vehicles/application/vehiclesApi';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import { vaultContext } from '@/src/infrastructure/vault/Services';
import { useServices } from '@/src/infrastructure/vault/ServicesContext';

import { createReconciler } from '../../application/reconciler';
import { useReportsToRemindOfQuery } from '../../application/remindersApi';
import { useNotificationPermission } from './useNotificationPermission';

/** Follows the records as a screen does, so no feature has to report a change to its reminders. */
export function useScheduledReminders() {
  const services = useServices();
  const localizer = useLocalizer();
  const toast = useToast();
  const today = useToday();
  const { status } = useNotificationPermission();
  const { data: garage } = useGarageQuery();
  const { data: dueServices } = useDueServicesQuery();
  const { data: reports } = useReportsToRemindOfQuery();
  const [reconciler] = useState(() => vaultContext(services).then(createReconciler));

  const reportFailure = useEffectEvent(() => toast(localizer.t('reminders.notScheduled')));

  useEffect(() => {
    if (!garage || !dueServices || !reports) return;
    reconciler
      .then((reconcile) => reconcile({ ...garage, services: dueServices, reports }, localizer))
      .catch(() => reportFailure());
  }, [reconciler, garage, dueServices, reports, localizer, status, today]);
}
