import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { createFormControl } from 'react-hook-form';

import { createReportDraft } from '@/src/features/accidents/application/ReportDraft';
import { startReport } from '@/src/features/accidents/application/startReport';
import { readReport } from '@/src/features/accidents/data/reportRepository';
import { fieldsOf } from '@/src/features/accidents/domain/fieldsOf';
import { contentSchema } from '@/src/features/accidents/domain/Report';
import { photoIntakeOf } from '@/src/features/accidents/application/PhotoIntake';
import { makeTestImage } from '@/test/support/testPhone';
import { openTestVault } from '@/test/support/testVault';

export const storedReport = async ({ session }, id) => (await session.vault()).read((sql) => readReport(sql, id));

/** The wizard without its screen. */
export async function openDraft(app, id) {
  const report = await storedReport(app, id);
  const form = createFormControl({
    resolver: standardSchemaResolver(contentSchema),
    defaultValues: fieldsOf(contentSchema, report),
  });
  return createReportDraft(app, report, form);
}

export const intakeOf = (app) => photoIntakeOf(app, () => {});

export async function addPhotos(app, reportId, ...payloads) {
  app.controls.queueImages(...payloads.map((payload) => makeTestImage({ payload })));
  await intakeOf(app).pick({ reportId, shot: null }, 'gallery');
}

export async function newReport() {
  const app = await openTestVault();
  const id = await startReport(app);
  return { app, id, stored: () => storedReport(app, id) };
}
