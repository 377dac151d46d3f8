import fc from 'fast-check';

import { startReport } from '@/src/features/accidents/application/startReport';
import { fieldsOf } from '@/src/features/accidents/domain/fieldsOf';
import { blankParty, countPeople } from '@/src/features/accidents/domain/Party';
import { contentSchema } from '@/src/features/accidents/domain/Report';
import { freshPhone, openTestVault } from '@/test/support/testVault';

import { addPhotos, newReport, openDraft, storedReport } from './openDraft';

const nextTurn = () => new Promise((resolve) => setImmediate(resolve));

test('a draft saves whatever is there, and resumes at its step after a kill', async () => {
  const { app, id } = await newReport();
  const draft = await openDraft(app, id);
  const witnesses = [{ ...blankParty('w1'), phone: '555 0101' }, blankParty('w2')];
  const drivers = [{ ...blankParty('d1'), email: 'jordan@exa', impacts: ['front'], maneuvers: ['reversing'] }];
  const sketch = { road: 'roundabout', cars: [{ vehicle: 1, x: 5, y: 6, heading: 90 }], strokes: [[[1, 2]]] };
  draft.form.setValue('witnesses', witnesses);
  draft.form.setValue('drivers', drivers);
  draft.form.setValue('sketch', sketch);
  draft.fill({ description: `<b>&"'; DROP TABLE reports; 北京`, policeReportNo: '0027' });
  await nextTurn();
  await draft.goTo('photos');

  app.phone.relaunch();
  const reopened = await openDraft(await openTestVault(app.phone), id);
  expect(reopened.step.get()).toBe('photos');
  expect(reopened.form.getValues()).toEqual(draft.form.getValues());
  expect(reopened.form.getValues()).toMatchObject({ witnesses, drivers, sketch, policeAttended: null });
  expect(countPeople(witnesses)).toBe(1);
});

test('a keystroke in a draft with 30 photos writes only what changed', async () => {
  const phone = freshPhone();
  const statements = [];
  const { open } = phone.device.sql;
  phone.device.sql.open = async (...place) => {
    const connection = await open(...place);
    return { ...connection, query: (text, values) => statements.push(text) && connection.query(text, values) };
  };
  const app = await openTestVault(phone);
  const id = await startReport(app);
  await addPhotos(app, id, ...Array.from({ length: 30 }, (_, index) => `photo ${index}`));
  const draft = await openDraft(app, id);
  async function writesOf(keystroke) {
    statements.length = 0;
    keystroke();
    expect(await draft.autosave.save()).toBe(true);
    return statements.filter((text) => !text.includes('deleted_images')).map((text) => text.split(' where')[0]);
  }

  expect(draft.photos.get()).toHaveLength(30);
  expect(await writesOf(() => draft.fill({ address: 'M' }))).toEqual([
    'update "reports" set "status" = ?, "updated_at" = ?, "address" = ?',
  ]);
  const photo = draft.photos.get()[17];
  expect(await writesOf(() => draft.labelPhoto(photo.id, { ...photo, caption: 'R' }))).toEqual([
    'update "reports" set "status" = ?, "updated_at" = ?',
    'update "images" set "caption" = ?',
  ]);
  expect(await writesOf(() => draft.fill({ address: 'M ' }))).toEqual([]);
});

