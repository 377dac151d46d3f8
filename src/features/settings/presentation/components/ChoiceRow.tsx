import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { Choice, ChoiceValue } from '@/components/ui/Choice';
import type { IconName } from '@/components/ui/Icon';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { Row } from '@/components/ui/Row';
import type { RowContentProps } from '@/components/ui/RowContent';
import { Sheet } from '@/components/ui/Sheet';
import { SheetOption } from '@/components/ui/SheetOption';
import { useAction } from '@/components/ui/useAction';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';

interface ChoiceRowProps<Value extends ChoiceValue> extends Pick<RowContentProps, 'title' | 'icon' | 'tone'> {
  /** Shown in the sheet, above the options. */
  explanation?: string;
  options: (Choice<Value> & { icon?: IconName })[];
  value: Value;
  onChange(value: Value): Promise<unknown>;
}

/** A setting that is chosen in a sheet. If saving fails, the sheet stays open and says why. */
export function ChoiceRow<Value extends ChoiceValue>({
  explanation,
  options,
  value,
  onChange,
  ...row
}: ChoiceRowProps<Value>) {
  const { haptics } = useDevice();
  const [open, setOpen] = useState(false);
  const save = useAction(async (chosen: Value) => {
    await onChange(chosen);
    haptics.play('selection');
    setOpen(false);
  });

  function show() {
    save.clearError();
    setOpen(true);
  }

  return (
    <>
      <Row {...row} subtitle={options.find((option) => option.value === value)?.label} onPress={show} />
      <Sheet
        visible={open}
        title={row.title}
        onClose={() => setOpen(false)}
        footer={save.error && <ProblemBanner error={save.error} />}
      >
        {!!explanation && (
          <AppText variant="note" color="secondary">
            {explanation}
          </AppText>
        )}
        {options.map((option) => (
          <SheetOption
            key={String(option.value)}
            title={option.label}
            icon={option.icon}
            tone={row.tone}
            selected={option.value === value}
            onPress={() => save.run(option.value)}
          />
        ))}
      </Sheet>
    </>
  );
}
