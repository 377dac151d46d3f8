import { z } from 'zod/v3';

/** In reading order, on a car seen from above with its nose up. */
export const impactPoints = [
  'frontLeft',
  'front',
  'frontRight',
  'left',
  'roof',
  'right',
  'rearLeft',
  'rear',
  'rearRight',
] as const;

export type ImpactPoint = (typeof impactPoints)[number];

export const impactPointsSchema = z.array(z.enum(impactPoints));
