import { stepFrom } from './geometry';
import { type Point, type Sketch, SKETCH_SIZE, type SketchCar } from './Sketch';

export const MAX_STROKES = 100;

/** Keeps enough of a car in the frame to take hold of it. */
const CAR_MARGIN = 14;
const TURN_STEP = 15;
const NUDGE = 13;

export function inFrame([x, y]: Point, margin = 0): Point {
  const clamp = (value: number) => Math.round(Math.min(SKETCH_SIZE - margin, Math.max(margin, value)));
  return [clamp(x), clamp(y)];
}

export const centreOf = ({ x, y }: SketchCar): Point => [x, y];

export const findCar = ({ cars }: Sketch, vehicle: number | null) => cars.find((car) => car.vehicle === vehicle);

export const isFull = ({ strokes }: Sketch) => strokes.length >= MAX_STROKES;

export const withoutCar = (sketch: Sketch, { vehicle }: SketchCar): Sketch => ({
  ...sketch,
  cars: sketch.cars.filter((car) => car.vehicle !== vehicle),
});

/** Adds or replaces the vehicle's car, on top of the others. */
export const withCar = (sketch: Sketch, car: SketchCar): Sketch => ({
  ...sketch,
  cars: [...withoutCar(sketch, car).cars, car],
});

export const withStroke = (sketch: Sketch, points: Point[]): Sketch =>
  points.length < 2 || isFull(sketch) ? sketch : { ...sketch, strokes: [...sketch.strokes, points] };

export function movedTo(car: SketchCar, point: Point): SketchCar {
  const [x, y] = inFrame(point, CAR_MARGIN);
  return { ...car, x, y };
}

export const nudged = (car: SketchCar, heading: number) => movedTo(car, stepFrom(centreOf(car), heading, NUDGE));

export function turnedTo(car: SketchCar, heading: number): SketchCar {
  const snapped = Math.round(heading / TURN_STEP) * TURN_STEP;
  return { ...car, heading: ((snapped % 360) + 360) % 360 };
}

export const turned = (car: SketchCar, direction: 1 | -1) => turnedTo(car, car.heading + direction * TURN_STEP);

/** Cars enter from the two ends of the road in turn, each pair ahead of the last. */
export function newCar(vehicle: number): SketchCar {
  const advance = (Math.floor(vehicle / 2) % 4) * 60;
  return vehicle % 2 === 0
    ? { vehicle, x: 186, y: 238 - advance, heading: 0 }
    : { vehicle, x: 134, y: 82 + advance, heading: 180 };
}

/** An arrow that leads up to the car from behind: the way it came. */
export function approachArrow(car: SketchCar): Point[] {
  const backwards = car.heading + 180;
  const tip = stepFrom(centreOf(car), backwards, 33);
  const points = [
    stepFrom(tip, backwards, 42),
    tip,
    stepFrom(tip, backwards - 35, 10),
    tip,
    stepFrom(tip, backwards + 35, 10),
  ];
  return points.map((point) => inFrame(point));
}
