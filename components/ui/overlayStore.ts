import { createContext, type ReactNode } from 'react';

import type { Scheme } from '@/src/infrastructure/theme/tokens';
import { createObservable } from '@/src/shared/observable';

export interface OverlayEntry {
  id: string;
  placement: 'bottom' | 'centre' | 'full';
  title: string;
  scheme: Scheme;
  content: ReactNode;
  /** False while it animates away. */
  open: boolean;
  onClose(): void;
}

/** The sheets and dialogs of one host, lowest first. */
export function createOverlayStore() {
  const { get, set, subscribe } = createObservable<OverlayEntry[]>([]);
  const change = (id: string, changes: Partial<OverlayEntry>) =>
    set(get().map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)));
  return {
    get,
    subscribe,
    show: (entry: OverlayEntry) =>
      get().some(({ id }) => id === entry.id) ? change(entry.id, entry) : set([...get(), entry]),
    close: (id: string) => change(id, { open: false }),
    forget: (id: string) => set(get().filter((entry) => entry.id !== id)),
  };
}

export const OverlayContext = createContext<ReturnType<typeof createOverlayStore> | null>(null);
