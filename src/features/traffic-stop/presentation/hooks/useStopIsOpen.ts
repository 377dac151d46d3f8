import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';

import { ignore } from '@/src/shared/queue';

/** While true, the phone may be in someone else's hands: open nothing, and show nothing of the vault. */
export function useStopIsOpen(): boolean {
  const root = use(NavigationContainerRefContext);
  return useSyncExternalStore(
    (check) => root?.addListener('state', check) ?? ignore,
    () => !!root?.isReady() && root.getRootState().routes.some(({ name }) => name === 'TrafficStop'),
  );
}
