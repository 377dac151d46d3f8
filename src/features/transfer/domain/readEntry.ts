import { kindMentionedIn } from '@/src/features/maintenance/domain/serviceKinds';
import type { Day } from '@/src/shared/day';
import { TEXT_LIMITS } from '@/src/shared/fieldRules';

import type { Answers, Questions } from './Answers';
import { bareNumber, readOdometerCell, readQuantityCell } from './cells/numbers';
import { distanceUnitNamed, fuelUnitNamed, kindNamed, namesExpense } from './cells/words';
import type { Conventions } from './conventions';
import { type EntryCells, joined } from './formats/LogFile';
import { type EntryKind, type HistoryRow, isServiceKind, type Skip } from './HistoryRow';
import { readCost } from './readCost';

/** What the entries of one file are read with. Each adds to `questions` what it leaves open. */
export interface Reader {
  conventions: Conventions;
  answers: Answers;
  questions: Questions;
  currencyFor(mark: string): string;
  /** Other apps write 0 for no odometer. */
  zeroIsAReading: boolean;
}

function readDay(value: string, { conventions, answers, questions }: Reader): { day: Day | null } | Skip {
  const readings = conventions.days.get(value) ?? {};
  const options = conventions.orders.flatMap((order) => (readings[order] ? [{ order, day: readings[order] }] : []));
  const [first] = options;
  if (!first) return value ? { reason: 'badDate', value } : { reason: 'noDate' };
  const variety = (among = options) => new Set(among.map(({ day }) => day)).size;
  if (variety() === 1) return first;
  if (variety() > variety(questions.dateOrder?.options ?? [])) questions.dateOrder = { example: value, options };
  if (!answers.dateOrder) return { day: null };
  return options.find(({ order }) => order === answers.dateOrder) ?? { reason: 'badDate', value };
}

/** A quantity beside a job counts parts or liters of oil, unless its unit and the job both allow fuel. */
function kindOf({ kind, work = '', quantity = '', fuelUnit, costs = [] }: EntryCells): EntryKind {
  if (kind) return kind;
  const named = kindNamed(work);
  const isFuel = /[^0.,]/.test(bareNumber(quantity)) && (!work || (!!fuelUnit && !named && !kindMentionedIn(work)));
  if (named === 'fillUp' || isFuel) return 'fillUp';
  if (namesExpense(work)) return 'expense';
  return (work && named !== 'reading') || costs.some((cost) => /[1-9]/.test(cost)) ? 'service' : 'reading';
}

/** What has no field of its own, or does not fit it, goes into the notes. */
function textsOf({ work = '', shop = '', notes = '' }: EntryCells, kind: EntryKind) {
  if (!isServiceKind(kind)) return { work: '', shop: '', notes: joined([kindNamed(work) ? '' : work, shop, notes]) };
  const overflow: string[] = [];
  function asLine(text: string) {
    const line = text.replace(/\n+/g, ', ');
    if (line.length <= TEXT_LIMITS.line) return line;
    overflow.push(text);
    return `${line.slice(0, TEXT_LIMITS.line - 1).replace(/[\ud800-\udbff]$/, '')}…`;
  }
  return { work: asLine(work || notes), shop: asLine(shop), notes: joined([...overflow, work && notes]) };
}

function fuelUnitOf(name: string | undefined, { questions }: Reader) {
  const unit = fuelUnitNamed(name);
  if (unit && unit !== 'gallon') return unit;
  if (questions.fuelUnit !== 'any') questions.fuelUnit = unit ?? 'any';
  return null;
}

export function readEntry(cells: EntryCells, reader: Reader): Omit<HistoryRow, 'vehicleKey'> | Skip {
  if (cells.skip) return cells.skip;
  const date = readDay(cells.date ?? '', reader);
  if ('reason' in date) return date;
  const kind = kindOf(cells);
  const isFillUp = kind === 'fillUp';

  const distance = readOdometerCell(cells.odometer);
  if (distance === 'notANumber' || distance === 'ambiguous') return { reason: 'badOdometer', value: cells.odometer };
  const odometer = distance !== 'empty' && (distance.value > 0 || reader.zeroIsAReading) ? distance : null;
  if (kind === 'reading' && !odometer && !cells.notes && !cells.kind) return { reason: 'onlyDate' };

  const amount = readQuantityCell(cells.quantity);
  if (isFillUp && amount === 'notANumber') return { reason: 'badQuantity', value: cells.quantity };
  const quantity = typeof amount === 'object' && amount.value > 0 ? amount : null;

  const cost =
    kind === 'reading' ? { costMinor: null, currency: '' } : readCost(cells, quantity?.value ?? null, reader);
  if ('reason' in cost) return cost;
  const texts = textsOf(cells, kind);
  if (texts.notes.length > TEXT_LIMITS.notes) return { reason: 'tooLong' };

  const unit = (odometer && distanceUnitNamed(odometer.mark || cells.unit)) ?? null;
  if (odometer && !unit) reader.questions.unit = true;
  return {
    row: cells.row,
    kind,
    date: date.day,
    odometer: odometer?.value ?? null,
    unit,
    ...cost,
    ...texts,
    quantity: isFillUp ? (quantity?.value ?? null) : null,
    fuelUnit: isFillUp ? fuelUnitOf(quantity?.mark || cells.fuelUnit, reader) : null,
    fullTank: isFillUp && (cells.fullTank ?? true),
    missedFillUp: isFillUp && !!cells.missedFillUp,
  };
}
