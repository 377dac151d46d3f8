import { type Services, vaultContext } from '@/src/infrastructure/vault/Services';
import { cached } from '@/src/shared/cached';
import { createObservable, type Observable } from '@/src/shared/observable';
import { type Problem, toProblem } from '@/src/shared/problem';

import type { Answers } from '../domain/Answers';
import { chosenCurrency, type ImportPlan, type ImportSetting, rowsOf } from '../domain/ImportPlan';
import { type OpenQuestion, openQuestion } from '../domain/openQuestion';
import { readHistory } from '../domain/readHistory';
import { summarize, type Summary } from '../domain/summary';
import { type PickedLog, pickLogFile } from './pickLogFile';
import { type ImportOrder, type ImportResult, planAgainstVault, storeHistory } from './storeHistory';

export interface Preview extends ImportOrder {
  plan: ImportPlan;
  summary: Summary;
  open: OpenQuestion;
}

export interface ImportState {
  file: PickedLog | null;
  answers: Answers;
  /** Typed for new vehicles, by the key of the file's vehicle. */
  plates: Record<string, string>;
  /** Lags behind the answers while `work` is "reading". */
  preview: Preview | null;
  result: ImportResult | null;
  work: 'reading' | 'saving' | null;
  problem: Problem | null;
}

/** Lives outside the screen, so that a lock loses neither the file nor the answers. No method rejects. */
export interface ImportFlow {
  state: Observable<ImportState>;
  /** Of the present work, from 0 to 1. */
  progress: Observable<number>;
  pickFile(): Promise<void>;
  answer(changes: Answers): Promise<void>;
  typePlate(vehicleKey: string, plate: string): void;
  /** Whether the rows are now in the vault. */
  save(): Promise<boolean>;
  abandon(): void;
}

const START: ImportState = {
  file: null,
  answers: {},
  plates: {},
  preview: null,
  result: null,
  work: null,
  problem: null,
};

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve));

export function createImportFlow(services: Services, setting: ImportSetting): ImportFlow {
  const state = createObservable(START);
  const progress = createObservable(0);
  const update = (changes: Partial<ImportState>) => state.set({ ...state.get(), ...changes });

  async function read(file: PickedLog, answers: Answers) {
    update({ file, answers, work: 'reading', problem: null });
    const isLatest = () => state.get().answers === answers;
    async function pace(done: number) {
      if (!isLatest()) throw new Error('A newer answer is being read');
      progress.set(done);
      await letScreenDraw();
    }
    try {
      await pace(0);
      const currencyFor = cached((mark: string) => chosenCurrency(mark, answers, setting));
      const order = { history: await readHistory(file, { answers, currencyFor, pace }), answers, setting };
      const plan = await (await services.session.vault()).read((sql) => planAgainstVault(sql, order));
      const open = openQuestion(order.history, plan.targets, answers);
      if (isLatest()) update({ preview: { ...order, plan, open, summary: summarize(rowsOf(plan)) }, work: null });
    } catch (error) {
      if (isLatest()) update({ problem: toProblem(error), work: null });
    }
  }

  async function answer(changes: Answers) {
    const { file, answers, work } = state.get();
    if (file && work !== 'saving') await read(file, { ...answers, ...changes });
  }

  return {
    state,
    progress,
    answer,
    async pickFile() {
      try {
        progress.set(0);
        const file = await pickLogFile(services.device, () => state.set({ ...START, work: 'reading' }));
        if (file) await read(file, {});
      } catch (error) {
        update({ problem: toProblem(error), work: null });
      }
    },
    typePlate: (key, plate) => update({ plates: { ...state.get().plates, [key]: plate }, problem: null }),
    async save() {
      const { preview, answers, plates, work } = state.get();
      if (!preview || work) return false;
      // The last answer failed to reach the preview, and only what was previewed is stored.
      if (preview.answers !== answers) return answer({}).then(() => false);
      progress.set(0);
      update({ work: 'saving', problem: null });
      try {
        const result = await storeHistory(await vaultContext(services), { ...preview, plates }, progress.set);
        state.set({ ...START, result });
        return true;
      } catch (error) {
        update({ problem: toProblem(error), work: null });
        return false;
      }
    },
    abandon: () => state.set(START),
  };
}
