import type { DistanceUnit } from '@/src/shared/distance';

import type { FuelUnit, Reading } from './LogEntry';

/** What was used from one full tank to the next. */
export interface Stretch {
  distance: number;
  quantity: number;
  fuelUnit: FuelUnit;
}

const LITERS: Partial<Record<FuelUnit, number>> = { l: 1, usGal: 3.785411784, ukGal: 4.54609 };

/** Liters and gallons fill the same tank. A battery and a gas cylinder are tanks of their own. */
const tankOf = (unit: FuelUnit) => (unit in LITERS ? 'l' : unit);

const sizeOf = (unit: FuelUnit) => LITERS[unit] ?? 1;

/** By the id of the full tank that ends each stretch. Partial fills count toward the next full one. */
export function stretchesOf(newestFirst: Reading[]): Map<string, Stretch> {
  const stretches = new Map<string, Stretch>();
  const sinceFull = new Map<FuelUnit, { odometer: number; filled: number }>();
  for (const { id, odometer, fuelUnit, fuelQuantity, fullTank, missedFillUp } of [...newestFirst].reverse()) {
    if (!fuelUnit) continue;
    const tank = tankOf(fuelUnit);
    if (missedFillUp || !fuelQuantity) sinceFull.delete(tank);
    const open = sinceFull.get(tank);
    if (open) open.filled += (fuelQuantity ?? 0) * sizeOf(fuelUnit);
    if (!fullTank || odometer === null) continue;
    if (open && odometer > open.odometer) {
      stretches.set(id, { distance: odometer - open.odometer, quantity: open.filled / sizeOf(fuelUnit), fuelUnit });
    }
    sinceFull.set(tank, { odometer, filled: 0 });
  }
  return stretches;
}

/** One long stretch for each tank, in the unit of its last fill-up. */
export function joinStretches(oldestFirst: Iterable<Stretch>): Stretch[] {
  const joined = new Map<FuelUnit, Stretch>();
  for (const { distance, quantity, fuelUnit } of oldestFirst) {
    const before = joined.get(tankOf(fuelUnit)) ?? { distance: 0, quantity: 0, fuelUnit };
    joined.set(tankOf(fuelUnit), {
      distance: before.distance + distance,
      quantity: (before.quantity * sizeOf(before.fuelUnit)) / sizeOf(fuelUnit) + quantity,
      fuelUnit,
    });
  }
  return [...joined.values()];
}

const MEASURES = {
  mi: { l: 'ukMpg', usGal: 'mpg', ukGal: 'ukMpg', kWh: 'miPerKwh', kg: 'miPerKg' },
  km: { l: 'lPer100', usGal: 'kmPerGal', ukGal: 'kmPerGal', kWh: 'kwhPer100', kg: 'kgPer100' },
} as const;

/** In the measure that drivers with these units use. Those who drive miles on liters are British, and think in mpg. */
export function economyOf({ distance, quantity, fuelUnit }: Stretch, unit: DistanceUnit) {
  const measure = MEASURES[unit][fuelUnit];
  const used = measure === 'ukMpg' ? (quantity * sizeOf(fuelUnit)) / sizeOf('ukGal') : quantity;
  return { measure, value: measure.endsWith('Per100') ? (100 * used) / distance : distance / used };
}
