import type { Localizer } from '@/src/infrastructure/localization/createLocalizer';
import { daysBetween, type Day } from '@/src/shared/day';

import { documentTitle } from '../domain/labels';
import { documentStatus } from '../domain/status';
import type { VaultDocument } from '../domain/VaultDocument';

/** As in "20 days left" or "Until Aug 31, 2027". */
export function validityLine(
  document: Pick<VaultDocument, 'startsOn' | 'expiresOn'>,
  today: Day,
  { t, format }: Localizer,
) {
  const { startsOn, expiresOn } = document;
  if (startsOn && startsOn > today) return t('documents.validity.starts', { date: format.day(startsOn) });
  if (!expiresOn) return t('documents.validity.noExpiry');
  const status = documentStatus(document, today);
  const date = format.day(expiresOn);
  if (status === 'expired') return t('documents.validity.ended', { date });
  if (status === 'valid') return t('documents.validity.until', { date });
  if (expiresOn === today) return t('documents.validity.today');
  return t('documents.validity.daysLeft', { count: daysBetween(today, expiresOn) });
}

/** As in "Insurance expires in 20 days". */
export function expirySentence(document: VaultDocument, today: Day, { t }: Localizer) {
  const values = { document: documentTitle(document, t) };
  const status = documentStatus(document, today);
  if (status === 'expired') return t('documents.expiry.past', values);
  if (status === 'valid' || !document.expiresOn) return t('documents.expiry.later', values);
  if (document.expiresOn === today) return t('documents.expiry.today', values);
  return t('documents.expiry.inDays', { ...values, count: daysBetween(today, document.expiresOn) });
}