test('fast typing with slow, failing and interleaved saves ends with the last value stored', async () => {
  const app = await openTestVault();
  const text = fc.constantFrom('', 'a', 'ab', 'abc');
  const events = fc.array(
    fc.oneof(
      fc.tuple(fc.constantFrom('address', 'description', 'nameWitness'), text),
      fc.tuple(fc.constantFrom('addWitness', 'removeWitness', 'changeStep')),
      fc.tuple(fc.constant('finishWrite'), fc.constantFrom('succeeds', 'fails', 'failsAfterCommit')),
    ),
    { maxLength: 40, size: 'max' },
  );

  await fc.assert(
    fc.asyncProperty(events, async (script) => {
      const id = await startReport(app);
      const waiting = [];
      let slow = true;
      async function write(work) {
        const fate = slow ? await new Promise((resolve) => waiting.push(resolve)) : 'succeeds';
        if (fate !== 'fails') await app.vault.write(work);
        if (fate !== 'succeeds') throw new Error('disk I/O error');
      }
      const draft = await openDraft({ ...app, session: { vault: async () => ({ ...app.vault, write }) } }, id);
      const { getValues, setValue } = draft.form;
      const onDisk = async () => fieldsOf(contentSchema, await storedReport(app, id));
      const actions = {
        address: (typed) => setValue('address', typed),
        description: (typed) => setValue('description', typed),
        nameWitness: (typed) => getValues('witnesses.0') && setValue('witnesses.0.name', typed),
        addWitness: () => setValue('witnesses', [...getValues('witnesses'), blankParty(app.device.cipher.randomId())]),
        removeWitness: () => setValue('witnesses', getValues('witnesses').slice(1)),
        changeStep: () => void draft.goTo('notes'),
        finishWrite: (fate) => waiting.pop()?.(fate),
      };

      for (const [action, argument] of script) {
        actions[action](argument);
        await nextTurn();
        const saysSaved = !draft.autosave.saving.get() && !draft.autosave.problem.get();
        if (saysSaved) expect(await onDisk()).toEqual(getValues());
      }
      slow = false;
      waiting.forEach((finish) => finish('fails'));
      expect(await draft.autosave.save()).toBe(true);
      expect(await onDisk()).toEqual(getValues());
    }),
    { seed: 20270107, numRuns: 60 },
  );
});

test('on a full disk the earlier data stays, the input stays, and a retry works', async () => {
  const { app, id, stored } = await newReport();
  const draft = await openDraft(app, id);
  draft.fill({ address: 'Mill Road' });
  await draft.autosave.save();

  app.controls.setStorageFull(true);
  draft.fill({ address: 'Mill Road at 4th Avenue' });
  expect(await draft.autosave.save()).toBe(false);
  expect(draft.autosave.problem.get().key).toBe('problems.storageFull');
  expect((await stored()).address).toBe('Mill Road');

  app.controls.setStorageFull(false);
  expect(await draft.autosave.save()).toBe(true);
  expect((await stored()).address).toBe('Mill Road at 4th Avenue');
});

test('an entry over its limit is refused whole, while the others go on saving', async () => {
  const { app, id, stored } = await newReport();
  await addPhotos(app, id, 'dent');
  const draft = await openDraft(app, id);
  const [photo] = draft.photos.get();
  const type = (extra) => {
    draft.fill({ description: 'd'.repeat(10_000 + extra) });
    draft.labelPhoto(photo.id, { ...photo, caption: 'c'.repeat(200 + extra) });
    return draft.autosave.save();
  };

  expect(await type(0)).toBe(true);
  draft.fill({ weather: 'Fog' });
  expect(await type(1)).toBe(false);
  expect(draft.autosave.refused.get()).toBe(2);
  expect(await stored()).toMatchObject({
    weather: 'Fog',
    description: 'd'.repeat(10_000),
    photos: [{ caption: 'c'.repeat(200) }],
  });
  await draft.goTo('review');
  expect(draft.step.get()).toBe('scene');
  expect(await type(-1)).toBe(true);
});

test('a change made as the app locks is stored after the next unlock', async () => {
  const { app, id, stored } = await newReport();
  const draft = await openDraft(app, id);
  await app.session.close();
  await draft.takePosition();
  const saving = draft.autosave.save();
  await app.session.open();
  expect(await saving).toBe(true);
  expect(await stored()).toMatchObject({ lat: 37.80437, lng: -122.27111, includeGps: false });
});

test('a position that arrives after the wizard closed changes nothing', async () => {
  const { app, id, stored } = await newReport();
  const draft = await openDraft(app, id);
  const locating = draft.takePosition();
  draft.close();
  await locating;
  await nextTurn();
  expect((await stored()).lat).toBeNull();
});

test('naming an injured person answers "Is anyone hurt?"', async () => {
  const { app, id, stored } = await newReport();
  const draft = await openDraft(app, id);
  draft.fill({ anyoneHurt: false });
  draft.form.setValue('passengers', [blankParty('p1')]);
  draft.form.setValue('passengers.0.hurt', true);
  await draft.autosave.save();
  expect((await stored()).anyoneHurt).toBe(true);
});
