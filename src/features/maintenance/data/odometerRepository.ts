import { and, asc, between, desc, eq, gt, isNotNull, lt, lte, ne } from 'drizzle-orm/sql/expressions';
import { max } from 'drizzle-orm/sql/functions/aggregate';
import { sql as raw, type SQL } from 'drizzle-orm/sql/sql';

import type { Sql } from '@/src/infrastructure/database/Database';
import { type Day, plusDays } from '@/src/shared/day';

import type { Driving } from '../domain/due';
import type { LogEntry, OdometerPoint } from '../domain/LogEntry';
import { drivenSince, type MileageTrend } from '../domain/mileageTrend';
import type { Neighbours } from '../domain/odometerWarning';
import { firstOfMonth } from '../domain/spending';
import { type LogTable, monthOf, type Period } from './logQueries';
import { getRequestField, lookUpPoints } from './pointLookup';
import { readings, services } from './tables';

type Filter = (table: LogTable) => SQL | undefined;

const [DATE, ODOMETER] = [raw`date`, raw`odometer`];
const ORDERS = {
  first: [asc(DATE), asc(ODOMETER)],
  last: [desc(DATE), desc(ODOMETER)],
  highest: [desc(ODOMETER), desc(DATE)],
};

type Order = keyof typeof ORDERS;

const PACE_DAYS = 180;

const withOdometer = (table: LogTable, vehicleId: string | SQL, filter?: Filter) =>
  and(eq(table.vehicleId, vehicleId), isNotNull(table.odometer), filter?.(table));

/** Builds the query for the first odometer value in `order`, across the readings and services tables. */
function selectPoint(sql: Sql, vehicleId: string | SQL, order: Order, filter?: Filter) {
  const pointsOf = (table: LogTable) =>
    sql
      .select({ date: table.date, odometer: raw<number>`${table.odometer}` })
      .from(table)
      .where(withOdometer(table, vehicleId, filter));
  const points = pointsOf(readings).unionAll(pointsOf(services));
  return points.orderBy(...ORDERS[order]).limit(1);
}

async function findPoint(sql: Sql, vehicleId: string, order: Order, filter?: Filter): Promise<OdometerPoint | null> {
  return (await selectPoint(sql, vehicleId, order, filter).get()) ?? null;
}

/** The batched form of `findPoint`: returns one result per request. */
function findPoints(sql: Sql, requests: { vehicleId: string }[], order: Order, filter?: Filter) {
  return lookUpPoints<OdometerPoint>(sql, requests, selectPoint(sql, getRequestField('vehicleId'), order, filter));
}

/** The entry itself is left out. A service with a low odometer does not hide the last reading. */
export async function findNeighbours(
  sql: Sql,
  { id, vehicleId, date }: Pick<LogEntry, 'id' | 'vehicleId' | 'date'>,
): Promise<Neighbours> {
  const upToDate: Filter = (table) => and(lte(table.date, date), ne(table.id, id));
  const last = await findPoint(sql, vehicleId, 'last', upToDate);
  const reading = await findPoint(sql, vehicleId, 'last', (table) =>
    table === readings ? upToDate(table) : raw`false`,
  );
  return {
    previous: last && reading && reading.odometer > last.odometer ? reading : last,
    next: await findPoint(sql, vehicleId, 'first', (table) => and(gt(table.date, date), ne(table.id, id))),
  };
}

/** Returns, per request, the vehicle's last point on or before `date`, or else its first point. */
export async function findPointsNear(sql: Sql, requests: { vehicleId: string; date: Day | null }[]) {
  const lastPoints = await findPoints(sql, requests, 'last', (table) => lte(table.date, getRequestField('date')));
  if (!lastPoints.includes(null)) return lastPoints;
  const firstPoints = await findPoints(sql, requests, 'first');
  return lastPoints.map((point, index) => point ?? firstPoints[index] ?? null);
}

/** Returns each vehicle's `Driving` by vehicle id. Vehicles without an odometer value are omitted. */
export async function readDrivingByVehicle(sql: Sql, vehicleIds: string[]): Promise<Map<string, Driving>> {
  const requests = [...new Set(vehicleIds)].map((vehicleId) => ({ vehicleId }));
  const latestPoints = await findPoints(sql, requests, 'highest');
  const earlierRequests = requests.map(({ vehicleId }, index) => {
    const latest = latestPoints[index];
    return { vehicleId, date: latest ? plusDays(latest.date, -PACE_DAYS) : null };
  });
  const earlierPoints = await findPointsNear(sql, earlierRequests);

  const drivingByVehicle = new Map<string, Driving>();
  requests.forEach(({ vehicleId }, index) => {
    const latest = latestPoints[index];
    const earlier = earlierPoints[index];
    if (latest && earlier) drivingByVehicle.set(vehicleId, { latest, earlier });
  });
  return drivingByVehicle;
}

export async function readMileageTrend(sql: Sql, vehicleId: string, { from, to }: Period): Promise<MileageTrend> {
  const inPeriod: Filter = (table) => between(table.date, from, to);
  const first = await findPoint(sql, vehicleId, 'first', inPeriod);
  if (!first) return { points: [], driven: 0 };
  // Beside a lone max(), SQLite gives the other columns of the row that holds it.
  const peaksOf = (table: LogTable) =>
    sql
      .select({ date: table.date, odometer: max(table.odometer).mapWith(Number) })
      .from(table)
      .where(withOdometer(table, vehicleId, inPeriod))
      .groupBy(monthOf(table));
  const peaks = (await peaksOf(readings).unionAll(peaksOf(services))).sort((a, b) => a.odometer - b.odometer);
  const later = [...new Map(peaks.map((peak) => [firstOfMonth(peak.date), peak])).values()]
    .filter(({ date, odometer }) => date !== first.date || odometer !== first.odometer)
    .sort((a, b) => (a.date < b.date ? -1 : 1));
  const points = [first, ...later];
  const before = await findPoint(sql, vehicleId, 'last', (table) => lt(table.date, from));
  return { points, driven: drivenSince(from, before, points) };
}
