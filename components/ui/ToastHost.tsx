import { type ReactNode, useState } from 'react';

import type { ButtonAction } from './Button';
import { Toast } from './Toast';
import { type ShowToast, ToastContext } from './useToast';

export function ToastHost({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<{ serial: number; message: string; action?: ButtonAction } | null>(null);
  const show: ShowToast = (message, action) =>
    setToast((last) => ({ serial: (last?.serial ?? 0) + 1, message, action }));
  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <Toast key={toast.serial} message={toast.message} action={toast.action} onGone={() => setToast(null)} />
      )}
    </ToastContext>
  );
}
