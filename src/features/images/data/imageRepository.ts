import { and, asc, eq, inArray, isNotNull, notInArray } from 'drizzle-orm/sql/expressions';

import type { Sql } from '@/src/infrastructure/database/Database';

import type { StoredImage } from '../domain/StoredImage';
import { images } from './tables';

type OwnerColumn = 'documentId' | 'serviceId' | 'reportId';

export type ImageRow = typeof images.$inferSelect;

type Attachment = StoredImage & Partial<Pick<ImageRow, 'side' | 'caption' | 'category' | 'shot'>>;

/** The images of the given owners, or without an id of every owner of that kind, in their order. */
export function listImages(sql: Sql, owner: OwnerColumn, ownerIds?: string | string[]): Promise<ImageRow[]> {
  return sql
    .select()
    .from(images)
    .where(ownerIds === undefined ? isNotNull(images[owner]) : inArray(images[owner], [ownerIds].flat()))
    .orderBy(asc(images.position));
}

/** Makes these, in this order, the owner's only images. The vault removes the others' files after the commit. */
export async function setImages(
  sql: Sql,
  owner: OwnerColumn,
  ownerId: string,
  attachments: Attachment[],
): Promise<void> {
  const ids = attachments.map((image) => image.id);
  await sql.delete(images).where(and(eq(images[owner], ownerId), notInArray(images.id, ids)));
  for (const [position, image] of attachments.entries()) {
    const { side, caption, category, shot } = image;
    await sql
      .insert(images)
      .values({ ...image, [owner]: ownerId, position })
      .onConflictDoUpdate({ target: images.id, set: { position, side, caption, category, shot } });
  }
}
