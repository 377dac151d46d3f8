import { centredLetter, circle, type Drawing, polyline, type Shape } from './Drawing';
import { roadShapes } from './roadShapes';
import { type Sketch, SKETCH_SIZE, type SketchCar } from './Sketch';
import { turnHandleOf } from './sketchDrag';
import { vehicleColors } from './vehicleColors';
import { vehicleLetter } from './vehicleLetter';

const BODY = 'M-13 -15Q-13 -26 0 -26T13 -15V21Q13 26 8 26H-8Q-13 26 -13 21Z';
const NOSE_ARROW = 'M-6 -13L0 -20L6 -13Z';
const HALO = 'M-10 -32H10Q19 -32 19 -23V23Q19 32 10 32H-10Q-19 32 -19 23V-23Q-19 -32 -10 -32ZM19 0H30';
const TURN_ARROW = 'M4.3 2.5A5 5 0 1 1 4.3 -2.5M5 -6V-2H1';

const placed = ({ x, y, heading }: SketchCar) => `translate(${x} ${y}) rotate(${heading})`;

function carShapes(car: SketchCar): Shape[] {
  const { body, edge, ink } = vehicleColors(car.vehicle);
  return [
    { path: BODY, fill: body, stroke: edge, strokeWidth: 1.5, transform: placed(car) },
    { path: NOSE_ARROW, fill: ink, transform: placed(car) },
    centredLetter(vehicleLetter(car.vehicle), car.x, car.y, 16, ink),
  ];
}

function selectionShapes(car: SketchCar): Shape[] {
  const [x, y] = turnHandleOf(car);
  return [
    { path: HALO, stroke: 'info', strokeWidth: 1.5, dashes: '3 4', transform: placed(car) },
    { path: circle(x, y, 11), fill: 'card', stroke: 'info', strokeWidth: 1.5 },
    { path: TURN_ARROW, stroke: 'info', strokeWidth: 1.5, transform: `translate(${x} ${y})` },
  ];
}

export function sketchDrawing({ road, cars, strokes }: Sketch, selected: number | null = null): Drawing {
  return {
    width: SKETCH_SIZE,
    height: SKETCH_SIZE,
    shapes: [
      ...roadShapes(road),
      ...strokes.map((points): Shape => ({ path: polyline(points), stroke: 'text', strokeWidth: 2.5 })),
      ...cars.flatMap(carShapes),
      ...cars.filter((car) => car.vehicle === selected).flatMap(selectionShapes),
    ],
  };
}
