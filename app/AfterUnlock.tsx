import { useHousekeeping } from '@/src/features/lock/presentation/hooks/useHousekeeping';

/** Work without a screen, mounted inside the navigation container for as long as the vault is open. */
export function AfterUnlock() {
  useHousekeeping();
  return null;
}
