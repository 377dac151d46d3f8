import { readReport } from '@/src/features/accidents/data/reportRepository';
import { recordSharing } from '@/src/features/report/application/recordSharing';
import { openTestVault } from '@/test/support/testVault';

import { REPORT_ID, storeReport } from './storeReport';

test.each(['before', 'after'])('a lock just %s the share sheet returns does not lose the status', async (moment) => {
  const app = await openTestVault();
  await storeReport(app);
  const sharedAt = app.device.clock.now().toISOString();

  if (moment === 'before') await app.session.close();
  const recording = recordSharing(app, REPORT_ID);
  if (moment === 'after') await app.session.close();
  app.controls.moveClock(600);
  const { vault } = await app.session.open();
  await recording;

  expect(await vault.read((sql) => readReport(sql, REPORT_ID))).toMatchObject({ status: 'shared', sharedAt });
});
