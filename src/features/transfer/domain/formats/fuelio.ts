import { isYes, keyOf, namesExpense } from '../cells/words';
import type { Skip } from '../HistoryRow';
import { type EntryCells, joined, type LogFile, totalsSkip } from './LogFile';
import { cellsByKey, type Section, type Table } from './tables';

const DISTANCE_UNITS: Record<number, string> = { 0: 'km', 1: 'mi' };
const FUEL_UNITS: Record<number, string> = { 0: 'l', 1: 'usgal', 2: 'ukgal', 4: 'kg' };
/** The built-in categories for registration, parking, washing, tolls, fines and insurance, in any language. */
const EXPENSE_CATEGORIES = [4, 5, 6, 7, 8, 31];
/** The Log's odometer column, used if its heading was edited. */
const DEFAULT_ODOMETER_INDEX = 1;
const NO_TABLE: Table = { headings: [], rows: [] };

const code = (cell: string) => parseInt(cell, 10);

function fillUps(log: Table, about: (key: string) => string): EntryCells[] {
  const cell = cellsByKey(log);
  const named = log.headings.findIndex(({ meaning }) => meaning === 'quantity');
  const quantityAt = named < 0 ? 2 : named;
  const hasOdometerHeading = log.headings.some(({ key }) => key === 'odo');
  const firstTank = FUEL_UNITS[code(about('fuelunit'))] ?? log.headings[quantityAt]?.fuelUnit;
  const secondTank = FUEL_UNITS[code(about('fuelunittank2'))];
  return log.rows.map((row) => {
    const date = cell(row, 'data') || cell(row, 'date');
    return {
      row: row.row,
      skip: totalsSkip(row.cells, date),
      kind: 'fillUp',
      date,
      odometer: hasOdometerHeading ? cell(row, 'odo') : row.cells[DEFAULT_ODOMETER_INDEX],
      quantity: row.cells[quantityAt],
      fuelUnit: code(cell(row, 'tanknumber')) === 2 ? secondTank : firstTank,
      costs: [cell(row, 'price')],
      unitPrice: cell(row, 'volumeprice'),
      fullTank: isYes(cell(row, 'full')),
      missedFillUp: isYes(cell(row, 'missed')),
      shop: cell(row, 'city'),
      notes: cell(row, 'notes'),
    };
  });
}

function expenses(costs: Table, categories: Table): EntryCells[] {
  const cell = cellsByKey(costs);
  const categoryCell = cellsByKey(categories);
  const names = new Map(
    categories.rows.map((row) => [code(categoryCell(row, 'costtypeid')), categoryCell(row, 'name')]),
  );
  return costs.rows.map((row) => {
    const flagged = (key: string, reason: Skip['reason']) => (isYes(cell(row, key)) ? { reason } : undefined);
    const date = cell(row, 'date');
    const categoryId = code(cell(row, 'costtypeid'));
    const category = names.get(categoryId);
    const work = cell(row, 'costtitle') || category;
    return {
      row: row.row,
      skip: totalsSkip(row.cells, date) ?? flagged('istemplate', 'template') ?? flagged('isincome', 'income'),
      kind: EXPENSE_CATEGORIES.includes(categoryId) || namesExpense(category) ? 'expense' : 'service',
      date,
      odometer: cell(row, 'odo'),
      costs: [cell(row, 'cost')],
      work,
      notes: joined([category === work ? '' : category, cell(row, 'notes')]),
    };
  });
}

export function readFuelio(sections: Section[]): LogFile | undefined {
  const section = (name: string) => sections.find(({ marker }) => keyOf(marker) === name) ?? NO_TABLE;
  const [log, costs, details] = [section('log'), section('costs'), section('vehicle')];
  const odometer = [...log.headings, ...costs.headings].find(({ key }) => key === 'odo');
  if (!odometer) return undefined;

  const cell = cellsByKey(details);
  const named = details.rows.find((row) => cell(row, 'name')) ?? details.rows[0];
  const about = (key: string) => cell(named, key);
  const shared = {
    unit: DISTANCE_UNITS[code(about('distunit'))] ?? odometer.unit,
    vehicle: {
      name: about('name'),
      plate: about('plate'),
      make: about('make'),
      model: about('model'),
      year: about('year'),
      vin: about('vin'),
    },
  };
  const entries = [...fillUps(log, about), ...expenses(costs, section('costcategories'))];
  return { source: 'fuelio', columns: [], entries: () => entries.map((entry) => ({ ...entry, ...shared })) };
}
