import { distance, headingTo, stepFrom } from './geometry';
import type { Point, Sketch, SketchCar } from './Sketch';
import { centreOf, findCar, inFrame, movedTo, turnedTo, withCar, withStroke } from './sketchEdits';

export const MAX_STROKE_POINTS = 600;

const GRIP_RADIUS = 26;
const HANDLE_HEADING = 90;
const HANDLE_DISTANCE = 42;
/** Less than this is the tremble of a resting finger. */
const SMALLEST_MOVE = 3;

type Grip = { kind: 'move' | 'turn'; car: SketchCar; at: Point };

/** A finger on the sketch. It holds a car or its handle, or else it draws. */
export interface Drag {
  grip?: Grip;
  start: Point;
  end: Point;
  trail: Point[];
}

/** Beside the car, which leaves its front and rear free to draw from. */
export const turnHandleOf = (car: SketchCar) => stepFrom(centreOf(car), car.heading + HANDLE_HEADING, HANDLE_DISTANCE);

export function startDrag(sketch: Sketch, selected: number | null, touch: Point): Drag {
  const start = inFrame(touch);
  const grips = sketch.cars.map((car): Grip => ({ kind: 'move', car, at: centreOf(car) }));
  const turnable = findCar(sketch, selected);
  if (turnable) grips.push({ kind: 'turn', car: turnable, at: turnHandleOf(turnable) });
  const [grip] = grips
    .filter(({ at }) => distance(at, start) <= GRIP_RADIUS)
    .sort((a, b) => distance(a.at, start) - distance(b.at, start));
  return { grip, start, end: start, trail: [start] };
}

export function continueDrag(drag: Drag, touch: Point): Drag {
  const end = inFrame(touch);
  if (distance(drag.end, end) < SMALLEST_MOVE) return drag;
  // A very long line gets coarser instead of ending under the finger.
  const trail = drag.trail.length < MAX_STROKE_POINTS ? drag.trail : drag.trail.filter((_, index) => index % 2 === 0);
  return { ...drag, end, trail: [...trail, end] };
}

/** Gives the same sketch for a tap. */
export function applyDrag(sketch: Sketch, { grip, start, end, trail }: Drag): Sketch {
  if (trail.length < 2) return sketch;
  if (!grip) return withStroke(sketch, trail);
  const { kind, car } = grip;
  if (kind === 'turn') return withCar(sketch, turnedTo(car, headingTo(centreOf(car), end) - HANDLE_HEADING));
  return withCar(sketch, movedTo(car, [car.x + end[0] - start[0], car.y + end[1] - start[1]]));
}
