import type { FuelUnit } from '@/src/features/maintenance/domain/LogEntry';
import { currencyNamed } from '@/src/shared/currencies';
import { fold, kindMentionedIn } from '@/src/features/maintenance/domain/serviceKinds';
import type { DistanceUnit } from '@/src/shared/distance';

import type { EntryKind } from '../HistoryRow';

/** Without case, accents or punctuation. A currency sign is a word of its own. */
export const wordsOf = (text: string): string[] =>
  fold(text.normalize('NFKC')).match(/[$€£₺₹]|[^\s!-/:-@[-`{-~€£₺₹–—’]+/g) ?? [];

/** The same for "Fuel consumed", "FuelConsumed" and "fuel_consumed". */
export const keyOf = (text = ''): string => (/^[a-z\d]*$/.test(text) ? text : wordsOf(text).join(''));

/** Looks a text up among the comma-separated names of each meaning. */
export function vocabulary<Meaning extends string>(names: Record<Meaning, string>) {
  const meanings = new Map(
    (Object.keys(names) as Meaning[]).flatMap((meaning) =>
      names[meaning].split(',').map((name) => [keyOf(name), meaning] as const),
    ),
  );
  return (text = ''): Meaning | undefined => meanings.get(keyOf(text));
}

export const distanceUnitNamed = vocabulary<DistanceUnit>({
  km: 'km, kms, kilometer, kilometers, kilometre, kilometres, kilómetros, kilometerstand, kilometraje, kmstand, км',
  mi: 'mi, mile, miles, meilen, meilenstand, millas, millaje, milhas, mil',
});

/** A bare gallon may be American or British. */
export const fuelUnitNamed = vocabulary<FuelUnit | 'gallon'>({
  l: 'l, lt, ltr, lts, liter, liters, litre, litres, litro, litros, л',
  usGal: 'us gal, us gallons, gal us, gallons us',
  ukGal: 'uk gal, uk gallons, gal uk, gallons uk, imp gal, imperial gallons',
  gallon: 'gal, gals, gallon, gallons, gallonen, galón, galones',
  kWh: 'kwh',
  kg: 'kg',
});

export const kindNamed = vocabulary<EntryKind>({
  service: 'service, wartung, servicio, servis, bakım',
  expense: 'expense, other expense, ausgabe, sonstige ausgabe, gasto, otro gasto, gider, masraf, diğer masraf',
  fillUp: `fill-up, fuel, fuel-up, refuel, refueling, refuelling, gas, gasoline, petrol, diesel, charging, tanken,
    tankung, tankfüllung, getankt, benzin, kraftstoff, sprit, repostaje, combustible, carga de combustible, gasolina,
    gasóleo, nafta, yakıt, yakıt alımı, akaryakıt, motorin, mazot, lpg`,
  reading: 'reading, odometer reading, mileage reading, ablesung, lectura, kilometre kaydı',
});

const runningCost = vocabulary({
  running: `parking, toll, tolls, fine, fines, ticket, tickets, insurance, registration, tax, taxes, wash, carwash,
    loan, lease, leasing, parken, parkgebühr, parkgebühren, maut, vignette, bußgeld, strafzettel, versicherung,
    steuer, zulassung, wäsche, autowäsche, estacionamiento, aparcamiento, peaje, peajes, multa, multas, seguro,
    impuesto, lavado, otopark, hgs, ceza, cezası, sigorta, sigortası, kasko, vergi, mtv, yıkama`,
});

/** Whether a name such as "Road tax" stands for something other than work on the vehicle. */
export const namesExpense = (name = ''): boolean =>
  kindNamed(name) === 'expense' || (wordsOf(name).some((word) => runningCost(word)) && !kindMentionedIn(name));

/** Drivvo answers in the phone's language, whichever that is. */
const refusal = vocabulary({
  no: `0, 0.0, n, no, false, partial, nein, falsch, teil, falso, parcial, hayır, yanlış, não, non, nie, ne, nee, nej,
    nei, ei, nem, nu, tidak, không, нет, ні, не, όχι, لا, לא, ไม่, नहीं, いいえ, 否, 아니요`,
});

export const isYes = (text = ''): boolean => keyOf(text) !== '' && !refusal(text);

/** The currency that a sign or code leaves no doubt about, as "$" and "¥" do. */
export const currencyMarked = (mark: string): string | undefined =>
  /^([$¥]|rs|fr)$/i.test(mark) ? undefined : currencyNamed(mark.replace(/^euros$/i, '€'));
