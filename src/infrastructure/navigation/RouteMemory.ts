import type { NavigationState, Route } from '@react-navigation/native';

import type { StringKey } from '@/src/infrastructure/localization/keys';
import { createObservable, type Observable } from '@/src/shared/observable';

/** The screens that a lock closed, above the tabs. */
export interface Interruption {
  label: StringKey;
  routes: Route<string>[];
}

interface Kept {
  value: unknown;
  dispose(): void;
}

/** Lives above the lock, in memory only, and holds what screens must not lose when the lock unmounts them. */
export interface RouteMemory {
  interruptions: Observable<Interruption[]>;
  keep<Value>(route: Route<string>, name: string, create: () => Value, dispose?: (value: Value) => void): Value;
  noteNavigation(state: Pick<NavigationState, 'routes'> | undefined): void;
  noteLock(): void;
  dismiss(interruption: Interruption): void;
  clear(): void;
}

/** Not the route's key: opening an interrupted record by another way must find its unsaved values too. */
const identityOf = (route: Route<string>) => `${route.name} ${JSON.stringify(route.params)}`;

export function createRouteMemory(resumeLabelOf: (routeName: string) => StringKey | undefined): RouteMemory {
  const interruptions = createObservable<Interruption[]>([]);
  const keptByRoute = new Map<string, Map<string, Kept>>();
  let openRoutes: Route<string>[] = [];

  function settle(pending: Interruption[]) {
    if (pending.length !== interruptions.get().length) interruptions.set(pending);
    const reachable = [...openRoutes, ...pending.flatMap((interruption) => interruption.routes)];
    for (const [identity, kept] of keptByRoute) {
      if (reachable.some((route) => identityOf(route) === identity)) continue;
      keptByRoute.delete(identity);
      kept.forEach((entry) => entry.dispose());
    }
  }

  return {
    interruptions,
    keep<Value>(route: Route<string>, name: string, create: () => Value, dispose?: (value: Value) => void) {
      const kept = keptByRoute.get(identityOf(route)) ?? new Map<string, Kept>();
      keptByRoute.set(identityOf(route), kept);
      if (!kept.has(name)) {
        const value = create();
        kept.set(name, { value, dispose: () => dispose?.(value) });
      }
      return kept.get(name)?.value as Value;
    },
    noteNavigation(state) {
      openRoutes = state?.routes ?? [];
      const isOpen = (route: Route<string>) => openRoutes.some((open) => identityOf(open) === identityOf(route));
      settle(interruptions.get().filter(({ routes }) => !routes.slice(-1).some(isOpen)));
    },
    noteLock() {
      const labels = openRoutes.map((route) => resumeLabelOf(route.name));
      const label = labels.findLast(Boolean);
      const routes = openRoutes.slice(1, labels.findLastIndex(Boolean) + 1);
      openRoutes = [];
      settle(label ? [{ label, routes }, ...interruptions.get()] : interruptions.get());
    },
    dismiss: (interruption) => settle(interruptions.get().filter((other) => other !== interruption)),
    clear() {
      openRoutes = [];
      settle([]);
    },
  };
}
