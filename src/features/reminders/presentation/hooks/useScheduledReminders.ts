import { useEffect, useEffectEvent, useState } from 'react';

import { useToast } from '@/components/ui/useToast';
import { useDueServicesQuery } from '@/src/features/maintenance/application/schedulesApi';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import { vaultContext } from '@/src/infrastructure/vault/Services';
import { useServices } from '@/src/infrastructure/vault/ServicesContext';

import { createReconciler } from '../../application/reconciler';
import { usePapersToRemindOfQuery, useReportsToRemindOfQuery } from '../../application/remindersApi';
import { useNotificationPermission } from './useNotificationPermission';

/** Follows the records as a screen does, so no feature has to report a change to its reminders. */
export function useScheduledReminders() {
  const services = useServices();
  const localizer = useLocalizer();
  const toast = useToast();
  const today = useToday();
  const { status } = useNotificationPermission();
  const { data: papers } = usePapersToRemindOfQuery();
  const { data: dueServices } = useDueServicesQuery(undefined);
  const { data: reports } = useReportsToRemindOfQuery();
  const [reconciler] = useState(() => vaultContext(services).then(createReconciler));

  const reportFailure = useEffectEvent(() => toast(localizer.t('reminders.notScheduled')));

  useEffect(() => {
    if (!papers || !dueServices || !reports) return;
    reconciler
      .then((reconcile) => reconcile({ ...papers, services: dueServices, reports }, localizer))
      .catch(() => reportFailure());
  }, [reconciler, papers, dueServices, reports, localizer, status, today]);
}
