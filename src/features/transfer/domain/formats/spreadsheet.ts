import type { Meaning } from '../cells/headings';
import { isYes, kindNamed } from '../cells/words';
import {
  type Column,
  type ColumnRole,
  type EntryCells,
  joined,
  type LogFile,
  type Source,
  totalsSkip,
} from './LogFile';
import { columnsOf, EXTRA_FIELD } from './spreadsheetColumns';
import type { Table } from './tables';

const OWN_COLUMNS: Meaning[] = ['kind', 'plate', 'unit', 'currency'];

function sourceOf({ headings }: Table): Source {
  if (OWN_COLUMNS.every((own) => headings.some(({ meaning }) => meaning === own))) return 'glovekeep';
  const isLubeLogger = headings.some(({ key }) => /^(isfilltofull|initialodometer|extrafield)/.test(key));
  return isLubeLogger ? 'lubeLogger' : 'spreadsheet';
}

function entriesOf({ headings, rows }: Table, columns: Column[]): EntryCells[] {
  const places = new Map(columns.map(({ role, index }) => [role, index]));
  const heading = (role: ColumnRole) => headings[places.get(role) ?? -1];
  const isFuelLog = places.has('quantity') && !places.has('work');
  const costs = columns.filter(({ role }) => role === 'cost');
  // A value such as "42" means little in a note without its heading.
  const notes = columns
    .filter(({ role }) => role === 'notes')
    .map(({ index, heading: name }) => ({
      index,
      label: headings[index]?.meaning === 'notes' || !name ? '' : `${name.replace(EXTRA_FIELD, '')}: `,
    }));

  return rows.map(({ row, cells }) => {
    const cell = (role: ColumnRole) => cells[places.get(role) ?? -1] ?? '';
    return {
      row,
      // An unquoted "1,234" has pushed every later cell under the wrong heading.
      skip: cells.length > headings.length ? { reason: 'extraCells' } : totalsSkip(cells, cell('date')),
      kind: kindNamed(cell('kind')) ?? (isFuelLog && /[1-9]/.test(cell('cost')) ? 'fillUp' : undefined),
      vehicle: { name: cell('vehicle'), plate: cell('plate') },
      date: cell('date'),
      odometer: cell('odometer'),
      unit: cell('unit') || heading('odometer')?.unit,
      costs: costs.map(({ index }) => cells[index] ?? ''),
      currency: cell('currency') || (heading('cost')?.currency ?? heading('unitPrice')?.currency),
      work: cell('work'),
      shop: cell('shop'),
      notes: joined(notes.map(({ index, label }) => cells[index] && label + cells[index])),
      quantity: cell('quantity'),
      fuelUnit: cell('fuelUnit') || (heading('quantity')?.fuelUnit ?? heading('unitPrice')?.fuelUnit),
      unitPrice: cell('unitPrice'),
      fullTank: places.has('full') ? isYes(cell('full')) : !isYes(cell('partial').replace(/^par[tc]ial$/i, 'yes')),
      missedFillUp: isYes(cell('missed')),
    };
  });
}

/** One table that is read by its headings: a driver's own, LubeLogger's, or our export. */
export const readSpreadsheet = (table: Table): LogFile => ({
  source: sourceOf(table),
  columns: columnsOf(table),
  entries: (columns) => entriesOf(table, columns),
});
