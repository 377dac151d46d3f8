import type { StringKey } from '@/src/infrastructure/localization/keys';

import type { DocumentType, VaultDocument } from './VaultDocument';

/** The kind alone, which is all that may be said outside the vault. */
export const typeLabel = (type: DocumentType): StringKey => `documents.kinds.${type}.name`;

export const numberLabel = (type: DocumentType): StringKey => `documents.kinds.${type}.number`;

export function issuerLabel(type: DocumentType): StringKey {
  return type === 'insurance' || type === 'roadside' ? `documents.issuer.${type}` : 'documents.issuer.general';
}

/** Null for the kinds that have no number to call. */
export function phoneLabel(type: DocumentType): StringKey | null {
  return type === 'insurance' || type === 'roadside' ? `documents.phone.${type}` : null;
}

/** The driver's own title, or else the kind. */
export const documentTitle = (document: Pick<VaultDocument, 'type' | 'title'>, t: (key: StringKey) => string) =>
  document.title || t(typeLabel(document.type));
