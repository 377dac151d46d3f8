import { distanceUnitNamed, fuelUnitNamed, keyOf, wordsOf } from './words';

/** What each column is called. Where two columns could be the same one, the earlier name wins. */
const NAMES = {
  date: `date, service date, date of service, fill-up date, fill date, fuel date, date serviced, date completed,
    datum, fecha, fecha de servicio, tarih, işlem tarihi, bakım tarihi, servis tarihi, data, date time, invoice date,
    rechnungsdatum, when, wann, timestamp`,
  odometer: `odometer, odometer reading, odo, odo reading, kilometerstand, km-stand, tachostand, tacho, meilenstand,
    odómetro, kilometraje, millaje, cuentakilómetros, kilometre sayacı, araç km, sayaç, current mileage,
    total mileage, mileage at service, mileage, milage, laufleistung, stand, miles, km, kms, kilometers, kilometres,
    kilometer, kilometre, kilómetros, meilen, millas`,
  work: `work, work done, work performed, service, services, service type, type of service, type of expense,
    service performed, service done, service description, description of service, description of work, maintenance,
    repair, repairs, job, task, art des service, arbeit, arbeiten, durchgeführte arbeiten, leistung, wartung,
    reparatur, tätigkeit, maßnahme, trabajo, trabajo realizado, servicio, tipo de servicio, mantenimiento, reparación,
    concepto, servis türü, işlem, yapılan işlem, yapılan işlemler, yapılan iş, bakım, bakım türü, tipo de serviço,
    description, beschreibung, bezeichnung, descripción, açıklama, item, what, was, title, titel, título, type, art,
    typ, tipo, tür, category, kategorie, categoría, kategori`,
  cost: `total cost, total price, total paid, total amount, gesamtkosten, gesamtpreis, gesamtbetrag, costo total,
    coste total, importe total, precio total, valor total, toplam tutar, total, gesamt, toplam, cost, costs, amount,
    amount paid, fuel cost, kosten, betrag, summe, costo, coste, importe, monto, tutar, maliyet, ücret, masraf,
    spent`,
  price: 'price, preis, precio, fiyat',
  shop: `shop, garage, workshop, mechanic, dealer, vendor, provider, service provider, service center, performed by,
    done by, local service, local expense, gas station, station, werkstatt, händler, tankstelle, taller, mecánico,
    gasolinera, proveedor, servis, servis yeri, servis adı, tamirci, usta, istasyon, local do serviço,
    posto de combustível, location, place, where, ort, wo, lugar, yer`,
  notes: `notes, note, comments, comment, remarks, details, memo, notizen, notiz, bemerkung, bemerkungen, anmerkung,
    anmerkungen, kommentar, notas, nota, observaciones, observación, comentarios, detalles, notlar, not, yorum,
    observação, tags`,
  quantity: `fuel consumed, fuel quantity, fuel volume, liters, litres, liter, litre, litros, l, gallons, gal,
    galones, kwh, tankmenge, cantidad de combustible, yakıt miktarı, volume, volumen, quantity, qty, menge, cantidad,
    miktar`,
  unitPrice: 'unit price, ppg, literpreis, einzelpreis, precio unitario, precio litro, birim fiyat, litre fiyatı',
  full: `full, full tank, is fill to full, filled tank completely, voll, vollgetankt, lleno, tanque lleno,
    depósito lleno, depo dolu, dolu depo, tam depo, completou o tanque`,
  partial: 'partial, partial fill, partial tank, partial fuelup, teilbetankung, parcial',
  missed: 'missed, missed fill-up, missed fuel-up, tankung ausgelassen, carga omitida, atlanan dolum',
  vehicle: `vehicle, vehicle name, car, car name, fahrzeug, auto, vehículo, nombre del vehículo, coche, carro, araç,
    veículo, nome do veículo`,
  plate: 'plate, license plate, number plate, kennzeichen, matrícula, placa, plaka',
  kind: 'entry type, eintragsart, tipo de registro, kayıt türü',
  unit: 'distance unit, odometer unit, streckeneinheit, unidad de distancia, mesafe birimi',
  fuelUnit: 'fuel unit, volume unit, mengeneinheit, unidad de combustible, yakıt birimi',
  currency: 'currency, währung, moneda, divisa, para birimi',
  none: `mpg, l/100km, km/l, fuel economy, economy, consumption, verbrauch, consumo, tüketim, trip, distance, strecke,
    distancia, mesafe, initial odometer, latitude, longitude, id, no, nr`,
};

/** A bare "price" is the total or the price per unit, depending on its neighbors. "none" is worked out or not needed. */
export type Meaning = keyof typeof NAMES;

export interface Heading {
  text: string;
  /** Without what stands in brackets. */
  key: string;
  meaning?: Meaning;
  /** Lower for a surer name. */
  rank: number;
  unit?: string;
  fuelUnit?: string;
  currency?: string;
}

const KNOWN = new Map(
  (Object.keys(NAMES) as Meaning[]).flatMap((meaning) =>
    NAMES[meaning].split(',').map((name, rank) => [keyOf(name), { meaning, rank }] as const),
  ),
);

const CURRENCY =
  /^([$€£₺₹]|eur|euros?|usd|gbp|try|tl|chf|cad|aud|nzd|mxn|ars|clp|cop|brl|inr|pln|czk|sek|nok|dkk|jpy)$/;
const PRICE_PER_UNIT = /^(price|cost|preis|kosten|precio|pre[cç]o|fiyat|[$€£₺₹]|eur|usd|tl).*(\/|per|pro|por|je)/i;
const FUEL = /^(fuel|gas|petrol|diesel|kraftstoff|benzin|getankt|combustible|gasolina|yakit|amount)$/;

const isMark = (word: string) =>
  distanceUnitNamed(word) || fuelUnitNamed(word) || CURRENCY.test(word) || /^(in|en|us|uk)$/.test(word);

export function readHeading(cell: string): Heading {
  const text = cell.slice(0, 100).normalize('NFKC');
  const words = wordsOf(text);
  const name = wordsOf(text.replace(/[([].*?[)\]]/g, ' '));
  const key = name.join('');
  const unmarked = name.filter((word) => !isMark(word)).join('');
  // Pairs first, for "US gal".
  const fuelUnit = [...words.map((word, at) => word + (words[at + 1] ?? '?')), ...words].find(fuelUnitNamed);
  const marks = {
    unit: words.findLast(distanceUnitNamed),
    fuelUnit,
    currency: words.find((word) => CURRENCY.test(word)),
  };
  const heading = { text, key, rank: 0, ...marks };

  if (fuelUnit && PRICE_PER_UNIT.test(text)) return { ...heading, meaning: 'unitPrice' };
  if (fuelUnit && FUEL.test(unmarked)) return { ...heading, meaning: 'quantity' };
  const known = KNOWN.get(key) ?? KNOWN.get(unmarked);
  // "Total km" and "Cost/mile" are no costs.
  const measured = marks.unit ? 'odometer' : fuelUnit && 'quantity';
  const fits = !measured || [measured, 'unitPrice', 'none'].includes(known?.meaning ?? '');
  return fits ? { ...heading, ...known } : heading;
}
