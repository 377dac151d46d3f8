import { circle, type PathShape } from './Drawing';
import { type Road, SKETCH_SIZE } from './Sketch';

const MIDDLE = SKETCH_SIZE / 2;

/** Closed outside the frame, so that only the kerb shows as a line. */
const verge = (path: string): PathShape => ({ path, fill: 'successTint', stroke: 'outline', strokeWidth: 1.5 });

const laneLine = (path: string): PathShape => ({ path, stroke: 'outline', strokeWidth: 1.5, dashes: '10 10' });

const repeated = (shapes: PathShape[], angles: number[]) =>
  angles.flatMap((angle) => shapes.map((shape) => ({ ...shape, transform: `rotate(${angle} ${MIDDLE} ${MIDDLE})` })));

const FOUR_WAYS = [0, 90, 180, 270];

// No arrows or stop lines: they would say which side drives where, and who had to wait.
const LAYOUTS: Record<Road, PathShape[]> = {
  straight: [...repeated([verge('M-4 -4H108V324H-4Z')], [0, 180]), laneLine('M160 5V320')],
  junction: repeated([verge('M-4 -4H108V88Q108 108 88 108H-4Z'), laneLine('M160 5V96')], FOUR_WAYS),
  roundabout: [
    ...repeated([verge('M-4 -4H108V52A120 120 0 0 0 52 108H-4Z'), laneLine('M160 5V36')], FOUR_WAYS),
    laneLine(circle(MIDDLE, MIDDLE, 76.4)),
    verge(circle(MIDDLE, MIDDLE, 36)),
  ],
};

export const roadShapes = (road: Road): PathShape[] => [
  { path: `M0 0H${SKETCH_SIZE}V${SKETCH_SIZE}H0Z`, fill: 'input' },
  ...LAYOUTS[road],
];
