import * as z from 'zod/mini';

import { imageList, type SlotImage } from '@/src/features/images/domain/slots';
import type { StringKey } from '@/src/infrastructure/localization/keys';
import { plusDays, type Day } from '@/src/shared/day';
import { message, optionalDay, optionalText } from '@/src/shared/fieldRules';

import { phoneLabel } from './labels';
import { DOCUMENT_TYPES, type DocumentDetails, type DocumentType } from './VaultDocument';

/** For every kind but the license, which has a front and a back. */
export const MAX_DOCUMENT_IMAGES = 4;

export interface DocumentInput extends DocumentDetails {
  images: SlotImage[];
}

const inOrder = (earlier: Day | null | undefined, later: Day | null) => !earlier || !later || earlier <= later;

const rule = (field: keyof DocumentInput, otherwise: StringKey, holds: (values: DocumentInput) => boolean) =>
  z.refine<DocumentInput>(holds, { path: [field], error: message(otherwise) });

/** `previous` is the document that this one renews. */
export const documentSchema = (previous?: Pick<DocumentDetails, 'startsOn' | 'issuedOn' | 'expiresOn'>) =>
  z
    .object({
      type: z.enum(DOCUMENT_TYPES),
      title: optionalText('nickname'),
      images: imageList(),
      number: optionalText(),
      issuer: optionalText(),
      claimsPhone: optionalText(),
      issuedOn: optionalDay(),
      startsOn: optionalDay(),
      expiresOn: optionalDay(),
      showAtStop: z.boolean(),
      remindEnabled: z.boolean(),
      remindLeadDays: z.number(),
    })
    .check(
      rule(
        'number',
        'documents.form.licenseNeeds',
        ({ type, number, images }) => type !== 'license' || !!number || images.some(({ side }) => side === 'front'),
      ),
      rule('title', 'documents.form.titleRequired', ({ type, title }) => type !== 'other' || !!title),
      // A blank record would turn a "Missing" chip into "Valid".
      rule(
        'number',
        'documents.form.blank',
        ({ type, number, issuer, claimsPhone, issuedOn, startsOn, expiresOn, images }) =>
          type === 'license' ||
          type === 'other' ||
          [number, issuer, claimsPhone, issuedOn, startsOn, expiresOn, ...images].some(Boolean),
      ),
      rule('expiresOn', 'documents.form.expiresBeforeIssue', ({ issuedOn, expiresOn }) => inOrder(issuedOn, expiresOn)),
      rule('expiresOn', 'documents.form.expiresBeforeStart', ({ startsOn, expiresOn }) => inOrder(startsOn, expiresOn)),
      // A renewal that never expires would silence every later warning.
      rule('expiresOn', 'documents.form.renewalNeedsExpiry', ({ expiresOn }) => !previous?.expiresOn || !!expiresOn),
      rule('startsOn', 'documents.form.startsTooEarly', ({ startsOn }) =>
        inOrder(previous?.startsOn ?? previous?.issuedOn, startsOn),
      ),
    );

/** The fields that a type does not show. They are emptied, so that nothing unseen is saved. */
export const fieldsDroppedBy = (type: DocumentType): ('title' | 'claimsPhone')[] => [
  ...(type === 'other' ? [] : (['title'] as const)),
  ...(phoneLabel(type) ? [] : (['claimsPhone'] as const)),
];

export const documentInput = (
  document: Partial<DocumentDetails> & Pick<DocumentDetails, 'type' | 'remindLeadDays'>,
  images: SlotImage[] = [],
): DocumentInput => ({
  type: document.type,
  title: document.title ?? '',
  images,
  number: document.number ?? '',
  issuer: document.issuer ?? '',
  claimsPhone: document.claimsPhone ?? '',
  issuedOn: document.issuedOn ?? null,
  startsOn: document.startsOn ?? null,
  expiresOn: document.expiresOn ?? null,
  showAtStop: document.showAtStop ?? false,
  remindEnabled: document.remindEnabled ?? true,
  remindLeadDays: document.remindLeadDays,
});

/** Keeps the issuer, the number and the reminder. It starts when the previous one runs out, or today if it has. */
export function renewalInput(previous: DocumentDetails, today: Day): DocumentInput {
  const { type, expiresOn } = previous;
  // A new license replaces the old one at once.
  const startsOn = type !== 'license' && expiresOn && expiresOn >= today ? plusDays(expiresOn, 1) : today;
  return documentInput({ ...previous, startsOn, issuedOn: null, expiresOn: null });
}
