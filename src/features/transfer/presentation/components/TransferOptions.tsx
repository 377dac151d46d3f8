import { SheetOption } from '@/components/ui/SheetOption';

import { useTransferEntries } from '../hooks/useTransferEntries';

/** For a sheet about one vehicle. `onDone` closes it. */
export function TransferOptions({ vehicleId, onDone }: { vehicleId: string; onDone(): void }) {
  const { looks, openImport, shareExport } = useTransferEntries();
  return (
    <>
      <SheetOption
        {...looks.import}
        onPress={() => {
          onDone();
          openImport(vehicleId);
        }}
      />
      <SheetOption {...looks.export} onPress={() => shareExport(vehicleId).finally(onDone)} />
    </>
  );
}
