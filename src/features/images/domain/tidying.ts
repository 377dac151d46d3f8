import type { BitmapEdit } from '@/src/infrastructure/device/media';

import type { Size } from './sizing';

export const EDGES = ['top', 'bottom', 'left', 'right'] as const;
export type Edge = (typeof EDGES)[number];

/** The share of the picture that is cut off at each edge. */
export type Margins = Record<Edge, number>;

export interface Tidying {
  /** Clockwise. */
  angle: 0 | 90 | 180 | 270;
  /** Of the turned picture. */
  margins: Margins;
}

export const UNTOUCHED: Tidying = { angle: 0, margins: { top: 0, bottom: 0, left: 0, right: 0 } };

const SMALLEST_SHARE = 0.1;
const OPPOSITE: Record<Edge, Edge> = { top: 'bottom', bottom: 'top', left: 'right', right: 'left' };
const NEXT_ANGLE = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

const isCropped = (margins: Margins) => EDGES.some((edge) => margins[edge] > 0);

export const isUntouched = ({ angle, margins }: Tidying) => angle === 0 && !isCropped(margins);

/** A quarter turn clockwise, which takes the frame along. */
export const turn = ({ angle, margins }: Tidying): Tidying => ({
  angle: NEXT_ANGLE[angle],
  margins: { top: margins.left, right: margins.top, bottom: margins.right, left: margins.bottom },
});

/** Moves one edge inward, or with a negative share outward. */
export function trim({ angle, margins }: Tidying, edge: Edge, share: number): Tidying {
  const most = 1 - SMALLEST_SHARE - margins[OPPOSITE[edge]];
  return { angle, margins: { ...margins, [edge]: Math.max(0, Math.min(most, margins[edge] + share)) } };
}

export function moveFrame({ angle, margins: { top, bottom, left, right } }: Tidying, x: number, y: number): Tidying {
  const across = Math.max(-left, Math.min(right, x));
  const down = Math.max(-top, Math.min(bottom, y));
  return { angle, margins: { top: top + down, bottom: bottom - down, left: left + across, right: right - across } };
}

const unturnedMargins = (tidying: Tidying): Margins =>
  tidying.angle === 0 ? tidying.margins : unturnedMargins(turn(tidying));

/** Crops first, so that only the kept pixels are turned. */
export function editsFor({ width, height }: Size, tidying: Tidying): BitmapEdit[] {
  const { top, bottom, left, right } = unturnedMargins(tidying);
  const originX = Math.floor(width * left);
  const originY = Math.floor(height * top);
  const crop = {
    originX,
    originY,
    width: width - originX - Math.floor(width * right),
    height: height - originY - Math.floor(height * bottom),
  };
  return [...(isCropped(tidying.margins) ? [{ crop }] : []), ...(tidying.angle ? [{ rotate: tidying.angle }] : [])];
}
