import { listDocuments } from '@/src/features/documents/data/documentRepository';
import { listImages } from '@/src/features/images/data/imageRepository';
import type { Sql } from '@/src/infrastructure/database/Database';

import type { Garage } from '../domain/Garage';
import { listVehicles } from './vehicleRepository';

export async function readGarage(sql: Sql): Promise<Garage> {
  return {
    vehicles: await listVehicles(sql, { withArchived: true }),
    documents: await listDocuments(sql),
    documentImages: await listImages(sql, 'documentId'),
  };
}
