import type { Answers } from './Answers';
import { missingRole } from './formats/spreadsheetColumns';
import type { FileHistory } from './readHistory';
import { MAX_VEHICLES, type Target } from './targets';

export function openAboutAmounts({ questions, rows }: FileHistory, answers: Answers) {
  if (questions.decimalSign && !answers.decimalSign) return 'decimalSign';
  return rows.some(({ costMinor, currency }) => costMinor !== null && !currency) ? 'currency' : null;
}

/** The first thing that the driver still has to settle, in the order of the preview. Nothing is stored before. */
export function openQuestion(history: FileHistory, targets: Target[], answers: Answers) {
  const { columns, questions } = history;
  if (columns.some(({ role }) => role === null)) return 'columns';
  const missing = missingRole(columns);
  if (missing) return missing;
  if (targets.length > MAX_VEHICLES) return 'tooManyVehicles';
  if (targets.some(({ to }) => to === null)) return 'vehicle';
  if (questions.dateOrder && !answers.dateOrder) return 'dateOrder';
  return openAboutAmounts(history, answers);
}

export type OpenQuestion = ReturnType<typeof openQuestion>;
