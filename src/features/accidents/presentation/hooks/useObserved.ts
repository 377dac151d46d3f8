import { useSyncExternalStore } from 'react';

import type { Observable } from '@/src/shared/observable';

export const useObserved = <Value>({ subscribe, get }: Observable<Value>) => useSyncExternalStore(subscribe, get);
