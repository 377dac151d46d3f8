import fc from 'fast-check';

import { selectPrintEncodings } from '@/src/features/images/domain/sizing';
import { EDGES, editsFor, moveFrame, trim, turn, UNTOUCHED } from '@/src/features/images/domain/tidying';
import { FITTED, MAX_SCALE, panBy, zoomBy } from '@/src/features/images/domain/zoom';

const share = fc.double({ min: -2, max: 2, noNaN: true });

test('trimming the top of a turned picture cuts the left of the stored one', () => {
  expect(editsFor({ width: 400, height: 200 }, trim(turn(UNTOUCHED), 'top', 0.25))).toEqual([
    { crop: { originX: 100, originY: 0, width: 300, height: 200 } },
    { rotate: 90 },
  ]);
});

test('however the frame is dragged and turned, the crop lies inside the picture', () => {
  const move = fc.oneof(
    fc.constant(turn),
    fc.tuple(fc.constantFrom(...EDGES), share).map(
      ([edge, by]) =>
        (tidying) =>
          trim(tidying, edge, by),
    ),
    fc.tuple(share, share).map(
      ([x, y]) =>
        (tidying) =>
          moveFrame(tidying, x, y),
    ),
  );
  const side = fc.integer({ min: 1, max: 6000 });
  fc.assert(
    fc.property(fc.array(move), side, side, (moves, width, height) => {
      const tidying = moves.reduce((before, apply) => apply(before), UNTOUCHED);
      const crop = editsFor({ width, height }, tidying)[0]?.crop ?? { originX: 0, originY: 0, width, height };
      expect(Math.min(crop.originX, crop.originY, crop.width - 1, crop.height - 1)).toBeGreaterThanOrEqual(0);
      expect(crop.originX + crop.width).toBeLessThanOrEqual(width);
      expect(crop.originY + crop.height).toBeLessThanOrEqual(height);
      expect(turn(turn(turn(turn(tidying))))).toEqual(tidying);
    }),
    { seed: 90, numRuns: 500 },
  );
});

describe('zooming', () => {
  const layout = { stage: { width: 400, height: 800 }, picture: { width: 400, height: 250 } };

  test('keeps what is under the finger there, and a short picture centered', () => {
    expect(zoomBy(FITTED, 3, { x: 300, y: 400 }, layout)).toEqual({ scale: 3, x: -200, y: 0 });
  });

  test('stops at the picture’s edges and at both ends of the scale', () => {
    const largest = zoomBy(FITTED, 100, { x: 200, y: 400 }, layout);
    const cornered = panBy(largest, { x: 9999, y: -9999 }, layout);
    expect(cornered).toEqual({ scale: MAX_SCALE, x: 1000, y: -350 });
    const { scale, x, y } = zoomBy(cornered, 0.01, { x: 0, y: 0 }, layout);
    expect([scale, Math.hypot(x, y)]).toEqual([1, 0]);
  });
});

test.each([
  [300_000, [1200, 1200, 1000, 800]],
  [900_000, [1000, 800]],
  [5_000_000, [800]],
])('a full-size JPEG of %d bytes tries print copies of %j px', (fullByteSize, expectedSides) => {
  expect(selectPrintEncodings('jpeg', fullByteSize).map(({ longestSide }) => longestSide)).toEqual(expectedSides);
});
