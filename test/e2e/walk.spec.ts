import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { screens } from '@/app/navigation/screens';
import { createLocalizer } from '@/src/infrastructure/localization/createLocalizer';

import { expect, test } from '../support/e2e';
import { findSeriousViolations } from '../screens/axeViolations';
import { layoutFaults } from '../screens/layoutFaults';
import { scaleText } from '../screens/scaleText';

const VISITS = path.resolve('test/screens/visits');
const tours = readdirSync(VISITS).flatMap((file) => Object.entries(createRequire(VISITS)(path.join(VISITS, file))));

/** A tour runs once for each language, and each stop is looked at in each of that language's looks. */
const SETTINGS = [
  { locale: 'en-US', viewport: { width: 390, height: 844 }, looks: ['light', 'dark', 'large-text'] },
  { locale: 'de-DE', viewport: { width: 320, height: 640 }, looks: ['german-320'] },
];

const stillness = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        let timer = setTimeout(resolve, 120);
        const observer = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, 120);
        });
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        setTimeout(() => resolve(observer.disconnect()), 2000);
      }),
  );

async function inspect(page, look, name) {
  // The dark look has the same DOM as the light one, which is checked against every rule.
  const ruleIds = look === 'dark' ? ['color-contrast'] : undefined;
  await page.emulateMedia({ colorScheme: look === 'dark' ? 'dark' : 'light' });
  await stillness(page);
  const scaled = look === 'large-text' && (await page.evaluateHandle(scaleText, 2));
  if (process.env.SCREENSHOTS)
    await page.screenshot({ path: `screenshots/${look}/${name}.png`, style: '.panel-handle { display: none }' });
  expect.soft(await page.evaluate(layoutFaults), `Layout of ${name}, ${look}`).toEqual([]);
  if (scaled) await scaled.evaluate((undo) => undo());
  else
    expect.soft(await page.evaluate(findSeriousViolations, ruleIds), `Accessibility of ${name}, ${look}`).toEqual([]);
}

const routesNamedIn = (tour) => [...String(tour).matchAll(/\bsee\(['"](\w+)['"]/g)].map(([, route]) => route);

test('the walk has a stop at every route', () => {
  const visited = tours.flatMap(([, tour]) => routesNamedIn(tour));
  expect(Object.keys(screens).filter((route) => !visited.includes(route))).toEqual([]);
});

for (const { locale, viewport, looks } of SETTINGS) {
  test.describe(`walk in ${locale}`, () => {
    test.use({ locale, viewport, contextOptions: { reducedMotion: 'reduce' } });
    const [language, region] = locale.split('-');
    const { t } = createLocalizer({ languages: [language], region, currency: null, uses24HourClock: null }, 'system');

    for (const [name, tour] of tours) {
      test(name, async ({ page, phone }) => {
        test.slow();
        await page.addInitScript({ path: require.resolve('axe-core/axe.min.js') });
        const seen = [];
        await tour({
          page,
          phone,
          t,
          button: (start) =>
            page.getByRole('button', { name: new RegExp(`^${start.replace(/[^\w\s]/g, '\\$&')}`) }).first(),
          async see(route, state) {
            seen.push(route);
            for (const look of looks) await inspect(page, look, state ? `${route}-${state}` : route);
          },
        });
        expect(seen).toEqual(expect.arrayContaining(routesNamedIn(tour)));
      });
    }
  });
}
