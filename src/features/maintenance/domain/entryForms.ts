import { z } from 'zod/v3';

import { imageList } from '@/src/features/images/domain/slots';
import type { Day } from '@/src/shared/day';
import { type DistanceUnit, MAX_ODOMETER } from '@/src/shared/distance';
import { message, optionalText, requiredDay, requiredText } from '@/src/shared/fieldRules';
import { currencyDigits } from '@/src/shared/money';
import { type DecimalSign, fromScaled } from '@/src/shared/typedNumbers';

import { FUEL_UNITS, type FuelUnit, type LogEntry, NO_FUEL, type Reading, type ServiceWithReceipts } from './LogEntry';
import { PRICE_TEXTS, readPrice, readQuantity, readWith, wholeNumber } from './numberFields';

/** What a form needs to know of the vehicle and of the phone. */
export interface FormSetting {
  today: Day;
  unit: DistanceUnit;
  currency: string;
  decimalSign: DecimalSign;
}

export const MAX_RECEIPTS = 4;

/** The saved day stays allowed: after a flight to the west it can be tomorrow. */
export const pastDay = (today: Day, saved?: Day) =>
  requiredDay().refine((day) => day <= today || day === saved, message('maintenance.errors.futureDay'));

export const serviceTypeText = () => requiredText('line', 'maintenance.errors.serviceType');

/** An imported entry without an odometer can be edited without making one up. */
export const needsOdometer = (saved: LogEntry | null) => saved?.odometer !== null;

const entryFields = ({ today, unit }: FormSetting, saved: LogEntry | null) => ({
  date: pastDay(today, saved?.date),
  odometer: wholeNumber({
    min: 0,
    max: MAX_ODOMETER,
    unit,
    whenEmpty: needsOdometer(saved) ? 'maintenance.errors.odometer' : undefined,
  }),
});

const entryTexts = ({ today }: FormSetting, saved: LogEntry | null) => ({
  date: saved?.date ?? today,
  odometer: String(saved?.odometer ?? ''),
});

const moneySetting = ({ decimalSign, currency }: FormSetting, saved: LogEntry | null) => ({
  decimalSign,
  currency: saved?.currency || currency,
  // Only an import brings one. It can be edited without losing its sign.
  isRefund: (saved?.costMinor ?? 0) < 0,
});

function priceTexts(setting: FormSetting, saved: LogEntry | null) {
  const { currency, decimalSign } = moneySetting(setting, saved);
  const minor = saved?.costMinor ?? null;
  return { amount: minor === null ? '' : fromScaled(minor, currencyDigits(currency), decimalSign), currency };
}

export const serviceSchema = (setting: FormSetting, saved: LogEntry | null) =>
  z.object({
    ...entryFields(setting, saved),
    serviceType: serviceTypeText(),
    price: readWith(z.object(PRICE_TEXTS), (texts, refuse) => readPrice(texts, moneySetting(setting, saved), refuse)),
    shop: optionalText(),
    notes: optionalText('notes'),
    receipts: imageList(),
    otherExpense: z.boolean(),
  });

export const serviceTexts = (setting: FormSetting, saved: ServiceWithReceipts | null, serviceType = '') => ({
  ...entryTexts(setting, saved),
  serviceType: saved?.serviceType ?? serviceType,
  price: priceTexts(setting, saved),
  shop: saved?.shop ?? '',
  notes: saved?.notes ?? '',
  receipts: saved?.receipts ?? [],
  otherExpense: saved?.otherExpense ?? false,
});

const FUEL_TEXTS = z.object({
  ...PRICE_TEXTS,
  filledUp: z.boolean(),
  quantity: z.string(),
  fuelUnit: z.enum(FUEL_UNITS),
  fullTank: z.boolean(),
  missedFillUp: z.boolean(),
});

export const readingSchema = (setting: FormSetting, saved: LogEntry | null) =>
  z.object({
    ...entryFields(setting, saved),
    fuel: readWith(FUEL_TEXTS, ({ filledUp, quantity, amount, currency, ...tank }, refuse) => {
      if (!filledUp) return NO_FUEL;
      const fuelQuantity = readQuantity(quantity, refuse);
      return { ...tank, fuelQuantity, ...readPrice({ amount, currency }, moneySetting(setting, saved), refuse) };
    }),
    note: optionalText('notes'),
  });

export const readingTexts = (
  setting: FormSetting,
  saved: Reading | null,
  fresh: { fuelUnit: FuelUnit; filledUp: boolean },
) => ({
  ...entryTexts(setting, saved),
  fuel: {
    ...priceTexts(setting, saved),
    filledUp: saved ? saved.fuelUnit !== null : fresh.filledUp,
    quantity: String(saved?.fuelQuantity ?? '').replace('.', setting.decimalSign),
    fuelUnit: saved?.fuelUnit ?? fresh.fuelUnit,
    fullTank: saved?.fuelUnit ? saved.fullTank : true,
    missedFillUp: saved?.missedFillUp ?? false,
  },
  note: saved?.note ?? '',
});
