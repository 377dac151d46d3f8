import type { VaultDocument } from '@/src/features/documents/domain/VaultDocument';
import type { SlotImage } from '@/src/features/images/domain/slots';

import type { Vehicle } from './Vehicle';

/** Every vehicle and document, archived and past ones too. */
export interface Garage {
  vehicles: Vehicle[];
  documents: VaultDocument[];
  documentImages: (SlotImage & { documentId: string | null })[];
}
