import type { ReactNode } from 'react';

import { createObservable } from '@/src/shared/observable';

interface Sheet<Action extends string> {
  look: 'alert' | 'biometric' | 'bottom' | 'fullscreen';
  title: string;
  message?: string;
  content?: ReactNode;
  actions: readonly Action[];
}

export interface OpenSheet extends Sheet<string> {
  id: string;
  choose(action: string): void;
}

export const openSheets = createObservable<OpenSheet[]>([]);

/** Shows a piece of the system's own interface over the app, and gives the action that was chosen. */
export const showSheet = <const Action extends string>(sheet: Sheet<Action>) =>
  new Promise<Action>((resolve) => {
    const opened: OpenSheet = {
      ...sheet,
      id: crypto.randomUUID(),
      choose(action: Action) {
        openSheets.set(openSheets.get().filter((other) => other !== opened));
        resolve(action);
      },
    };
    openSheets.set([...openSheets.get(), opened]);
  });
