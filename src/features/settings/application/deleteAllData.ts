import { removeEveryAlert } from '@/src/features/reminders/application/reconciler';
import type { Services } from '@/src/infrastructure/vault/Services';

/** The vault goes first, so that a failure to erase it leaves its reminders in place. */
export async function deleteAllData({ device, session }: Services, resetPreferences: () => Promise<void>) {
  await session.erase();
  // Neither holds anything private, and the empty vault cancels any alert that is left.
  await Promise.allSettled([removeEveryAlert(device), resetPreferences()]);
}
