import { and, eq } from 'drizzle-orm/sql/expressions';
import { sql as raw, type SQL } from 'drizzle-orm/sql/sql';
import { getTableColumns } from 'drizzle-orm/utils';

import { listImages, setImages } from '@/src/features/images/data/imageRepository';
import { images } from '@/src/features/images/data/tables';
import type { Sql } from '@/src/infrastructure/database/Database';
import { found } from '@/src/shared/problem';

import type { ListedService, Service, ServiceWithReceipts } from '../domain/LogEntry';
import { jobsOf } from '../domain/serviceKinds';
import { EVERY_ROW, inBatches, newestFirst } from './logQueries';
import { getRequestField, lookUpPoints } from './pointLookup';
import { services } from './tables';

const { jobs, ...SERVICE } = getTableColumns(services);

const toRow = (service: Service) => ({ ...service, jobs: `|${jobsOf(service.serviceType).join('|')}|` });

export function listServices(sql: Sql, vehicleId: string, page = EVERY_ROW): Promise<ListedService[]> {
  const receipts = sql.select({ id: images.id }).from(images).where(eq(images.serviceId, services.id));
  return sql
    .select({ ...SERVICE, hasReceipt: raw`exists ${receipts}`.mapWith(Boolean) })
    .from(services)
    .where(eq(services.vehicleId, vehicleId))
    .orderBy(...newestFirst(services))
    .limit(page.limit)
    .offset(page.offset);
}

export async function findService(sql: Sql, id: string): Promise<ServiceWithReceipts> {
  const service = found(await sql.select(SERVICE).from(services).where(eq(services.id, id)).get());
  return { ...service, receipts: await listImages(sql, 'serviceId', id) };
}

/** Builds the query for the newest service that includes every job in the JSON array `jobsJson`. */
function selectLastWithJobs(sql: Sql, vehicleId: string | SQL, jobsJson: string | SQL) {
  const missingJobs = raw`select 1 from json_each(${jobsJson}) as job where instr(${jobs}, '|' || job.value || '|') = 0`;
  return sql
    .select(SERVICE)
    .from(services)
    .where(and(eq(services.vehicleId, vehicleId), raw`not exists (${missingJobs})`))
    .orderBy(...newestFirst(services))
    .limit(1);
}

/** Returns the newest service that includes every job named in `serviceType`. */
export function findLastOfType(sql: Sql, vehicleId: string, serviceType: string): Promise<Service | undefined> {
  return selectLastWithJobs(sql, vehicleId, JSON.stringify(jobsOf(serviceType))).get();
}

/** The batched form of `findLastOfType`: returns one date and odometer per item of `types`. */
export function findLastOfTypes(sql: Sql, types: Pick<Service, 'vehicleId' | 'serviceType'>[]) {
  const requests = types.map(({ vehicleId, serviceType }) => ({ vehicleId, jobs: jobsOf(serviceType) }));
  const subquery = selectLastWithJobs(sql, getRequestField('vehicleId'), getRequestField('jobs'));
  return lookUpPoints<Pick<Service, 'date' | 'odometer'>>(sql, requests, subquery);
}

export async function saveService(sql: Sql, { receipts, ...service }: ServiceWithReceipts): Promise<void> {
  const row = toRow(service);
  await sql.insert(services).values(row).onConflictDoUpdate({ target: services.id, set: row });
  await setImages(sql, 'serviceId', service.id, receipts);
}

export async function addServices(sql: Sql, added: Service[]): Promise<void> {
  for (const batch of inBatches(added)) await sql.insert(services).values(batch.map(toRow));
}

export async function deleteService(sql: Sql, id: string): Promise<void> {
  await sql.delete(services).where(eq(services.id, id));
}
