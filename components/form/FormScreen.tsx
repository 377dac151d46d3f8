import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useFormExit } from '@/components/form/useFormExit';
import { BarHeader } from '@/components/ui/BarHeader';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { Screen } from '@/components/ui/Screen';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

interface Deletion {
  label: string;
  question: { title: string; message: string };
  run(): Promise<unknown>;
  /** Defaults to going back. */
  leave?(): void;
}

interface FormScreenProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** Gives false to stay on the form. */
  onSave(values: Output): Promise<unknown>;
  /** Left out for a new record. */
  deletion?: Deletion | null;
  children: ReactNode;
}

/** The screen around a record's fields: a pinned Save with its failure above it, and a confirmed Delete. */
export function FormScreen<Input extends FieldValues, Output>(props: FormScreenProps<Input, Output>) {
  const { title, form, onSave, deletion, children } = props;
  const { t } = useLocalizer();
  const { haptics } = useDevice();
  const confirm = useConfirm();
  const exit = useFormExit(form);

  async function remove({ question, run, leave }: Deletion) {
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true }))) return;
    await exit.leaveAfter(() => run().then(() => haptics.play('warning')), leave);
  }

  const deleteButton = deletion && (
    <IconButton icon="trash-can-outline" color="error" label={deletion.label} onPress={() => void remove(deletion)} />
  );
  return (
    <Screen
      layout="form"
      header={<BarHeader title={title} action={deleteButton} />}
      footer={
        <>
          <ProblemBanner error={exit.error} />
          <Button label={t('common.save')} busy={exit.busy} onPress={() => exit.save(onSave)} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
