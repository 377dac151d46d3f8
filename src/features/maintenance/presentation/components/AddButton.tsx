import { useState } from 'react';

import { Fab } from '@/components/ui/Fab';
import { Sheet } from '@/components/ui/Sheet';
import { SheetOption } from '@/components/ui/SheetOption';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { scheduleIdleTasks } from '@/src/infrastructure/scheduling/scheduleIdleTasks';

import { entriesApi } from '../../application/entriesApi';
import { schedulesApi } from '../../application/schedulesApi';
import { useAddRecord } from '../hooks/useAddRecord';
import type { Section } from '../sections';
import { ENTRY_LOOKS } from '../serviceLook';

const CHOICES = [
  { kind: 'service', section: 'service' },
  { kind: 'reading', section: 'mileage' },
  { kind: 'fillUp', section: 'mileage' },
  { kind: 'schedule', section: 'schedule' },
] as const;

/** `onAdd` names the section in which the new record will be listed. */
export function AddButton({ vehicleId, onAdd }: { vehicleId: string; onAdd(section: Section): void }) {
  const { t } = useLocalizer();
  const add = useAddRecord(vehicleId);
  const [open, setOpen] = useState(false);
  const prefetchServiceForm = entriesApi.usePrefetch('serviceForm');
  const prefetchReadingForm = entriesApi.usePrefetch('readingForm');
  const prefetchScheduleForm = schedulesApi.usePrefetch('scheduleForm');

  function openSheet() {
    setOpen(true);
    scheduleIdleTasks([
      () => prefetchServiceForm({ vehicleId }),
      () => prefetchReadingForm({ vehicleId }),
      () => prefetchScheduleForm({ vehicleId }),
    ]);
  }

  return (
    <>
      <Fab label={t('maintenance.add')} onPress={openSheet} />
      <Sheet visible={open} title={t('maintenance.add')} onClose={() => setOpen(false)}>
        {CHOICES.map(({ kind, section }) => (
          <SheetOption
            key={kind}
            {...ENTRY_LOOKS[kind]}
            title={t(`maintenance.${kind}.name`)}
            subtitle={t(`maintenance.${kind}.about`)}
            onPress={() => {
              setOpen(false);
              add[kind]();
              // The form covers the list, so it renders first.
              scheduleIdleTasks([() => onAdd(section)]);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
