import { documentsInForce } from '@/src/features/documents/domain/renewals';
import { showsAtStop, type VaultDocument } from '@/src/features/documents/domain/VaultDocument';
import type { SlotImage } from '@/src/features/images/domain/slots';
import type { Garage } from '@/src/features/vehicles/domain/Garage';
import { isActive, type Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import type { Day } from '@/src/shared/day';

/** One vehicle's documents and the license. With no vehicle in the vault, the license alone. */
export interface StopPapers {
  vehicle: Vehicle | null;
  documents: VaultDocument[];
  images: Garage['documentImages'];
}

export type Stop = { papers: StopPapers; choices?: undefined } | { choices: Vehicle[]; papers?: undefined };

export type StopCard = VaultDocument & { images: SlotImage[] };

export function selectStopPapers(garage: Garage, vehicle: Vehicle | null): StopPapers {
  const documents = garage.documents.filter(({ vehicleId }) => vehicleId === null || vehicleId === vehicle?.id);
  const images = garage.documentImages.filter(({ documentId }) => documents.some(({ id }) => id === documentId));
  return { vehicle, documents, images };
}

/** Returns the papers of `vehicleId` or of the only active vehicle; otherwise, the vehicles to choose from. */
export function selectStop(garage: Garage, vehicleId?: string): Stop {
  const activeVehicles = garage.vehicles.filter(isActive);
  const requestedVehicle = activeVehicles.find(({ id }) => id === vehicleId);
  if (!requestedVehicle && activeVehicles.length > 1) return { choices: activeVehicles };
  return { papers: selectStopPapers(garage, requestedVehicle ?? activeVehicles[0] ?? null) };
}

export const stopCards = ({ vehicle, documents, images }: StopPapers, today: Day): StopCard[] =>
  documentsInForce(documents, vehicle?.id ?? null, today)
    .filter(showsAtStop)
    .map((document) => ({ ...document, images: images.filter(({ documentId }) => documentId === document.id) }));
