import { daysBetween, type Day } from '@/src/shared/day';

export type DocumentStatus = 'valid' | 'expiring' | 'expired' | 'missing';

const EXPIRING_WITHIN_DAYS = 30;

/** Of one document on its own. `standingsOn` also takes its renewals into account. */
export function documentStatus(document: { expiresOn: Day | null } | undefined, today: Day): DocumentStatus {
  if (!document) return 'missing';
  if (!document.expiresOn) return 'valid';
  if (document.expiresOn < today) return 'expired';
  return daysBetween(today, document.expiresOn) <= EXPIRING_WITHIN_DAYS ? 'expiring' : 'valid';
}
