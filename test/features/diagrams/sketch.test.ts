import fc from 'fast-check';

import { impactDrawing } from '@/src/features/diagrams/domain/impactDrawing';
import { impactPoints } from '@/src/features/diagrams/domain/ImpactPoint';
import { emptySketch, SKETCH_SIZE, sketchSchema, withoutVehicle } from '@/src/features/diagrams/domain/Sketch';
import {
  applyDrag,
  continueDrag,
  MAX_STROKE_POINTS,
  startDrag,
  turnHandleOf,
} from '@/src/features/diagrams/domain/sketchDrag';
import { approachArrow, MAX_STROKES, newCar, nudged, turned } from '@/src/features/diagrams/domain/sketchEdits';

const car = { vehicle: 0, x: 100, y: 100, heading: 0 };
const oneCar = { ...emptySketch, cars: [car] };

const drag = (sketch, [first, ...rest], selected = null) =>
  applyDrag(sketch, rest.reduce(continueDrag, startDrag(sketch, selected, first)));

const dragBetween = (from, to, selected?) => drag(oneCar, [from, to], selected);

test('a finger moves the car it lands on, draws anywhere else, and changes nothing by tapping', () => {
  expect(dragBetween([105, 110], [155, 130])).toEqual({ ...oneCar, cars: [{ ...car, x: 150, y: 120 }] });
  expect(dragBetween([10, 10], [100, 100]).strokes.flat(2)).toEqual([10, 10, 100, 100]);
  expect(dragBetween([10, 10], [11, 11])).toBe(oneCar);
  expect(dragBetween([100, 100], [101, 100])).toBe(oneCar);
});

test('only the selected car has a handle, which turns it in steps', () => {
  expect(dragBetween(turnHandleOf(car), [102, 160], 0).cars).toEqual([{ ...car, heading: 90 }]);
  expect(dragBetween(turnHandleOf(car), [102, 160]).cars).toEqual([car]);
});

test('buttons move and turn a car, and draw the way it came', () => {
  expect(nudged(car, 90)).toEqual({ ...car, x: 113 });
  expect(nudged({ ...car, y: 20 }, 0).y).toBe(14);
  expect(turned(car, -1).heading).toBe(345);
  const [tail, tip] = approachArrow({ ...car, heading: 90 });
  expect([...tail, ...tip]).toEqual([25, 100, 67, 100]);
});

test('the first eight cars enter at different places', () => {
  const places = Array.from({ length: 8 }, (_, vehicle) => newCar(vehicle)).map(({ x, y }) => `${x} ${y}`);
  expect(new Set(places).size).toBe(8);
});

test('whatever the finger does, the sketch stays valid and inside its frame', () => {
  const coordinate = fc.integer({ min: -100, max: 420 });
  const touches = fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 });
  const property = fc.property(fc.array(fc.tuple(fc.boolean(), touches)), (drags) => {
    const sketch = drags.reduce((before, [onCar, points]) => {
      const [{ x, y }] = before.cars;
      return drag(before, onCar ? [[x, y], ...points] : points, 0);
    }, oneCar);
    expect(sketchSchema.parse(sketch).cars).toHaveLength(1);
    const values = [...sketch.strokes.flat(2), sketch.cars[0].x, sketch.cars[0].y];
    expect(values.filter((value) => value < 0 || value > SKETCH_SIZE)).toEqual([]);
  });
  fc.assert(property, { seed: 11 });
});

test('an endless line keeps both its ends within the limit, and a full sketch takes no more lines', () => {
  const scribble = Array.from({ length: 5000 }, (_, index) => [(index * 7) % 300, 300]);
  const [line] = drag(emptySketch, scribble).strokes;
  expect(line.length).toBeLessThanOrEqual(MAX_STROKE_POINTS);
  expect([line[0], line.at(-1)]).toEqual([scribble[0], scribble.at(-1)]);

  const full = { ...emptySketch, strokes: Array(MAX_STROKES).fill(line) };
  expect(drag(full, scribble)).toBe(full);
});

test('removing a driver takes that car away and keeps the later ones with their drivers', () => {
  const cars = [0, 1, 2].map(newCar);
  expect(withoutVehicle({ ...emptySketch, cars }, 1).cars).toEqual([cars[0], { ...cars[2], vehicle: 1 }]);
});

test.each(impactPoints)('an impact at %s is marked inside its own tap target', (point) => {
  const { width, height, shapes } = impactDrawing(0, [point]);
  const [x, y] = shapes
    .at(-1)
    .path.match(/[\d.]+/g)
    .map(Number);
  expect(Math.floor((3 * y) / height) * 3 + Math.floor((3 * x) / width)).toBe(impactPoints.indexOf(point));
});
