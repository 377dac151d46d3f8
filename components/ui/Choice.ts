import type { IconName } from './Icon';

export type ChoiceValue = string | number | boolean;

export interface Choice<Value extends ChoiceValue> {
  value: Value;
  label: string;
  icon?: IconName;
}
