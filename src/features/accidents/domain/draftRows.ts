import type { z } from 'zod/v3';

import { fieldsOf } from './fieldsOf';
import { PARTY_KINDS, PARTY_LISTS, partySchema, type Party, type PartyList } from './Party';
import {
  contentSchema,
  detailsSchema,
  photoLabelSchema,
  type PhotoLabel,
  type ReportContent,
  type ReportDetails,
  type ReportPhoto,
} from './Report';

type PartyKind = (typeof PARTY_KINDS)[PartyList];

/** One stored row of a draft, with all its fields or only those that changed. */
export type DraftRow = { id: string } & (
  | { table: 'details'; fields: Partial<ReportDetails> }
  | { table: 'sketch'; fields: { drawing: ReportContent['sketch'] } }
  | { table: 'party'; kind: PartyKind; fields: Partial<Party & { position: number }> }
  | { table: 'photo'; fields: Partial<PhotoLabel & { position: number }> }
);

export interface DraftChanges {
  changed: DraftRow[];
  removed: DraftRow[];
  /** How many entries are over their limit. Each keeps its stored value, and holds up no other. */
  refused: number;
}

const RULES: Record<DraftRow['table'], Record<string, z.ZodType>> = {
  details: detailsSchema.shape,
  sketch: { drawing: contentSchema.shape.sketch },
  party: partySchema.shape,
  photo: photoLabelSchema.shape,
};

export const contentRows = (content: ReportContent): DraftRow[] => [
  { table: 'details', id: 'details', fields: fieldsOf(detailsSchema, content) },
  { table: 'sketch', id: 'sketch', fields: { drawing: content.sketch } },
  ...PARTY_LISTS.flatMap((list) =>
    content[list].map((party, position): DraftRow => ({
      table: 'party',
      id: party.id,
      kind: PARTY_KINDS[list],
      fields: { ...fieldsOf(partySchema, party), position },
    })),
  ),
];

export const photoRow = (photo: ReportPhoto, position: number): DraftRow => ({
  table: 'photo',
  id: photo.id,
  fields: { ...fieldsOf(photoLabelSchema, photo), position },
});

/** What the disk is known to hold of a draft, so that a save writes only the difference. */
export function createStoredRows() {
  // Values are kept as JSON, since the form changes its own in place.
  const stored = new Map<string, { row: DraftRow; values: Map<string, string> }>();

  function valuesOf(row: DraftRow) {
    const entry = stored.get(row.id) ?? { row, values: new Map<string, string>() };
    stored.set(row.id, entry);
    return entry.values;
  }

  return {
    compare(rows: DraftRow[]): DraftChanges {
      let refused = 0;
      const changed = rows.flatMap((row) => {
        const differs = (name: string, value: unknown) =>
          stored.get(row.id)?.values.get(name) !== JSON.stringify(value);
        const fields = Object.entries(row.fields).flatMap(([name, typed]) => {
          if (!differs(name, typed)) return [];
          const { success, data } = RULES[row.table][name]?.safeParse(typed) ?? { success: true, data: typed };
          if (!success) refused += 1;
          return success && differs(name, data) ? [[name, data]] : [];
        });
        return fields.length > 0 ? [{ ...row, fields: Object.fromEntries(fields) }] : [];
      });
      const present = new Set(rows.map(({ id }) => id));
      const removed = [...stored.values()].map(({ row }) => row).filter(({ id }) => !present.has(id));
      return { changed, removed, refused };
    },
    noteStored(row: DraftRow) {
      for (const [name, value] of Object.entries(row.fields)) valuesOf(row).set(name, JSON.stringify(value));
    },
    /** A write that reported failure may still have reached the disk. */
    noteUncertain(row: DraftRow) {
      for (const name of Object.keys(row.fields)) valuesOf(row).delete(name);
    },
    noteRemoved: (row: DraftRow) => stored.delete(row.id),
  };
}
