import { asc, desc, eq } from 'drizzle-orm/sql/expressions';
import { sql as raw } from 'drizzle-orm/sql/sql';

import { emptySketch } from '@/src/features/diagrams/domain/Sketch';
import type { Sql } from '@/src/infrastructure/database/Database';
import { found } from '@/src/shared/problem';

import { fieldsOf } from '../domain/fieldsOf';
import { PARTY_KINDS, partySchema, type PartyList } from '../domain/Party';
import type { Report, ReportDetails, ReportSummary } from '../domain/Report';
import { listPhotos } from './photoRepository';
import { parties, reports, sketches } from './tables';

const SUMMARY = {
  id: reports.id,
  status: reports.status,
  currentStep: reports.currentStep,
  occurredAt: reports.occurredAt,
  address: reports.address,
};

/** The latest accident first. */
export function listReports(sql: Sql): Promise<ReportSummary[]> {
  const instant = raw`julianday(coalesce(${reports.occurredAt}, ${reports.createdAt}))`;
  return sql
    .select(SUMMARY)
    .from(reports)
    .orderBy(desc(instant), desc(raw`rowid`));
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
