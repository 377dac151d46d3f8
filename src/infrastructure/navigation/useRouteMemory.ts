import { useRoute } from '@react-navigation/native';
import { createContext, use, useState } from 'react';

import type { RouteMemory } from './RouteMemory';

export const RouteMemoryContext = createContext<RouteMemory | null>(null);

export function useRouteMemory(): RouteMemory {
  const memory = use(RouteMemoryContext);
  if (!memory) throw new Error('Only screens behind the lock have a memory');
  return memory;
}

/**
 * A value that lasts until the driver leaves this screen, also across a lock.
 * It is tied to the route's name and parameters, so such a screen must not call `setParams`.
 */
export function useKept<Value>(name: string, create: () => Value, dispose?: (value: Value) => void): Value {
  const memory = useRouteMemory();
  const route = useRoute();
  const [value] = useState(() => memory.keep(route, name, create, dispose));
  return value;
}
