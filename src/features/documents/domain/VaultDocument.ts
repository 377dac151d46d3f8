import type { Day } from '@/src/shared/day';

/** Every vehicle needs these three, so only they can be missing. */
export const CORE_TYPES = ['license', 'registration', 'insurance'] as const;
export const DOCUMENT_TYPES = [...CORE_TYPES, 'inspection', 'roadside', 'other'] as const;

export type CoreType = (typeof CORE_TYPES)[number];
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const isCoreType = (type: DocumentType): type is CoreType => CORE_TYPES.some((core) => core === type);

/** What the driver enters. Blank text is the empty string. */
export interface DocumentDetails {
  type: DocumentType;
  /** The driver's own name for a document of type `other`. */
  title: string;
  number: string;
  issuer: string;
  /** The insurer's claims line, or the number to call for roadside assistance. */
  claimsPhone: string;
  issuedOn: Day | null;
  /** The day on which a renewal takes over. Null for a document that renews nothing. */
  startsOn: Day | null;
  expiresOn: Day | null;
  /** Asked only for the further kinds. See `showsAtStop`. */
  showAtStop: boolean;
  remindEnabled: boolean;
  remindLeadDays: number;
}

export interface VaultDocument extends DocumentDetails {
  id: string;
  /** Null for the license, which serves every vehicle. */
  vehicleId: string | null;
  /** Shared by a document and its renewals. */
  seriesId: string;
  /** The day on which the expiry, the reminder's toggle or its lead last changed. */
  remindSetOn: Day | null;
  notificationId: string | null;
  createdAt: string;
  updatedAt: string;
}

/** What the document form works on: a stored document, a new one, or the renewal of one. */
export type DocumentTarget =
  { documentId: string } | { type: DocumentType; vehicleId: string | null } | { renewsId: string };

export const servesVehicle = (document: Pick<VaultDocument, 'vehicleId'>, vehicleId: string | null) =>
  document.vehicleId === null || document.vehicleId === vehicleId;

export const showsAtStop = (document: Pick<VaultDocument, 'type' | 'showAtStop'>) =>
  isCoreType(document.type) || document.showAtStop;
