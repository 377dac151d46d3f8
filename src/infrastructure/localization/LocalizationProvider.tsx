import { type ReactNode, useEffect, useState } from 'react';

import { useDevice } from '@/src/infrastructure/device/DeviceContext';

import { createLocalizer } from './createLocalizer';
import type { Language } from './languages';
import { LocalizerContext } from './useLocalizer';

export function LocalizationProvider({ language, children }: { language: Language | 'system'; children: ReactNode }) {
  const device = useDevice();
  const [phone, setPhone] = useState(() => device.locale());

  useEffect(
    () =>
      device.lifecycle.onChange((presence) => {
        if (presence !== 'active') return;
        const latest = device.locale();
        setPhone((known) => (JSON.stringify(known) === JSON.stringify(latest) ? known : latest));
      }),
    [device],
  );

  return <LocalizerContext value={createLocalizer(phone, language)}>{children}</LocalizerContext>;
}
