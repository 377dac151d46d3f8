import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { inspectHistory } from '@/dev/cli/inspectHistory';
import { freshPhone } from '@/test/support/testVault';

import { FUELIO, OPEN_SHEET } from './files';

function inspect(content) {
  const file = path.join(freshPhone().folder, 'history.csv');
  writeFileSync(file, content);
  return inspectHistory(file);
}

test('sums up a file', async () => {
  expect(await inspect(FUELIO)).toMatchObject({
    fillUps: 2,
    fuelCost: 79.7,
    entries: 2,
    entryCost: 321.8,
    highestOdometer: 70900,
    firstDate: '2025-08-02',
    lastDate: '2025-08-21',
    unit: 'km',
    rows: { length: 4 },
    skipped: [{ row: 16, reason: 'A template, not a cost.' }, { row: 17 }],
  });
});

test('gives null wherever the driver would be asked', async () => {
  expect(await inspect(OPEN_SHEET)).toMatchObject({
    entries: 2,
    entryCost: 1319.5,
    firstDate: null,
    lastDate: null,
    unit: null,
  });
  expect(await inspect('Date;Cost\n2025-03-14;1.250')).toMatchObject({ entries: 1, entryCost: null, fuelCost: 0 });
  expect(await inspect('Päivä;Hinta\n14.3.2025;90')).toMatchObject({ entries: null, entryCost: null, fillUps: null });
});
