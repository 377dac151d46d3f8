import { FIXTURE, holdMidway } from '../../e2e/steps/backup';
import type { Tour } from '../Tour';

export const backupTour: Tour = async ({ page, phone, t, button, see }) => {
  const field = (label) => page.getByLabel(t(`backup.passphrase.${label}`), { exact: true });
  await phone.open();
  await phone.unlock();
  await button(t('backup.restore.title')).click();
  await see('Restore', 'file');

  await phone.chooseFiles(t('backup.restore.pick'), FIXTURE.path);
  await field('label').fill('not this one');
  await button(t('backup.restore.open')).click();
  await page.getByText(t('backup.problems.wrongPassphrase')).waitFor();
  await see('Restore', 'wrong-passphrase');

  await field('label').fill(FIXTURE.passphrase);
  await button(t('backup.restore.open')).click();
  await button(t('backup.restore.confirm')).waitFor();
  await see('Restore', 'contents');

  await button(t('backup.restore.confirm')).click();
  await button(t('common.done')).click();
  await page.getByRole('tab', { name: t('shell.tabs.settings') }).click();
  await button(t('backup.start')).click();
  await phone.approve();
  await button(t('backup.passphrase.suggest')).click();
  await see('Backup', 'passphrase');

  await field('again').fill(await field('label').inputValue());
  const release = await holdMidway(page, () => button(t('backup.make')).click());
  await see('Backup', 'progress');

  await release();
  await button(t('backup.save')).waitFor();
  await see('Backup', 'ready');

  await phone.background(60);
  await phone.unlock();
  await button(t('lock.continue')).waitFor();
  await see('Backup', 'unfinished');

  await button(t('lock.continue')).click();
  await button(t('backup.save')).click();
  await phone.answer('Memory card');
  await button(t('common.done')).waitFor();
  await see('Backup', 'saved');
};
