import type { ColorName, Colors } from '@/src/infrastructure/theme/tokens';

/** Its lines have round ends and corners. */
export interface PathShape {
  path: string;
  fill?: ColorName;
  stroke?: ColorName;
  strokeWidth?: number;
  dashes?: string;
  transform?: string;
}

/** Bold, centred on `x`, standing on `y`. */
export interface TextShape {
  text: string;
  x: number;
  y: number;
  size: number;
  fill: ColorName;
}

export type Shape = PathShape | TextShape;

/** What both the screen and the PDF draw, each in its own colours. */
export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
}

export const paint = (colors: Colors, name?: ColorName) => (name ? colors[name] : 'none');

export const circle = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

export const polyline = (points: number[][]) => `M${points.map((point) => point.join(' ')).join('L')}`;

/** Capitals are about 0.72 of the type size high. */
export function centredLetter(text: string, x: number, y: number, size: number, fill: ColorName): TextShape {
  return { text, x, y: y + size * 0.36, size, fill };
}
