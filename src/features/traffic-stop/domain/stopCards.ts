import { documentsInForce } from '@/src/features/documents/domain/renewals';
import { showsAtStop, type VaultDocument } from '@/src/features/documents/domain/VaultDocument';
import type { SlotImage } from '@/src/features/images/domain/slots';
import type { Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import type { Day } from '@/src/shared/day';

/** One vehicle's documents and the license. With no vehicle in the vault, the license alone. */
export interface StopPapers {
  vehicle: Vehicle | null;
  documents: VaultDocument[];
  images: (SlotImage & { documentId: string | null })[];
}

export type Stop = { papers: StopPapers; choices?: undefined } | { choices: Vehicle[]; papers?: undefined };

export type StopCard = VaultDocument & { images: SlotImage[] };

export const stopCards = ({ vehicle, documents, images }: StopPapers, today: Day): StopCard[] =>
  documentsInForce(documents, vehicle?.id ?? null, today)
    .filter(showsAtStop)
    .map((document) => ({ ...document, images: images.filter(({ documentId }) => documentId === document.id) }));
