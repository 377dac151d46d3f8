import { expect, test } from '@/test/support/e2e';

import { addParty, addPhotos, goToStep, photoCard, startReport, untilSaved } from './steps/accidents';
import { getField, pressButtons } from './steps/controls';

/** Runs in the page. Through React's hook for developer tools, notes each label and text that is rendered again. */
function watchRenders() {
  window.rendered = new Set();
  function visit(fiber) {
    const props = fiber.memoizedProps;
    if (props !== fiber.alternate?.memoizedProps) {
      for (const text of [props?.label, props?.children]) if (typeof text === 'string') window.rendered.add(text);
    }
    if (fiber.child !== fiber.alternate?.child)
      for (let child = fiber.child; child; child = child.sibling) visit(child);
  }
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => root.containerInfo.id === 'root' && visit(root.current),
  };
}

async function renderedByKeystroke(page, input) {
  await input.pressSequentially('a');
  await untilSaved(page);
  await page.evaluate(() => window.rendered.clear());
  await input.pressSequentially('b');
  await expect(input).toHaveValue('ab');
  await untilSaved(page);
  const texts = await page.evaluate(() => [...window.rendered]);
  // Icons are characters too.
  return texts.filter((text) => /\w/.test(text) && !/^Sav(ed|ing)$/.test(text));
}

test('in a full draft, a 31st photo is refused and a keystroke renders only its field', async ({ page, phone }) => {
  test.slow();
  await page.addInitScript(watchRenders);
  await phone.open();
  await phone.unlock();
  await startReport(page);
  await goToStep(page, 'Photos');
  await addPhotos(phone, Array(31).fill(await phone.makePhoto({ width: 160, height: 120 })), 30);
  await expect(page.getByRole('alert')).toContainText('up to 30 photos');
  await pressButtons(page, 'Dismiss');
  await pressButtons(page, 'Camera');
  await expect(page.getByRole('alert')).toContainText('up to 30 photos');

  await photoCard(page, 2).click();
  expect(await renderedByKeystroke(page, getField(page, 'Caption'))).toEqual(['Caption']);
  await getField(page, 'Caption').fill('x'.repeat(201));
  await pressButtons(page, 'Done');
  await expect(page.getByText('Use at most 200 characters.')).toBeVisible();
  await getField(page, 'Caption').fill('Short again');
  await pressButtons(page, 'Done');

  await goToStep(page, 'People');
  await addParty(page, 'Driver');
  const witness = await addParty(page, 'Witness');
  expect(await renderedByKeystroke(page, getField(witness, 'Statement'))).toEqual(['Statement']);
  await goToStep(page, 'Notes');
  expect(await renderedByKeystroke(page, getField(page, 'Weather'))).toEqual(['Weather']);
  await goToStep(page, 'Scene');
  expect(await renderedByKeystroke(page, getField(page, 'Address'))).toEqual(['Address']);
});
