import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMinute } from 'date-fns/startOfMinute';

import type { Day } from '@/src/shared/day';

/** What the clocks at the scene showed, with their offset: `2027-01-07T08:42:00-08:00`. Travel never changes it. */
export type SceneTime = string;

export const sceneTimeOf = (instant: Date): SceneTime => formatISO(startOfMinute(instant)).replace('Z', '+00:00');

export const sceneDay = (time: SceneTime): Day => time.slice(0, 10);

/** As `HH:mm`. */
export const sceneClock = (time: SceneTime): string => time.slice(11, 16);

/** As `-08:00`. */
export const sceneOffset = (time: SceneTime): string => time.slice(19);

/** For `format.time`: a moment at which this phone's clock shows the same, on a day when no clocks changed. */
export const sceneClockHere = (time: SceneTime): Date => parseISO(`2025-01-15T${sceneClock(time)}`);

/**
 * A corrected time. While the phone is still in the scene's zone, the offset follows the new date across
 * daylight saving; after travel, it stays the scene's.
 */
export function correctSceneTime(previous: SceneTime, day: Day, clock: string): SceneTime {
  const offsetHereAt = (text: string) => sceneOffset(sceneTimeOf(parseISO(text)));
  const kept = `${day}T${clock}:00${sceneOffset(previous)}`;
  const traveled = offsetHereAt(previous) !== sceneOffset(previous);
  const stillFits = offsetHereAt(kept) === sceneOffset(previous);
  return traveled || stillFits ? kept : `${day}T${clock}:00${offsetHereAt(`${day}T${clock}`)}`;
}
