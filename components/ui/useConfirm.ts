import { createContext } from 'react';

import { useHosted } from './useHosted';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** Gives false on cancel, and when the app locks or another question replaces this one. */
export type Confirm = (question: Question) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

export const useConfirm = (): Confirm => useHosted(ConfirmContext);
