import type { DistanceUnit } from '@/src/shared/distance';

/** What the driver types. Blank text is the empty string. */
export interface VehicleDetails {
  nickname: string;
  make: string;
  model: string;
  year: number | null;
  plate: string;
  vin: string;
  unit: DistanceUnit;
}

export interface Vehicle extends VehicleDetails {
  id: string;
  /** Counts up, so that vehicles added one after another get different colours and keep them. */
  tint: number;
  /** An archived vehicle keeps its history, but is out of reminders, Traffic Stop Mode and the main list. */
  archivedAt: string | null;
  createdAt: string;
  updatedAt: string;
}

const spaced = (...parts: (string | number | null)[]) => parts.filter(Boolean).join(' ');

export const vehicleTitle = ({
  nickname,
  make,
  model,
  plate,
}: Pick<Vehicle, 'nickname' | 'make' | 'model' | 'plate'>) => nickname || spaced(make, model) || plate;

/** As in "2019 Subaru Outback". Empty when none of the three is known. */
export const vehicleDescription = ({ year, make, model }: Pick<Vehicle, 'year' | 'make' | 'model'>) =>
  spaced(year, make, model);

/** What the description adds to the title. */
export const vehicleSubtitle = (vehicle: Pick<Vehicle, 'nickname' | 'year' | 'make' | 'model'>) =>
  vehicle.nickname ? vehicleDescription(vehicle) : spaced(vehicle.year);

export const isActive = (vehicle: Pick<Vehicle, 'archivedAt'>) => vehicle.archivedAt === null;
