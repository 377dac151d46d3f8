import { plusDays } from '@/src/shared/day';
import { expect, test } from '@/test/support/e2e';

import { getButton, pressButtons } from './steps/controls';
import { startMaintenance } from './steps/maintenance';

const COUNT = 120;

test('a long log scrolls to its oldest service with only a few rows drawn', async ({ page, phone }) => {
  const rows = Array.from(
    { length: COUNT },
    (_, age) => `${plusDays('2026-06-30', -9 * age)},${90_000 - 30 * age},Job ${age + 1}`,
  );
  const buffer = Buffer.from(['Date,Odometer,Service', ...rows].join('\n'));
  await startMaintenance(phone);
  await pressButtons(page, 'Import history');
  await phone.chooseFiles('Choose a file', { name: 'log.csv', mimeType: 'text/csv', buffer });
  await pressButtons(page, `Import ${COUNT} entries`, 'View history');

  const jobs = getButton(page, /^Job \d+, /);
  await expect(jobs.first()).toHaveAccessibleName(/^Job 1, Jun 30 /);
  await expect(async () => {
    await jobs.last().evaluate((row) => row.scrollIntoView());
    expect(await jobs.last().textContent()).toContain(`Job ${COUNT}`);
  }).toPass({ intervals: [50], timeout: 45_000 });
  await expect.poll(() => jobs.count()).toBeLessThan(COUNT / 2);
});
