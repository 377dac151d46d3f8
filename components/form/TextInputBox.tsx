import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';
import { useTheme } from '@/src/infrastructure/theme/useTheme';

import { type KeyboardPreset, keyboards } from './keyboards';
import { useBoxStyles } from './useBoxStyles';

export interface TextInputBoxProps extends Omit<TextInputProps, 'style'> {
  /** For screen readers. A `FieldFrame` around the box draws one. */
  label: string;
  keyboard?: KeyboardPreset;
  icon?: IconName;
  /** A unit, or an `IconButton`. */
  trailing?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** Autofill is off throughout: an autofill service would keep a copy of what is typed outside the vault. */
export function TextInputBox({
  label,
  keyboard = 'text',
  icon,
  trailing,
  invalid,
  onFocus,
  onBlur,
  ...props
}: TextInputBoxProps) {
  const { colors, scheme } = useTheme();
  const box = useBoxStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        box.box,
        icon && box.withIcon,
        invalid && box.invalid,
        focused && (invalid ? box.focusedInvalid : box.focused),
      ]}
    >
      {icon && <Icon name={icon} size={20} color="secondary" />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        autoComplete="off"
        importantForAutofill="no"
        keyboardAppearance={scheme}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.primary}
        {...keyboards[keyboard]}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, icon && styles.afterIcon, props.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, type }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: colors.text,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  afterIcon: { paddingLeft: spacing.sm },
  multiline: { minHeight: 120, lineHeight: type.body.lineHeight, textAlignVertical: 'top' },
}));
