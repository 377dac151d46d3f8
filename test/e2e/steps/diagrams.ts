import type { Page } from '@playwright/test';

import { type Point, SKETCH_SIZE } from '@/src/features/diagrams/domain/Sketch';

export const sketchCanvas = (page: Page) => page.getByRole('dialog').getByRole('img');

/** Drags a finger through these points, given in the sketch's own coordinates. */
export async function dragOnSketch(page: Page, ...points: Point[]) {
  // Hovering waits until the sheet has stopped moving.
  await sketchCanvas(page).hover();
  const box = (await sketchCanvas(page).boundingBox())!;
  const scale = box.width / SKETCH_SIZE;
  const screen = await page.context().newCDPSession(page);
  for (const [index, [x, y]] of points.entries()) {
    const touchPoints = [{ x: box.x + x * scale, y: box.y + y * scale }];
    await screen.send('Input.dispatchTouchEvent', { type: index ? 'touchMove' : 'touchStart', touchPoints });
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await screen.detach();
}
