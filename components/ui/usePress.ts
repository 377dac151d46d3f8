import { use, useRef, useState } from 'react';

import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { toProblem } from '@/src/shared/problem';

import { ToastContext } from './useToast';

/** When `onPress` gives a promise, ignores taps until it settles, and shows a failure that nobody caught. */
export function usePress(onPress: () => unknown) {
  const { t } = useLocalizer();
  const toast = use(ToastContext);
  const running = useRef(false);
  const [pending, setPending] = useState(false);

  function showFailure(error: unknown) {
    if (!toast) throw error;
    const { key, values } = toProblem(error);
    toast(t(key, values));
  }

  function press() {
    if (running.current) return;
    const outcome = onPress();
    if (!(outcome instanceof Promise)) return;
    running.current = true;
    setPending(true);
    void outcome.catch(showFailure).finally(() => {
      running.current = false;
      setPending(false);
    });
  }

  return { press, pending };
}
