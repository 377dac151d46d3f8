import { eq, isNotNull } from 'drizzle-orm/sql/expressions';

import { listImages } from '@/src/features/images/data/imageRepository';
import { images } from '@/src/features/images/data/tables';
import type { StoredImage } from '@/src/features/images/domain/StoredImage';
import type { Sql } from '@/src/infrastructure/database/Database';
import { ProblemError } from '@/src/shared/problem';

import { categoryOf, type Shot } from '../domain/choices';
import { MAX_PHOTOS, type ReportPhoto } from '../domain/Report';
import { noteEdit } from './draftRepository';
import { reports } from './tables';

/** Where picked photos go, and the item of the shot list that they answer. */
export interface PhotoTarget {
  reportId: string;
  shot: Shot | null;
}

export async function listPhotos(sql: Sql, reportId: string): Promise<ReportPhoto[]> {
  const rows = await listImages(sql, 'reportId', reportId);
  return rows.map((row) => ({ ...row, category: row.category ?? 'scene' }));
}

/** Refuses a report that is full. */
export async function findRoom(sql: Sql, reportId: string): Promise<{ free: number; position: number }> {
  const photos = await listPhotos(sql, reportId);
  if (photos.length >= MAX_PHOTOS) throw new ProblemError('accidents.photos.full', { limit: MAX_PHOTOS });
  return { free: MAX_PHOTOS - photos.length, position: (photos.at(-1)?.position ?? -1) + 1 };
}

export async function appendPhoto(sql: Sql, { reportId, shot }: PhotoTarget, image: StoredImage, now: Date) {
  await noteEdit(sql, reportId, now);
  const { position } = await findRoom(sql, reportId);
  await sql.insert(images).values({ ...image, reportId, position, shot, category: categoryOf(shot) });
}

export async function stopAwaitingPhotos(sql: Sql): Promise<void> {
  await sql.update(reports).set({ awaitedShot: null }).where(isNotNull(reports.awaitedShot));
}

export async function awaitPhotos(sql: Sql, { reportId, shot }: PhotoTarget): Promise<void> {
  await stopAwaitingPhotos(sql);
  await sql
    .update(reports)
    .set({ awaitedShot: shot ?? 'any' })
    .where(eq(reports.id, reportId));
}

export async function findAwaitingReport(sql: Sql): Promise<PhotoTarget | null> {
  const row = await sql
    .select({ reportId: reports.id, shot: reports.awaitedShot })
    .from(reports)
    .where(isNotNull(reports.awaitedShot))
    .get();
  return row ? { reportId: row.reportId, shot: row.shot === 'any' ? null : row.shot } : null;
}
