import { startReport } from '@/src/features/accidents/application/startReport';
import { deleteReport, listReports } from '@/src/features/accidents/data/reportRepository';
import {
  listInsurerReminders,
  markReady,
  markShared,
  setInsurerReminder,
  undoShared,
} from '@/src/features/accidents/data/statusRepository';
import { parties } from '@/src/features/accidents/data/tables';
import { blankParty } from '@/src/features/accidents/domain/Party';

import { addPhotos, newReport, openDraft } from './openDraft';

async function sharedReport() {
  const { app, id, stored } = await newReport();
  const run = (change) => app.vault.write((sql) => change(sql, id, app.device.clock.now()));
  await addPhotos(app, id, 'first', 'second');
  await run(markReady);
  expect((await stored()).status).toBe('ready');
  await run(markShared);
  const sharedAt = app.device.clock.now().toISOString();
  app.controls.moveClock(3600);
  return { app, id, stored, run, sharedAt };
}

test('looking, changing step, canceling a picker and previewing again are no edits', async () => {
  const { app, id, stored, run } = await sharedReport();
  const before = await stored();
  const draft = await openDraft(app, id);
  await draft.goTo('notes');
  await addPhotos(app, id);
  expect(await draft.autosave.save()).toBe(true);
  await run(markReady);
  expect(await stored()).toEqual({ ...before, status: 'shared', currentStep: 4 });
});

test.each([
  ['typing', (draft) => draft.fill({ claimNo: 'C-1' })],
  ['a toggle', (draft) => draft.fill({ includeGps: true })],
  ['a new witness', (draft) => draft.form.setValue('witnesses', [blankParty('w1')])],
  ['reordering', (draft) => draft.movePhoto(0, 1)],
  ['a new photo', (draft, app) => addPhotos(app, draft.id, 'third')],
])('%s makes a shared report a draft, and keeps when it was shared', async (_, edit) => {
  const { app, id, stored, sharedAt } = await sharedReport();
  const draft = await openDraft(app, id);
  await edit(draft, app);
  await draft.autosave.save();
  expect(await stored()).toMatchObject({ status: 'draft', sharedAt, updatedAt: app.device.clock.now().toISOString() });
});

test('undoing "shared" forgets that share, but not one of an earlier version', async () => {
  const { app, id, stored, run, sharedAt } = await sharedReport();
  await addPhotos(app, id, 'third');
  await run(markShared);
  await run(undoShared);
  expect(await stored()).toMatchObject({ status: 'ready', sharedAt });

  const other = await sharedReport();
  await other.run(markShared);
  await other.run(undoShared);
  expect(await other.stored()).toMatchObject({ status: 'ready', sharedAt: null });
});

test('the reminder to tell the insurer is no edit, and can be taken back', async () => {
  const { app, id, stored } = await sharedReport();
  const remind = (day) => app.vault.write((sql) => setInsurerReminder(sql, { reportId: id, day }));
  await remind('2026-03-11');
  expect(await app.vault.read(listInsurerReminders)).toEqual([{ reportId: id, day: '2026-03-11' }]);
  expect((await stored()).status).toBe('shared');
  await remind(null);
  expect(await app.vault.read(listInsurerReminders)).toEqual([]);
});

test('the latest accident is listed first, whatever its time zone', async () => {
  const { app, id } = await newReport();
  const scenes = [
    [id, 'Los Angeles', '2026-03-01T20:00:00-08:00'],
    [await startReport(app), 'Auckland', '2026-03-02T09:00:00+13:00'],
    [await startReport(app), 'Undated', null],
  ];
  for (const [reportId, address, occurredAt] of scenes) {
    const draft = await openDraft(app, reportId);
    draft.fill({ address, occurredAt });
    await draft.autosave.save();
  }
  const listed = await app.vault.read(listReports);
  expect(listed.map(({ address }) => address)).toEqual(['Undated', 'Los Angeles', 'Auckland']);
});

test('deleting a report takes its people and photo files, and a late save does not bring it back', async () => {
  const { app, id, stored, run } = await sharedReport();
  const draft = await openDraft(app, id);
  draft.form.setValue('drivers', [blankParty('d1')]);
  await draft.autosave.save();
  await run(deleteReport);

  draft.form.setValue('witnesses', [blankParty('w1')]);
  expect(await draft.autosave.save()).toBe(false);
  await expect(stored()).rejects.toMatchObject({ key: 'problems.notFound' });
  expect(await app.vault.read((sql) => sql.select().from(parties))).toEqual([]);
  await expect(app.vault.files.readAsBase64(draft.photos.get()[0].id, 'full')).rejects.toBeDefined();
});
