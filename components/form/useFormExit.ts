import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

/** Gives false to stay on the form, as after a declined question. */
type Finish = () => Promise<unknown>;

/** The ways out of a form: saving, deleting, or going back, which asks first if anything was changed. */
export function useFormExit<Input extends FieldValues, Output>(form: UseFormReturn<Input, unknown, Output>) {
  const { t } = useLocalizer();
  const { haptics } = useDevice();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { isDirty } = useFormState({ control: form.control });
  const finished = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const mayLeave =
      finished.current ||
      (await confirm({
        title: t('shell.discard.title'),
        message: t('shell.discard.message'),
        confirmLabel: t('shell.discard.confirm'),
        cancelLabel: t('shell.discard.cancel'),
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  const { run, busy, error } = useAction(async (finish: Finish, leave?: () => void) => {
    if (finished.current || (await finish()) === false) return;
    finished.current = true;
    if (leave) leave();
    else navigation.goBack();
  });

  function save(store: (values: Output) => Promise<unknown>, leave?: () => void) {
    return run(async () => {
      let stored = false;
      await form.handleSubmit(async (values) => {
        stored = (await store(values)) !== false;
      })();
      if (stored) haptics.play('success');
      return stored;
    }, leave);
  }

  /** `save` validates first; `leaveAfter` is for deleting. A failure lands in `error`, with the input kept. */
  return { save, leaveAfter: run, busy, error };
}
