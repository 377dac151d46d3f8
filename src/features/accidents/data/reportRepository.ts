import { asc, eq } from 'drizzle-orm/sql/expressions';

import { emptySketch } from '@/src/features/diagrams/domain/Sketch';
import { listImages } from '@/src/features/images/data/imageRepository';
import type { Sql } from '@/src/infrastructure/database/Database';
import { found } from '@/src/shared/problem';

import { fieldsOf } from '../domain/fieldsOf';
import { PARTY_KINDS, partySchema, type PartyList } from '../domain/Party';
import type { Report, ReportDetails, ReportPhoto } from '../domain/Report';
import { parties, reports, sketches } from './tables';

export async function listPhotos(sql: Sql, reportId: string): Promise<ReportPhoto[]> {
  const rows = await listImages(sql, 'reportId', reportId);
  return rows.map((row) => ({ ...row, category: row.category ?? 'scene' }));
}

export async function readReport(sql: Sql, id: string): Promise<Report> {
  const { earlierSharedAt, awaitedShot, ...report } = found(
    await sql.select().from(reports).where(eq(reports.id, id)).get(),
  );
  const people = await sql.select().from(parties).where(eq(parties.reportId, id)).orderBy(asc(parties.position));
  const sketch = await sql.select().from(sketches).where(eq(sketches.reportId, id)).get();
  const peopleIn = (list: PartyList) =>
    people.filter(({ kind }) => kind === PARTY_KINDS[list]).map((row) => fieldsOf(partySchema, row));
  return {
    ...report,
    drivers: peopleIn('drivers'),
    witnesses: peopleIn('witnesses'),
    passengers: peopleIn('passengers'),
    sketch: sketch?.drawing ?? emptySketch,
    photos: await listPhotos(sql, id),
  };
}

export async function insertReport(sql: Sql, id: string, details: Partial<ReportDetails>, now: Date): Promise<void> {
  await sql.insert(reports).values({ ...details, id, createdAt: now.toISOString(), updatedAt: now.toISOString() });
}

/** Takes its people, sketch and photos along. */
export async function deleteReport(sql: Sql, id: string): Promise<void> {
  await sql.delete(reports).where(eq(reports.id, id));
}
