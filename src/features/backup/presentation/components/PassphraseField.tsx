import type { FieldValues } from 'react-hook-form';

import { TextField } from '@/components/form/TextField';
import type { FieldProps } from '@/components/form/useField';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

interface PassphraseFieldProps<Values extends FieldValues> extends FieldProps<Values, Values> {
  revealed: boolean;
  /** Draws the button that shows and hides what is typed. */
  onReveal?(revealed: boolean): void;
}

export function PassphraseField<Values extends FieldValues>({
  revealed,
  onReveal,
  ...field
}: PassphraseFieldProps<Values>) {
  const { t } = useLocalizer();
  return (
    <TextField
      {...field}
      keyboard="passphrase"
      secureTextEntry={!revealed}
      action={
        onReveal && {
          icon: revealed ? 'eye-off' : 'eye',
          label: t(revealed ? 'backup.passphrase.hide' : 'backup.passphrase.show'),
          onPress: () => onReveal(!revealed),
        }
      }
    />
  );
}
