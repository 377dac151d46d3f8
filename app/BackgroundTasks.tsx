import { useEffect, useState } from 'react';

import { useRecoveredReportPhotos } from '@/src/features/accidents/presentation/hooks/useRecoveredReportPhotos';
import { useHousekeeping } from '@/src/features/lock/presentation/hooks/useHousekeeping';
import { useScheduledReminders } from '@/src/features/reminders/presentation/hooks/useScheduledReminders';
import { useTappedReminder } from '@/src/features/reminders/presentation/hooks/useTappedReminder';
import { usePreloadedLicense } from '@/src/features/traffic-stop/presentation/hooks/usePreloadedLicense';
import { scheduleIdleTasks } from '@/src/infrastructure/scheduling/scheduleIdleTasks';

import { FORM_MODULES, TRAFFIC_STOP_MODULES } from './preload/screenModules';
import { useTabPrefetch } from './preload/useTabPrefetch';

/** Renders nothing. Mounted inside the navigation container for as long as the vault is open. */
export function BackgroundTasks() {
  const [isTrafficStopLoaded, setIsTrafficStopLoaded] = useState(false);
  useTappedReminder();
  usePreloadedLicense();
  useEffect(() => scheduleIdleTasks([...TRAFFIC_STOP_MODULES, () => setIsTrafficStopLoaded(true)]), []);
  return isTrafficStopLoaded && <LowPriorityTasks />;
}

function LowPriorityTasks() {
  useHousekeeping();
  useRecoveredReportPhotos();
  useScheduledReminders();
  useTabPrefetch();
  useEffect(() => scheduleIdleTasks(FORM_MODULES), []);
  return null;
}
