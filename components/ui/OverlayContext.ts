import { createContext, type Dispatch, type ReactNode, type SetStateAction } from 'react';

import type { Scheme } from '@/src/infrastructure/theme/tokens';

export interface OverlayEntry {
  id: string;
  placement: 'bottom' | 'centre';
  title: string;
  scheme: Scheme;
  content: ReactNode;
  /** False while it animates away. */
  open: boolean;
  onClose(): void;
}

export const OverlayContext = createContext<Dispatch<SetStateAction<OverlayEntry[]>> | null>(null);
