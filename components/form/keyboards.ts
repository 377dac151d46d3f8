import { Platform, type TextInputProps } from 'react-native';

const verbatim = { autoCorrect: false, spellCheck: false, autoCapitalize: 'none' } satisfies TextInputProps;

/** Android's keyboards learn what is typed unless the field counts as a password. */
const unlearned = {
  ...verbatim,
  keyboardType: Platform.select({ android: 'visible-password', ios: 'ascii-capable' } as const),
} satisfies TextInputProps;

export const keyboards = {
  text: { autoCapitalize: 'sentences' },
  name: { ...verbatim, autoCapitalize: 'words' },
  /** Plates, VINs, license and policy numbers, recovery codes. */
  code: { ...unlearned, autoCapitalize: 'characters' },
  passphrase: verbatim,
  phone: { ...verbatim, inputMode: 'tel' },
  email: { ...verbatim, inputMode: 'email' },
  integer: { ...verbatim, inputMode: 'numeric' },
  decimal: { ...verbatim, inputMode: 'decimal' },
  search: { ...verbatim, enterKeyHint: 'search' },
} satisfies Record<string, TextInputProps>;

export type KeyboardPreset = keyof typeof keyboards;
