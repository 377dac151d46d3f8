import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useLasting } from '@/components/ui/useLasting';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { dotted } from '@/src/shared/dotted';
import type { Observable } from '@/src/shared/observable';

import type { ImportState, Preview } from '../../application/ImportFlow';
import { chosenCurrency } from '../../domain/ImportPlan';
import { MAX_VEHICLES, plateProblem } from '../../domain/targets';
import { ImportProgress } from './ImportProgress';

interface ImportFooterProps extends Pick<ImportState, 'plates' | 'work'> {
  preview: Preview;
  progress: Observable<number>;
  onImport(): Promise<void>;
}

export function ImportFooter({ preview, plates, work, progress, onImport }: ImportFooterProps) {
  const { t } = useLocalizer();
  const { plan, summary, setting } = preview;
  const lacksPlate = plan.targets.some(
    ({ to, key, found }) => to === 'new' && plateProblem(plates[key] ?? found.plate, setting.today),
  );
  const open = preview.open ?? (lacksPlate ? 'plate' : null);
  // Their questions may lie below the fold, and a wrong suggestion would reach every entry.
  const { unit, fuelUnit, currencyMarks } = preview.history.questions;
  const units = dotted(
    unit && t(`vehicles.form.${plan.units.unit}`),
    fuelUnit && t(`maintenance.fuel.units.${plan.units.fuelUnit}`),
    ...new Set([...currencyMarks].map((mark) => chosenCurrency(mark, preview.answers, setting))),
  );
  const status = open ? t(`transfer.open.${open}`, { limit: MAX_VEHICLES }) : units && t('transfer.readAs', { units });
  const isReading = useLasting(work === 'reading');
  return (
    <>
      {isReading && <ImportProgress label={t('transfer.work.reading')} progress={progress} />}
      {!!status && (
        <AppText role="status" variant="meta" color="secondary" align="center">
          {status}
        </AppText>
      )}
      <Button
        label={summary.count > 0 ? t('transfer.import.entries', { count: summary.count }) : t('transfer.import.action')}
        disabled={!!open || summary.count === 0 || !!work}
        onPress={onImport}
      />
    </>
  );
}
