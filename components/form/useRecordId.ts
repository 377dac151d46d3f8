import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useKept } from '@/src/infrastructure/navigation/useRouteMemory';

/** A new record keeps one id while its form is open, so that saving again never adds it twice. */
export function useRecordId(saved?: { id: string } | null): string {
  const { cipher } = useDevice();
  return useKept('recordId', () => saved?.id ?? cipher.randomId());
}
