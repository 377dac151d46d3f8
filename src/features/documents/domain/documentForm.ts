import { z } from 'zod/v3';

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

const createFieldError = (field: keyof DocumentInput, key: StringKey) => ({ path: [field], message: message(key) });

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
    .refine(
      ({ type, number, images }) => type !== 'license' || !!number || images.some(({ side }) => side === 'front'),
      createFieldError('number', 'documents.form.licenseNeeds'),
    )
    .refine(({ type, title }) => type !== 'other' || !!title, createFieldError('title', 'documents.form.titleRequired'))
    // A blank record would turn a "Missing" chip into "Valid".
    .refine(
      ({ type, number, issuer, claimsPhone, issuedOn, startsOn, expiresOn, images }) =>
        type === 'license' ||
        type === 'other' ||
        [number, issuer, claimsPhone, issuedOn, startsOn, expiresOn, ...images].some(Boolean),
      createFieldError('number', 'documents.form.blank'),
    )
    .refine(
      ({ issuedOn, expiresOn }) => inOrder(issuedOn, expiresOn),
      createFieldError('expiresOn', 'documents.form.expiresBeforeIssue'),
    )
    .refine(
      ({ startsOn, expiresOn }) => inOrder(startsOn, expiresOn),
      createFieldError('expiresOn', 'documents.form.expiresBeforeStart'),
    )
    // A renewal that never expires would silence every later warning.
    .refine(
      ({ expiresOn }) => !previous?.expiresOn || !!expiresOn,
      createFieldError('expiresOn', 'documents.form.renewalNeedsExpiry'),
    )
    .refine(
      ({ startsOn }) => inOrder(previous?.startsOn ?? previous?.issuedOn, startsOn),
      createFieldError('startsOn', 'documents.form.startsTooEarly'),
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
