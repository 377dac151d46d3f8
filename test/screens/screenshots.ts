// Runs the walk over every route and writes each stop to screenshots/<look>/. Arguments go to Playwright.
import { spawnSync } from 'node:child_process';

const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', 'walk.spec', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOTS: '1' },
  },
);
process.exitCode = status ?? 1;
