import { cached } from '@/src/shared/cached';

import { type Questions, withRoles } from './Answers';
import { keyOf } from './cells/words';
import { inferConventions } from './conventions';
import type { Column, EntryCells, LogFile } from './formats/LogFile';
import { missingRole } from './formats/spreadsheetColumns';
import type { FileVehicle, HistoryRow, SkippedRow } from './HistoryRow';
import { between, inSlices, type Pace } from './pace';
import { type Reader, readEntry } from './readEntry';

/** All that a file holds, before it is held against the vault. */
export interface FileHistory {
  columns: Column[];
  /** By `vehicleKey`. */
  vehicles: Map<string, FileVehicle>;
  rows: HistoryRow[];
  skipped: SkippedRow[];
  questions: Questions;
}

interface ReadOptions extends Partial<Pick<Reader, 'answers' | 'currencyFor'>> {
  pace?: Pace;
}

const UNNAMED: FileVehicle = { name: '', plate: '' };

export async function readHistory(
  file: LogFile,
  { answers = {}, currencyFor = () => '', pace = () => {} }: ReadOptions = {},
): Promise<FileHistory> {
  const columns = withRoles(file.columns, answers);
  const entries = missingRole(columns) ? [] : file.entries(columns);
  const questions: Questions = { currencyMarks: new Set() };
  const history: FileHistory = { columns, vehicles: new Map(), rows: [], skipped: [], questions };
  const conventions = await inferConventions(entries, between(pace, 0, 0.4));
  const reader = { conventions, answers, questions, currencyFor, zeroIsAReading: file.source === 'glovekeep' };
  const key = cached((text: string) => keyOf(text) || text);

  function take(cells: EntryCells) {
    const entry = readEntry(cells, reader);
    if ('reason' in entry) return history.skipped.push({ ...entry, row: cells.row });
    const { vehicle = UNNAMED } = cells;
    const vehicleKey = `${key(vehicle.name)}/${key(vehicle.plate)}`;
    const known = history.vehicles.get(vehicleKey) ?? { ...vehicle };
    known.unit ??= entry.unit;
    history.vehicles.set(vehicleKey, known);
    return history.rows.push({ ...entry, vehicleKey });
  }

  await inSlices(entries, between(pace, 0.4, 1), (slice) => slice.forEach(take));
  return history;
}
