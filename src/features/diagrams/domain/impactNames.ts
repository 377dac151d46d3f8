import type { Translate } from '@/src/infrastructure/localization/keys';

import { type ImpactPoint, impactPoints } from './ImpactPoint';

/** From front to rear, in whatever order they were tapped. */
export const impactNames = (hits: readonly ImpactPoint[], t: Translate) =>
  impactPoints.filter((point) => hits.includes(point)).map((point) => t(`diagrams.points.${point}`));
