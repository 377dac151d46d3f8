import type { Localizer } from '@/src/infrastructure/localization/createLocalizer';

import { sceneClockHere, sceneDay, type SceneTime } from '../domain/sceneTime';

export function sceneTimeText({ t, format }: Localizer, time: SceneTime | null): string {
  if (!time) return t('accidents.noTime');
  return t('accidents.dayAndTime', { day: format.day(sceneDay(time)), time: format.time(sceneClockHere(time)) });
}

/** The facts that are known, side by side. */
export const dotted = (...facts: (string | false | null | undefined)[]) =>
  facts.filter((fact) => fact && fact.trim()).join(' · ');
