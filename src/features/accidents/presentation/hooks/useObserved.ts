import { useSyncExternalStore } from 'react';

import type { Observable } from '@/src/shared/observable';

export const useObserved = <Value>({ subscribe, get }: Observable<Value>) => useSyncExternalStore(subscribe, get);

/** Renders again only when this part changes. */
export const useObservedPart = <Value, Part>({ subscribe, get }: Observable<Value>, partOf: (value: Value) => Part) =>
  useSyncExternalStore(subscribe, () => partOf(get()));
