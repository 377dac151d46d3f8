import { useKept } from '@/src/infrastructure/navigation/useRouteMemory';
import { removeFilesWithoutRow } from '@/src/infrastructure/vault/fileCleanup';
import { useServices } from '@/src/infrastructure/vault/ServicesContext';
import { ignore } from '@/src/shared/queue';

/** Ids of the images sealed on this screen. Those that were never saved are removed when the driver leaves it. */
export function useUnsavedImages(): Set<string> {
  const { session } = useServices();
  return useKept(
    'unsavedImages',
    () => new Set<string>(),
    (ids) =>
      void session
        .vault()
        .then((vault) => removeFilesWithoutRow(vault, [...ids]))
        .catch(ignore),
  );
}
