import type { Point } from './Sketch';

const RADIANS_PER_DEGREE = Math.PI / 180;

export const distance = ([x, y]: Point, [otherX, otherY]: Point) => Math.hypot(otherX - x, otherY - y);

/** Headings are degrees clockwise from up. */
export const headingTo = ([x, y]: Point, [toX, toY]: Point) => Math.atan2(toX - x, y - toY) / RADIANS_PER_DEGREE;

export function stepFrom([x, y]: Point, heading: number, length: number): Point {
  const angle = heading * RADIANS_PER_DEGREE;
  const toTenths = (value: number) => Math.round(value * 10) / 10;
  return [toTenths(x + length * Math.sin(angle)), toTenths(y - length * Math.cos(angle))];
}
