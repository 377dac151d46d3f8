import { listDocuments } from '@/src/features/documents/data/documentRepository';
import { listImages } from '@/src/features/images/data/imageRepository';
import { listVehicles } from '@/src/features/vehicles/data/vehicleRepository';
import type { Sql } from '@/src/infrastructure/database/Database';

import type { Stop } from '../domain/stopCards';

/** The papers of the named or only vehicle, or else the vehicles to choose from. */
export async function readStop(sql: Sql, vehicleId?: string): Promise<Stop> {
  const vehicles = await listVehicles(sql);
  const named = vehicles.find(({ id }) => id === vehicleId);
  if (!named && vehicles.length > 1) return { choices: vehicles };

  const vehicle = named ?? vehicles[0] ?? null;
  const documents = await listDocuments(sql, vehicle?.id);
  const documentIds = documents.map(({ id }) => id);
  return { papers: { vehicle, documents, images: await listImages(sql, 'documentId', documentIds) } };
}
