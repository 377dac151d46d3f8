import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import type { DistanceUnit } from '@/src/shared/distance';

import type { FormSetting } from '../../domain/entryForms';

export function useFormSetting(unit: DistanceUnit): FormSetting {
  const { format, region } = useLocalizer();
  const decimalSign = format.number(1.5, 1).includes(',') ? ',' : '.';
  return { today: useToday(), unit, currency: region.currency, decimalSign };
}
