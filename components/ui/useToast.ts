import { createContext } from 'react';

import type { ButtonAction } from './Button';
import { useHosted } from './useHosted';

/** A short note that goes by itself. A new one replaces the last. */
export type ShowToast = (message: string, action?: ButtonAction) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export const useToast = (): ShowToast => useHosted(ToastContext);
