import type { FuelUnit } from '@/src/features/maintenance/domain/LogEntry';
import { currencyNamed } from '@/src/shared/currencies';
import type { Region } from '@/src/infrastructure/localization/region';
import { type Day, plusDays } from '@/src/shared/day';
import { convertDistance, type DistanceUnit, MAX_ODOMETER } from '@/src/shared/distance';

import type { Answers } from './Answers';
import { type BackwardsStep, backwardsSteps } from './backwards';
import { notYetStored } from './duplicates';
import { type HistoryRow, isServiceKind, type Skip, type SkippedRow } from './HistoryRow';
import type { FileHistory } from './readHistory';
import type { Target } from './targets';

/** What an import needs to know of the phone. */
export interface ImportSetting {
  today: Day;
  region: Pick<Region, 'code' | 'unit' | 'currency'>;
  /** The name of a service that has none. */
  unnamedWork: string;
  /** The vehicle that was on screen. */
  openedFrom?: string;
}

/** The new rows of one vehicle, in its unit. */
export interface Delivery {
  target: Target;
  unit: DistanceUnit;
  rows: HistoryRow[];
}

export interface ImportPlan {
  targets: Target[];
  /** For the rows that name none: the driver's answers, else what the preview suggests. */
  units: { unit: DistanceUnit; fuelUnit: FuelUnit };
  deliveries: Delivery[];
  skipped: SkippedRow[];
  backwards: BackwardsStep[];
}

/** As typed, else as suggested. */
export const currencyText = (mark: string, { currencies }: Answers, { region }: ImportSetting): string =>
  currencies?.[mark] ?? currencyNamed(mark, region.currency) ?? region.currency;

/** Empty while what is typed is no currency. */
export const chosenCurrency = (mark: string, answers: Answers, setting: ImportSetting): string =>
  currencyNamed(currencyText(mark, answers, setting), setting.region.currency) ?? '';

function unitsOf({ rows, questions }: FileHistory, targets: Target[], answers: Answers, { region }: ImportSetting) {
  const inFile = rows.find((row) => row.unit)?.unit;
  const unit = answers.unit ?? inFile ?? targets.find(({ vehicle }) => vehicle)?.vehicle?.unit ?? region.unit;
  const inGallons = questions.fuelUnit === 'gallon' || (unit === 'mi' && region.code === 'US');
  const gallon = region.code === 'GB' ? 'ukGal' : 'usGal';
  return { unit, fuelUnit: answers.fuelUnit ?? (inGallons ? gallon : 'l') };
}

export function planImport(
  history: FileHistory,
  { targets, stored }: { targets: Target[]; stored: Map<string, HistoryRow[]> },
  answers: Answers,
  setting: ImportSetting,
): ImportPlan {
  const units = unitsOf(history, targets, answers, setting);
  const targetsByKey = new Map(targets.map((target) => [target.key, target]));
  const skipped = [...history.skipped];
  // Two names in a file can go to one vehicle.
  const deliveries = new Map<string, Delivery>();
  // After a flight to the west, a day that was logged can be tomorrow.
  const lastDay = plusDays(setting.today, 1);

  function deliver(row: HistoryRow): Skip | undefined {
    const target = targetsByKey.get(row.vehicleKey);
    if (!target || target.to === 'nowhere') return { reason: 'leftOut' };
    if (row.date && row.date > lastDay) return { reason: 'future' };
    const from = row.unit ?? units.unit;
    const id = target.vehicle?.id ?? target.key;
    const delivery = deliveries.get(id) ?? {
      target,
      unit: target.vehicle?.unit ?? target.found.unit ?? from,
      rows: [],
    };
    deliveries.set(id, delivery);
    const odometer = row.odometer && Math.round(convertDistance(row.odometer, from, delivery.unit));
    if (odometer && odometer > MAX_ODOMETER) return { reason: 'badOdometer', value: String(row.odometer) };
    delivery.rows.push({
      ...row,
      odometer,
      unit: delivery.unit,
      work: isServiceKind(row.kind) ? row.work || setting.unnamedWork : '',
      fuelUnit: row.kind === 'fillUp' ? (row.fuelUnit ?? units.fuelUnit) : null,
    });
    return undefined;
  }

  for (const row of history.rows) {
    const skip = deliver(row);
    if (skip) skipped.push({ ...skip, row: row.row });
  }
  skipped.sort((a, b) => a.row - b.row);

  const backwards = [...deliveries].flatMap(([id, delivery]) => {
    const log = stored.get(id) ?? [];
    const fresh = new Set(notYetStored(delivery.rows, log));
    for (const row of delivery.rows) if (!fresh.has(row)) skipped.push({ row: row.row, reason: 'duplicate' });
    delivery.rows = [...fresh];
    return backwardsSteps(delivery.rows, log);
  });
  return { targets, units, deliveries: [...deliveries.values()], skipped, backwards };
}

export const rowsOf = ({ deliveries }: ImportPlan): HistoryRow[] => deliveries.flatMap(({ rows }) => rows);
