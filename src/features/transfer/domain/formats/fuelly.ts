import { isYes, keyOf, namesExpense } from '../cells/words';
import { type EntryCells, joined, type LogFile, totalsSkip } from './LogFile';
import { cellsByKey, type Table } from './tables';

/** "engine_oil,lights" gives "Engine oil, Lights". */
const spelledOut = (codes: string) =>
  joined(
    codes.split(',').map((name) =>
      name
        .trim()
        .replace(/_/g, ' ')
        .replace(/^[a-z]/, (first) => first.toUpperCase()),
    ),
    ', ',
  );

export function readFuelly(table: Table): LogFile | undefined {
  const heading = (...keys: string[]) => table.headings.find(({ key }) => keys.includes(key));
  const holdsFuel = !!heading('fuelupdate');
  if (!heading('carname', 'dateadded') || !(holdsFuel || heading('subservicetypes'))) return undefined;

  const cell = cellsByKey(table);
  const quantity = table.headings.find(({ meaning }) => meaning === 'quantity');
  // The trip's heading is all that names the odometer's unit.
  const unit = heading('miles', 'km', 'kilometers', 'kilometres')?.unit;

  const entries = table.rows.map((row): EntryCells => {
    const date = cell(row, holdsFuel ? 'fuelupdate' : 'servicedate');
    const type = cell(row, 'servicetype');
    const entry: EntryCells = {
      row: row.row,
      skip: /^(bought|sold)$/.test(keyOf(type)) ? { reason: 'vehiclePrice' } : totalsSkip(row.cells, date),
      vehicle: { name: cell(row, 'carname'), plate: '', model: cell(row, 'model') },
      date,
      odometer: cell(row, 'odometer'),
      unit,
      notes: joined([cell(row, 'notes'), cell(row, 'tags')]),
    };
    if (!holdsFuel) {
      const work = spelledOut(cell(row, 'subservicetypes') || type);
      return {
        ...entry,
        kind: namesExpense(type) || namesExpense(work) ? 'expense' : 'service',
        work,
        costs: [cell(row, 'price')],
      };
    }
    return {
      ...entry,
      kind: 'fillUp',
      quantity: quantity && cell(row, quantity.key),
      fuelUnit: quantity?.fuelUnit,
      unitPrice: cell(row, 'price'),
      fullTank: !isYes(cell(row, 'partialfuelup')),
      missedFillUp: isYes(cell(row, 'missedfuelup')),
      shop: cell(row, 'brand'),
    };
  });
  return { source: 'fuelly', columns: [], entries: () => entries };
}
