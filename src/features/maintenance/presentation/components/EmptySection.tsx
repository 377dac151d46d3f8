import { EmptyState } from '@/components/ui/EmptyState';
import { ImportButton } from '@/src/features/transfer/presentation/components/ImportButton';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { useAddRecord } from '../hooks/useAddRecord';
import type { Section } from '../sections';
import { ENTRY_LOOKS } from '../serviceLook';

export function EmptySection({ vehicleId, section }: { vehicleId: string; section: Section }) {
  const { t } = useLocalizer();
  const add = useAddRecord(vehicleId);
  const kind = section === 'mileage' ? 'reading' : section;
  return (
    <EmptyState
      {...ENTRY_LOOKS[kind]}
      title={t(`maintenance.${kind}.empty.title`)}
      message={t(`maintenance.${kind}.empty.message`)}
      action={{ label: t(`maintenance.${kind}.add`), icon: 'plus', onPress: add[kind] }}
    >
      {section !== 'schedule' && <ImportButton vehicleId={vehicleId} />}
    </EmptyState>
  );
}
