import { useSyncExternalStore } from 'react';

import type { Device } from '@/src/infrastructure/device/Device';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import type { Unsubscribe } from '@/src/infrastructure/device/system';
import { type Day, dayOf, instantOn, plusDays } from '@/src/shared/day';

/** Calls back at local midnight, and on each lifecycle change, since timers stand still in the background. */
export function watchDay({ clock, lifecycle }: Pick<Device, 'clock' | 'lifecycle'>, check: () => void): Unsubscribe {
  function untilMidnight() {
    const now = clock.now();
    return instantOn(plusDays(dayOf(now), 1), 0).getTime() - now.getTime();
  }
  function wake() {
    clearTimeout(timer);
    timer = setTimeout(wake, untilMidnight());
    check();
  }
  let timer = setTimeout(wake, untilMidnight());
  const stopListening = lifecycle.onChange(wake);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}

export function useToday(): Day {
  const device = useDevice();
  return useSyncExternalStore(
    (check) => watchDay(device, check),
    () => dayOf(device.clock.now()),
  );
}
