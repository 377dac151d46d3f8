import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import type { DatePickerProps } from '@/src/infrastructure/device/views';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useTheme } from '@/src/infrastructure/theme/useTheme';

interface PickerPromptProps extends Pick<DatePickerProps, 'mode' | 'label'> {
  initial: Date;
  onPick(value: Date): void;
  onClose(): void;
}

/** The system's picker: its own dialog where it is one, otherwise in a sheet. Only a confirmed value is handed back. */
export function PickerPrompt({ mode, label, initial, onPick, onClose }: PickerPromptProps) {
  const { DatePicker, datePickerIsDialog } = useDevice().views;
  const { t, locale } = useLocalizer();
  const { scheme } = useTheme();
  const [value, setValue] = useState(initial);

  function finish(picked: Date) {
    onClose();
    onPick(picked);
  }

  const picker = (
    <DatePicker
      mode={mode}
      label={label}
      value={value}
      locale={locale}
      dark={scheme === 'dark'}
      onChange={datePickerIsDialog ? finish : setValue}
      onDismiss={onClose}
    />
  );
  if (datePickerIsDialog) return picker;
  return (
    <Sheet
      visible
      title={label}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => finish(value)} />}
    >
      {picker}
    </Sheet>
  );
}
