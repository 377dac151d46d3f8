import { useImperativeHandle, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, type TextInput } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ButtonAction } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { FieldFrame } from './FieldFrame';
import { useNextInput } from './FieldOrder';
import { TextInputBox, type TextInputBoxProps } from './TextInputBox';
import { type FieldProps, useField } from './useField';

interface TextFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Pick<
      TextInputBoxProps,
      'keyboard' | 'multiline' | 'placeholder' | 'autoFocus' | 'icon' | 'secureTextEntry' | 'trailing'
    > {
  /** A button at the end of the box, such as Scan. */
  action?: Required<ButtonAction>;
  /** A unit at the end of the box. */
  suffix?: string;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  required,
  action,
  suffix,
  trailing,
  ...props
}: TextFieldProps<Values, Output>) {
  const { t } = useLocalizer();
  const { value, onChange, onBlur, setFocusTarget, error } = useField<string | null, Values, Output>(control, name);
  const inputRef = useRef<TextInput>(null);
  const next = useNextInput(inputRef);
  useImperativeHandle(setFocusTarget, () => inputRef.current, []);

  const returnKey: Partial<TextInputBoxProps> = {
    enterKeyHint: next ? 'next' : 'done',
    submitBehavior: next ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: () => next?.focus(),
  };

  return (
    <FieldFrame label={label} required={required} hint={hint} error={error}>
      <TextInputBox
        {...props}
        {...(!props.multiline && returnKey)}
        ref={inputRef}
        label={label}
        aria-required={required}
        accessibilityHint={error ?? (required ? t('common.field.requiredHint') : hint)}
        invalid={!!error}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        trailing={
          <>
            {!!suffix && (
              <AppText color="secondary" style={styles.suffix}>
                {suffix}
              </AppText>
            )}
            {action && <IconButton {...action} color="primary" />}
            {trailing}
          </>
        }
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ suffix: { paddingRight: 14 } });
