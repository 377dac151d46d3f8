import { Button } from '@/components/ui/Button';

import { useTransferEntries } from '../hooks/useTransferEntries';

export function ImportButton({ vehicleId }: { vehicleId?: string }) {
  const { looks, openImport } = useTransferEntries();
  return (
    <Button variant="text" icon={looks.import.icon} label={looks.import.title} onPress={() => openImport(vehicleId)} />
  );
}
