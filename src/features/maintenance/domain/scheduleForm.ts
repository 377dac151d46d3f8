import { z } from 'zod/v3';

import { MAX_ODOMETER } from '@/src/shared/distance';
import { message } from '@/src/shared/fieldRules';

import { type FormSetting, pastDay, serviceTypeText } from './entryForms';
import { wholeNumber } from './numberFields';
import type { Schedule } from './Schedule';
import { jobsOf } from './serviceKinds';

const MAX_MONTHS = 240;

const sameJobs = (a: string, b: string) => String(jobsOf(a).sort()) === String(jobsOf(b).sort());

export const scheduleSchema = ({ today, unit }: FormSetting, saved: Schedule | null, otherTypes: string[]) =>
  z
    .object({
      serviceType: serviceTypeText().refine(
        (type) => !otherTypes.some((other) => sameJobs(type, other)),
        message('maintenance.errors.scheduled'),
      ),
      everyDistance: wholeNumber({ min: 1, max: MAX_ODOMETER, unit }),
      everyMonths: wholeNumber({ min: 1, max: MAX_MONTHS }),
      remindEnabled: z.boolean(),
      startedOn: pastDay(today, saved?.startedOn),
      startOdometer: wholeNumber({ min: 0, max: MAX_ODOMETER, unit }),
    })
    .refine(({ everyDistance, everyMonths }) => everyDistance !== null || everyMonths !== null, {
      message: message('maintenance.errors.interval'),
      path: ['everyDistance'],
    });

export const scheduleTexts = ({ today }: FormSetting, saved: Schedule | null, mileage: number | null) => ({
  serviceType: saved?.serviceType ?? '',
  everyDistance: String(saved?.everyDistance ?? ''),
  everyMonths: String(saved?.everyMonths ?? ''),
  remindEnabled: saved?.remindEnabled ?? true,
  startedOn: saved?.startedOn ?? today,
  startOdometer: String((saved ? saved.startOdometer : mileage) ?? ''),
});
