import type { Localizer } from '@/src/infrastructure/localization/createLocalizer';

import { sceneClockHere, sceneDay, type SceneTime } from '../domain/sceneTime';

export function sceneTimeText({ t, format }: Localizer, time: SceneTime | null): string {
  if (!time) return t('accidents.noTime');
  return t('accidents.dayAndTime', { day: format.day(sceneDay(time)), time: format.time(sceneClockHere(time)) });
}
