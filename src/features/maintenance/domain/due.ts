import { isActive, type Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import { type Day, daysBetween, plusDays, plusMonths } from '@/src/shared/day';

import type { OdometerPoint } from './LogEntry';
import type { Schedule } from './Schedule';

/** How a vehicle is driven: its highest odometer, and one from some months before. */
export interface Driving {
  earlier: OdometerPoint;
  latest: OdometerPoint;
}

export interface Due {
  /** Where the distance runs out. */
  odometer: number | null;
  /** Negative once it is passed. */
  distanceLeft: number | null;
  /** When the months run out. */
  date: Day | null;
  /** The day to remind on: `date`, or the day the distance should run out if that comes first. */
  day: Day | null;
  /** Whether `day` is worked out from how the vehicle is driven. */
  estimated: boolean;
}

export interface DueService {
  schedule: Schedule;
  vehicle: Vehicle;
  due: Due;
}

export type DueStatus = 'overdue' | 'soon' | 'onTrack';

const SHORTEST_PACE_DAYS = 7;
const FURTHEST_ESTIMATE_DAYS = 3650;
const SOON = { days: 30, mi: 500, km: 800 };
/** So that a short interval is not "due soon" right after the service. */
const SOON_SHARE = 0.25;
export const DAYS_A_MONTH = 30.44;

function dayOfReaching(odometer: number, { earlier, latest }: Driving): Day | null {
  if (latest.odometer >= odometer) return latest.date;
  const days = daysBetween(earlier.date, latest.date);
  const driven = latest.odometer - earlier.odometer;
  if (days < SHORTEST_PACE_DAYS || driven <= 0) return null;
  const daysToGo = Math.ceil(((odometer - latest.odometer) * days) / driven);
  return daysToGo > FURTHEST_ESTIMATE_DAYS ? null : plusDays(latest.date, daysToGo);
}

/** Depends on the records alone, never on today, so that a reminder keeps its day until something is logged. */
export function dueAfter(
  last: { date: Day; odometer: number | null },
  { everyDistance, everyMonths }: Pick<Schedule, 'everyDistance' | 'everyMonths'>,
  driving: Driving | null,
): Due {
  const date = everyMonths === null ? null : plusMonths(last.date, everyMonths);
  if (everyDistance === null || last.odometer === null) {
    return { odometer: null, distanceLeft: null, date, day: date, estimated: false };
  }
  const odometer = last.odometer + everyDistance;
  const distanceLeft = odometer - Math.max(last.odometer, driving?.latest.odometer ?? 0);
  const estimate = driving && dayOfReaching(odometer, driving);
  const estimated = estimate !== null && (date === null || estimate < date);
  return { odometer, distanceLeft, date, day: estimated ? estimate : date, estimated };
}

/** The distance or the time, whichever is more pressing. */
export interface Standing {
  status: DueStatus;
  by: 'distance' | 'days';
  left: number;
  /** The share of the interval that is used up. Above 1 when overdue. */
  used: number;
}

const RANK: Record<DueStatus, number> = { overdue: 0, soon: 1, onTrack: 2 };

const morePressing = (a: Pick<Standing, 'status' | 'used'>, b: typeof a) =>
  RANK[a.status] - RANK[b.status] || b.used - a.used;

function measure(by: Standing['by'], left: number, interval: number, soon: number): Standing {
  const near = left <= Math.min(soon, interval * SOON_SHARE);
  return { by, left, used: 1 - left / interval, status: left < 0 ? 'overdue' : near ? 'soon' : 'onTrack' };
}

/** Null for a schedule by distance alone, while no odometer is known. */
export function standingOf({ schedule, vehicle, due }: DueService, today: Day): Standing | null {
  const limits: Standing[] = [];
  if (due.distanceLeft !== null && schedule.everyDistance) {
    const likelyReached = due.estimated && due.day !== null && due.day <= today;
    const limit = measure('distance', due.distanceLeft, schedule.everyDistance, SOON[vehicle.unit]);
    limits.push(likelyReached && limit.status === 'onTrack' ? { ...limit, status: 'soon' } : limit);
  }
  if (due.date && schedule.everyMonths) {
    limits.push(measure('days', daysBetween(today, due.date), schedule.everyMonths * DAYS_A_MONTH, SOON.days));
  }
  return limits.sort(morePressing)[0] ?? null;
}

export type RankedService = DueService & { standing: Standing | null };

const UNKNOWN = { status: 'onTrack', used: 0 } as const;

export const mostPressingFirst = (services: DueService[], today: Day): RankedService[] =>
  services
    .map((service) => ({ ...service, standing: standingOf(service, today) }))
    .sort((a, b) => morePressing(a.standing ?? UNKNOWN, b.standing ?? UNKNOWN));

export const needsAttention = ({ vehicle, standing }: RankedService) =>
  isActive(vehicle) && standing !== null && standing.status !== 'onTrack';
