import { listImages } from '@/src/features/images/data/imageRepository';
import { readSettings } from '@/src/features/settings/data/settingsRepository';
import { getVehicle } from '@/src/features/vehicles/data/vehicleRepository';
import type { Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import type { Sql } from '@/src/infrastructure/database/Database';
import type { Day } from '@/src/shared/day';

import { getDocument, listDocuments, listSeries } from '../data/documentRepository';
import { documentInput, renewalInput, type DocumentInput } from '../domain/documentForm';
import { paperOf } from '../domain/papers';
import { inSeries, standingsOn } from '../domain/renewals';
import { DOCUMENT_TYPES, type DocumentTarget, type DocumentType, type VaultDocument } from '../domain/VaultDocument';

export interface DocumentFormStart {
  initial: DocumentInput;
  vehicle?: Vehicle;
  stored?: VaultDocument;
  /** The document that this one renews. */
  previous?: VaultDocument;
  /** The document that renews this one. */
  renewal?: VaultDocument;
  /** The types that a new document can take. */
  openTypes?: DocumentType[];
}

export async function readDocumentFormStart(sql: Sql, target: DocumentTarget, today: Day): Promise<DocumentFormStart> {
  const vehicleOf = ({ vehicleId }: { vehicleId: string | null }) =>
    vehicleId ? getVehicle(sql, vehicleId) : undefined;

  if ('documentId' in target) {
    const stored = await getDocument(sql, target.documentId);
    const series = inSeries(await listSeries(sql, stored.seriesId)).flat();
    const place = series.findIndex(({ id }) => id === stored.id);
    const initial = documentInput(stored, await listImages(sql, 'documentId', stored.id));
    return {
      initial,
      stored,
      vehicle: await vehicleOf(stored),
      previous: series[place - 1],
      renewal: series[place + 1],
    };
  }

  if ('renewsId' in target) {
    const previous = await getDocument(sql, target.renewsId);
    return { initial: renewalInput(previous, today), previous, vehicle: await vehicleOf(previous) };
  }

  const initial = documentInput({ type: target.type, remindLeadDays: (await readSettings(sql)).defaultLeadDays });
  const vehicle = await vehicleOf(target);
  if (!vehicle) return { initial };
  const standings = standingsOn(await listDocuments(sql, vehicle.id), today);
  return {
    initial,
    vehicle,
    openTypes: DOCUMENT_TYPES.filter((type) => !paperOf(standings, type, vehicle.id).standing),
  };
}
