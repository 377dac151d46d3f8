import type { Page } from '@playwright/test';

import { type Exif, withExif } from './exif';

export interface PhotoOptions extends Exif {
  width?: number;
  height?: number;
  format?: 'jpeg' | 'png';
  /** Grain, from 0 to 1. At 0.3 the file is about as large as a camera's. */
  noise?: number;
  /** Another seed gives another picture. A PDF stores equal pictures only once. */
  seed?: number;
  /** Leaves the ground of a PNG clear. */
  transparent?: boolean;
}

export interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Runs in the page. */
function paint({ width, height, format, noise, seed, transparent }: Required<Omit<PhotoOptions, keyof Exif>>): string {
  let state = Math.imul(seed, 2654435761);
  const random = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  const fill = (color: string, x: number, y: number, share: number) => {
    context.fillStyle = color;
    context.fillRect(x * width, y * height, share * width, share * height);
  };
  const anyColor = () => `hsl(${90 + random() * 180} 45% ${25 + random() * 50}%)`;

  if (!transparent) fill(anyColor(), 0, 0, 1);
  for (let block = 0; block < 12; block++) fill(anyColor(), random(), random(), 0.2);
  // Flecks survive shrinking, where grain averages out.
  for (let fleck = 0; fleck < noise * 60_000; fleck++) fill(anyColor(), random(), random(), random() * 0.008);
  fill('red', 0, 0, 0.2);
  if (noise > 0) {
    const image = context.getImageData(0, 0, width, height);
    const channels = image.data;
    for (let at = 0; at < channels.length; at++) if (at % 4 < 3) channels[at] += (random() - 0.5) * 100 * noise;
    context.putImageData(image, 0, 0);
  }
  return canvas.toDataURL(`image/${format}`, 0.9).split(',')[1];
}

/** A real JPEG or PNG, encoded by the browser. Its stored top left corner is red, which shows how it was turned. */
export async function makePhoto(page: Page, { orientation, gps, ...options }: PhotoOptions = {}): Promise<ChosenFile> {
  const photo = { width: 800, height: 600, format: 'jpeg' as const, noise: 0, seed: 1, transparent: false, ...options };
  const bytes = Buffer.from(await page.evaluate(paint, photo), 'base64');
  return {
    name: `photo-${photo.seed}.${photo.format === 'png' ? 'png' : 'jpg'}`,
    mimeType: `image/${photo.format}`,
    buffer: orientation || gps ? withExif(bytes, { orientation, gps }) : bytes,
  };
}

export const NOT_AN_IMAGE: ChosenFile = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Only text') };
