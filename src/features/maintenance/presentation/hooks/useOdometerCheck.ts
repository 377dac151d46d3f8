import { useConfirm } from '@/components/ui/useConfirm';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import type { DistanceUnit } from '@/src/shared/distance';

import { useLazyOdometerNeighboursQuery } from '../../application/mileageApi';
import type { LogEntry } from '../../domain/LogEntry';
import { odometerWarning } from '../../domain/odometerWarning';

/** Gives true when the odometer fits the log, or the driver confirms it. One that is saved already is not asked again. */
export function useOdometerCheck(unit: DistanceUnit, saved: LogEntry | null) {
  const { t, format } = useLocalizer();
  const confirm = useConfirm();
  const [readNeighbours] = useLazyOdometerNeighboursQuery();

  return async ({ id, vehicleId, date, odometer }: LogEntry): Promise<boolean> => {
    if (odometer === null || (odometer === saved?.odometer && date === saved.date)) return true;
    const warning = odometerWarning({ date, odometer }, await readNeighbours({ id, vehicleId, date }).unwrap(), unit);
    if (!warning) return true;
    const { kind, against } = warning;
    return confirm({
      title: t(`maintenance.warning.${kind}.title`),
      message: t(`maintenance.warning.${kind}.message`, {
        typed: format.distance(odometer, unit),
        known: format.distance(against.odometer, unit),
        date: format.day(against.date),
      }),
      confirmLabel: t('maintenance.warning.confirm'),
      cancelLabel: t('maintenance.warning.correct'),
    });
  };
}
