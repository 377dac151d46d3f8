import type { StringKey, Strings } from '@/src/infrastructure/localization/keys';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

type Names = Strings['accidents'];

/** A list of choices with their names, for chips. */
export function useChoices<List extends keyof Names>(list: List, values: readonly (keyof Names[List] & string)[]) {
  const { t } = useLocalizer();
  return values.map((value) => ({ value, label: t(`accidents.${list}.${value}` as StringKey) }));
}

export function useYesOrNo() {
  const { t } = useLocalizer();
  return [
    { value: true, label: t('common.yes') },
    { value: false, label: t('common.no') },
  ];
}
