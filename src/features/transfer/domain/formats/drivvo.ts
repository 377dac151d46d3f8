import { cached } from '@/src/shared/cached';

import type { Meaning } from '../cells/headings';
import { isYes, keyOf } from '../cells/words';
import type { FileVehicle } from '../HistoryRow';
import { drivvoColumns, type DrivvoPart } from './drivvoColumns';
import { type EntryCells, joined, type LogFile, totalsSkip } from './LogFile';
import type { Section } from './tables';

/** The web layout translates its markers. */
const MARKERS: [DrivvoPart | 'vehicle', RegExp][] = [
  ['vehicle', /^(vehic|veic|fahrzeug|arac|pojazd|voertuig|автомоб|транспорт)/],
  ['refuelling', /^(refuel|(re)?abastec|repost|(be|auf)?tank|yakit|riforn|ravitaill|plein|заправ)/],
  ['expense', /^(expense|despes|gasto|ausgabe|gider|masraf|harcama|depense|spes|wydat|uitgave|расход)/],
  ['service', /^(servi|serwis|wartung|bakim|entretien|manuten|onderhoud|сервис)/],
];

const partOf = ({ marker }: Section) =>
  /^##?[^#\s]/.test(marker) ? MARKERS.find(([, pattern]) => pattern.test(keyOf(marker)))?.[0] : undefined;

function vehiclesIn({ headings, rows }: Section): FileVehicle[] {
  const at = (pattern: RegExp) => headings.findIndex(({ key }) => pattern.test(key));
  const plate = headings.findIndex(({ meaning }) => meaning === 'plate');
  const [make, model, year] = [
    at(/^(make|manufacturer|mar[ck][ae])$/),
    at(/^model/),
    at(/^(year|ano|(bau)?jahr|yil)$/),
  ];
  return rows.map(({ cells }) => ({
    name: cells[0] ?? '',
    plate: cells[plate] ?? '',
    make: cells[make],
    model: cells[model],
    year: cells[year],
  }));
}

function entriesIn(section: Section, part: DrivvoPart, vehicleNamed: (name: string) => FileVehicle): EntryCells[] {
  const columns = cached(drivvoColumns(section, part));
  const heading = (meaning: Meaning, nth = 0) => section.headings[columns(meaning)[nth] ?? -1];
  // The web layout writes "gal" over liters too.
  const namesFuelUnit = section.marker.startsWith('##');

  return section.rows.flatMap(({ row, cells }): EntryCells[] => {
    const cell = (meaning: Meaning, nth = 0) => cells[columns(meaning)[nth] ?? -1] ?? '';
    const entry = {
      row,
      skip: totalsSkip(cells, cell('date')),
      vehicle: vehicleNamed(cell('vehicle')),
      date: cell('date'),
      odometer: cell('odometer'),
      unit: heading('odometer')?.unit,
      shop: cell('shop'),
      notes: joined([cell('work', 1), cell('notes')]),
    };
    if (part !== 'refuelling') return [{ ...entry, kind: part, work: cell('work'), costs: [cell('cost')] }];
    return [0, 1, 2]
      .filter((fuel) => fuel === 0 || /[1-9]/.test(cell('quantity', fuel) + cell('cost', fuel)))
      .map((fuel) => ({
        ...entry,
        kind: 'fillUp',
        quantity: cell('quantity', fuel),
        fuelUnit: namesFuelUnit ? heading('unitPrice', fuel)?.fuelUnit : undefined,
        costs: [cell('cost', fuel)],
        unitPrice: cell('unitPrice', fuel),
        fullTank: isYes(cell('full', fuel)),
      }));
  });
}

/** One visit to the workshop is several rows with the same time and odometer. */
function asVisits(items: EntryCells[]): EntryCells[] {
  const visits = new Map<string, [EntryCells, ...EntryCells[]]>();
  for (const item of items) {
    const key = item.date ? [item.vehicle?.name, item.date, item.odometer].join('\n') : String(item.row);
    const visit = visits.get(key);
    if (visit) visit.push(item);
    else visits.set(key, [item]);
  }
  return [...visits.values()].map((visit) => {
    const all = (field: 'work' | 'shop' | 'notes') => visit.map((item) => item[field]);
    return {
      ...visit[0],
      work: joined(all('work'), ', '),
      shop: joined(all('shop'), ', '),
      notes: joined(all('notes')),
      costs: visit.flatMap(({ costs = [] }) => costs),
    };
  });
}

export function readDrivvo(sections: Section[]): LogFile | undefined {
  if (sections.every((section) => (partOf(section) ?? 'vehicle') === 'vehicle')) return undefined;
  const listed = sections.filter((section) => partOf(section) === 'vehicle').flatMap(vehiclesIn);
  const byName = new Map(listed.map((vehicle) => [vehicle.name, vehicle]));
  const only = listed.length === 1 ? listed[0] : undefined;
  const vehicleNamed = (name: string) => (name ? byName.get(name) : only) ?? { name, plate: '' };

  const entries = sections.flatMap((section): EntryCells[] => {
    const part = partOf(section);
    if (part === 'vehicle') return [];
    const value = section.marker.replace(/^#+\s*/, '');
    if (!part) return section.rows.map(({ row }) => ({ row, skip: { reason: 'otherSection', value } }));
    const items = entriesIn(section, part, vehicleNamed);
    return part === 'service' ? asVisits(items) : items;
  });
  return { source: 'drivvo', columns: [], entries: () => entries };
}
