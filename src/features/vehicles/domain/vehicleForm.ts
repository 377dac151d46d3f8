import { z } from 'zod/v3';

import { cleanVin } from '@/src/features/scanning/domain/vin';
import type { Day } from '@/src/shared/day';
import { DISTANCE_UNITS, type DistanceUnit } from '@/src/shared/distance';
import { message, optionalText, requiredText } from '@/src/shared/fieldRules';

import type { VehicleDetails } from './Vehicle';

const FIRST_YEAR = 1900;

function modelYear(today: Day) {
  const last = Number(today.slice(0, 4)) + 1;
  const fits = (text: string) => /^\d{4}$/.test(text) && Number(text) >= FIRST_YEAR && Number(text) <= last;
  const outOfRange = message('vehicles.form.yearRange', { first: String(FIRST_YEAR), last: String(last) });
  return z
    .string()
    .trim()
    .refine((text) => text === '' || fits(text), outOfRange)
    .transform((text) => (text === '' ? null : Number(text)));
}

export const vehicleSchema = (today: Day) =>
  z.object({
    plate: requiredText('nickname', 'vehicles.form.plateRequired').toUpperCase(),
    nickname: optionalText('nickname'),
    make: optionalText(),
    model: optionalText(),
    year: modelYear(today),
    vin: optionalText().transform(cleanVin),
    unit: z.enum(DISTANCE_UNITS),
  });

export type VehicleInput = z.input<ReturnType<typeof vehicleSchema>>;

export const vehicleInput = (vehicle: Partial<VehicleDetails> & { unit: DistanceUnit }): VehicleInput => ({
  plate: vehicle.plate ?? '',
  nickname: vehicle.nickname ?? '',
  make: vehicle.make ?? '',
  model: vehicle.model ?? '',
  year: String(vehicle.year ?? ''),
  vin: vehicle.vin ?? '',
  unit: vehicle.unit,
});
