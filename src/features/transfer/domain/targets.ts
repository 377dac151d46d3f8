import { isActive, type Vehicle, vehicleDescription, vehicleTitle } from '@/src/features/vehicles/domain/Vehicle';
import { vehicleSchema } from '@/src/features/vehicles/domain/vehicleForm';
import type { Day } from '@/src/shared/day';
import type { DistanceUnit } from '@/src/shared/distance';
import { readMessage, TEXT_LIMITS } from '@/src/shared/fieldRules';
import type { Problem } from '@/src/shared/problem';

import type { Answers, Destination } from './Answers';
import { keyOf } from './cells/words';
import type { FileVehicle } from './HistoryRow';

export const MAX_VEHICLES = 100;

/** Where the rows of one vehicle in the file go. */
export interface Target {
  key: string;
  found: FileVehicle;
  /** Null until the driver says. */
  to: Destination['to'] | null;
  vehicle?: Vehicle;
}

const asNickname = (name: string) => name.slice(0, TEXT_LIMITS.nickname);

const same = (a: string | undefined, b: string) => !!a && (keyOf(a) || a) === (keyOf(b) || b);

/** The one vehicle that the file can mean. A plate can move to the next car, and two cars can share a name. */
function recognize({ name, plate, vin }: FileVehicle, vehicles: Vehicle[]): Vehicle | undefined {
  const hasName = (vehicle: Vehicle) =>
    [
      vehicleTitle(vehicle),
      vehicleDescription(vehicle),
      vehicle.make + vehicle.model,
      vehicle.model,
      vehicle.plate,
    ].some((title) => same(name, title) || same(asNickname(name), title));
  const tests: ((vehicle: Vehicle) => boolean)[] = [
    (vehicle) => same(vin, vehicle.vin),
    (vehicle) => same(plate, vehicle.plate) && hasName(vehicle),
    (vehicle) => (plate ? same(plate, vehicle.plate) : hasName(vehicle)),
  ];
  return tests.map((test) => vehicles.filter(test)).find((matches) => matches.length === 1)?.[0];
}

export function targetsOf(
  inFile: Map<string, FileVehicle>,
  { vehicles, openedFrom }: { vehicles: Vehicle[]; openedFrom?: string },
  { destinations = {} }: Answers,
): Target[] {
  const active = vehicles.filter(isActive);
  const atHand = vehicles.find(({ id }) => id === openedFrom) ?? (active.length === 1 ? active[0] : undefined);

  function evident(found: FileVehicle): Destination | undefined {
    const namesNone = inFile.size === 1 && !found.name && !found.plate;
    const vehicle = namesNone ? atHand : recognize(found, vehicles);
    if (vehicle) return { to: 'vehicle', id: vehicle.id };
    return vehicles.length === 0 ? { to: 'new' } : undefined;
  }

  return [...inFile].map(([key, found]) => {
    const destination = destinations[key] ?? evident(found);
    if (destination?.to !== 'vehicle') return { key, found, to: destination?.to ?? null };
    const vehicle = vehicles.find(({ id }) => id === destination.id);
    return { key, found, vehicle, to: vehicle ? 'vehicle' : null };
  });
}

/** By the vehicle form's own rules. Only the plate can fail: a detail that the form would refuse is left blank. */
export function newVehicle(found: FileVehicle, unit: DistanceUnit, today: Day) {
  const schema = vehicleSchema(today);
  const detail = (field: 'make' | 'model' | 'year' | 'vin') =>
    schema.shape[field].safeParse(found[field]).success ? found[field] : '';
  return schema.safeParse({
    plate: found.plate,
    nickname: found.name === found.plate ? '' : asNickname(found.name),
    make: detail('make'),
    model: detail('model'),
    year: detail('year'),
    vin: detail('vin'),
    unit,
  });
}

export function plateProblem(plate: string, today: Day): Problem | null {
  const { error } = vehicleSchema(today).shape.plate.safeParse(plate);
  return error ? readMessage(error.issues[0]?.message) : null;
}
