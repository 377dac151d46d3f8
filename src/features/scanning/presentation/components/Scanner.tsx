import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useContentStyle } from '@/components/ui/useContentStyle';
import { FullScreen } from '@/src/features/images/presentation/components/FullScreen';
import { Toolbar } from '@/src/features/images/presentation/components/Toolbar';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import type { BarcodeScannerProps } from '@/src/infrastructure/device/views';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { Viewfinder } from './Viewfinder';

interface ScannerProps<Reading> {
  subject: BarcodeScannerProps['subject'];
  /** Null for a code of another kind. The payload itself is not kept. */
  read(payload: string): Reading | null;
  onConfirm(reading: Reading): void;
  onClose(): void;
  children(reading: Reading): ReactNode;
}

/** Scans until a code is read, and hands on nothing before the driver has confirmed it. */
export function Scanner<Reading extends object>(props: ScannerProps<Reading>) {
  const { subject, read, onConfirm, onClose, children } = props;
  const { t } = useLocalizer();
  const { haptics } = useDevice();
  const contentStyle = useContentStyle({ footer: true });
  const [reading, setReading] = useState<Reading | null>();

  useEffect(() => {
    if (reading) haptics.play('success');
  }, [reading, haptics]);

  function take(payload: string) {
    const latest = read(payload);
    setReading((first) => first ?? latest);
  }

  return (
    <FullScreen title={t(reading ? 'scanning.check' : `scanning.${subject}.title`)} onClose={onClose}>
      {reading ? (
        <>
          <ScrollView tabIndex={0} contentContainerStyle={contentStyle}>
            {children(reading)}
          </ScrollView>
          <Toolbar>
            <Button
              label={t('scanning.use')}
              onPress={() => {
                onConfirm(reading);
                onClose();
              }}
            />
            <Button variant="text" label={t('scanning.again')} onPress={() => setReading(undefined)} />
          </Toolbar>
        </>
      ) : (
        <Viewfinder subject={subject} sawOtherCode={reading === null} onScan={take} onClose={onClose} />
      )}
    </FullScreen>
  );
}
