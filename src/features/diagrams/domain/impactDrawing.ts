import { centredLetter, circle, type Drawing, polyline, type Shape } from './Drawing';
import { stepFrom } from './geometry';
import { type ImpactPoint, impactPoints } from './ImpactPoint';
import type { Point } from './Sketch';
import { vehicleLetter } from './vehicleLetter';

/** Each lies in its own ninth of the drawing, which is its tap target. */
const SPOTS: Record<ImpactPoint, Point> = {
  frontLeft: [40, 38],
  front: [84, 19],
  frontRight: [128, 38],
  left: [35, 128],
  roof: [84, 136],
  right: [133, 128],
  rearLeft: [40, 206],
  rear: [84, 221],
  rearRight: [128, 206],
};

const WHEELS = 'M38 58v20M130 58v20M38 166v20M130 166v20';
const MIRRORS = 'M40 92l-11 3v6l11-1ZM128 92l11 3v6l-11-1Z';
const BODY =
  'M84 18C60 18 44 22 41 42Q38 62 38 120T41 204C43 219 60 222 84 222S125 219 127 204Q130 178 130 120T127 42C124 22 108 18 84 18Z';
const WINDSHIELDS = 'M49 84Q84 68 119 84L111 106Q84 98 57 106ZM58 170Q84 175 110 170L116 190Q84 200 52 190Z';
const SIDE_WINDOWS = 'M45 96L52 112V166L46 180ZM123 96L116 112V166L122 180Z';
const HEADLIGHTS = 'M49 37Q52 28 65 26M119 37Q116 28 103 26';

const CAR: Shape[] = [
  { path: WHEELS, stroke: 'outline', strokeWidth: 8 },
  { path: MIRRORS, fill: 'card', stroke: 'secondary', strokeWidth: 1.5 },
  { path: BODY, fill: 'card', stroke: 'secondary', strokeWidth: 2 },
  { path: WINDSHIELDS + SIDE_WINDOWS, fill: 'infoTint', stroke: 'outline', strokeWidth: 1.25 },
  { path: HEADLIGHTS, stroke: 'outline', strokeWidth: 2.5 },
];

const BURST_CORNERS = 20;

function burst(centre: Point): Shape {
  const corners = Array.from({ length: BURST_CORNERS }, (_, corner) =>
    stepFrom(centre, (corner * 360) / BURST_CORNERS, corner % 2 ? 10 : 18),
  );
  return { path: `${polyline(corners)}Z`, fill: 'error', stroke: 'card', strokeWidth: 1.5 };
}

const freeSpot = ([x, y]: Point): Shape => ({
  path: `${circle(x, y, 11)}M${x - 4} ${y}h8M${x} ${y - 4}v8`,
  fill: 'card',
  stroke: 'primary',
  strokeWidth: 1.5,
});

/** A car from above with its points of impact. A picker also shows the spots that can still be chosen. */
export function impactDrawing(vehicle: number, hits: readonly ImpactPoint[], { picker = false } = {}): Drawing {
  const free = picker ? impactPoints.filter((point) => !hits.includes(point)) : [];
  return {
    width: 168,
    height: 240,
    shapes: [
      ...CAR,
      centredLetter(vehicleLetter(vehicle), 84, 55, 22, 'secondary'),
      ...free.map((point) => freeSpot(SPOTS[point])),
      ...hits.map((point) => burst(SPOTS[point])),
    ],
  };
}
