import { startReport } from '@/src/features/accidents/application/startReport';
import { deleteReport } from '@/src/features/accidents/data/reportRepository';
import { markShared } from '@/src/features/accidents/data/statusRepository';
import { blankParty } from '@/src/features/accidents/domain/Party';

import { addPhotos, intakeOf, openDraft } from '../features/accidents/openDraft';
import { makeTestImage } from '../support/testPhone';
import { MARK } from './leaks';
import { sweep } from './sweep';

const editing = (edit) => async (app, id) => {
  const draft = await openDraft(app, id);
  edit(draft);
  if (!(await draft.autosave.save())) throw new Error(draft.autosave.problem.get().key);
};

async function arrange(app) {
  const id = await startReport(app);
  await addPhotos(app, id, `${MARK} 1`, `${MARK} 2`);
  await editing((draft) => draft.form.setValue('witnesses', [{ ...blankParty('witness'), name: MARK }]))(app, id);
  return id;
}

sweep('start a report', { arrange, act: startReport });

sweep('autosave', {
  arrange,
  act: editing((draft) => {
    draft.fill({ description: MARK, myAddress: MARK, ownImpacts: ['rear'], anyoneHurt: true });
    draft.form.setValue('drivers', [{ ...blankParty('driver'), licenseNo: MARK, maneuvers: ['reversing'] }]);
    draft.form.setValue('witnesses', []);
    draft.form.setValue('sketch', { road: 'junction', cars: [], strokes: [[[1, 2]]] });
    draft.labelPhoto(draft.photos.get()[0].id, { caption: MARK, category: 'damage', shot: 'myDamage' });
  }),
});

sweep('reorder photos', { arrange, act: editing((draft) => draft.movePhoto(0, 1)) });

sweep('remove a photo', { arrange, act: editing((draft) => draft.removePhoto(draft.photos.get()[0].id)) });

sweep('add a photo', {
  arrange: startReport,
  async act(app, reportId) {
    const picked = await app.controls.pickedImage(makeTestImage({ payload: MARK }));
    await intakeOf(app).store([{ reportId, shot: 'wholeScene', picked }]);
    const { problem } = intakeOf(app).state.get();
    if (problem) throw new Error(problem.key);
  },
});

sweep('mark a report shared', {
  arrange: startReport,
  act: ({ vault, device }, id) => vault.write((sql) => markShared(sql, id, device.clock.now())),
});

sweep('delete a report', { arrange, act: ({ vault }, id) => vault.write((sql) => deleteReport(sql, id)) });
