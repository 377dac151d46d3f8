import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { SheetOption } from '@/components/ui/SheetOption';
import { TransferOptions } from '@/src/features/transfer/presentation/components/TransferOptions';
import { type Vehicle, vehicleTitle } from '@/src/features/vehicles/domain/Vehicle';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

export function MoreButton({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  function go(screen: 'Statistics' | 'ServiceHistory') {
    close();
    navigation.navigate(screen, { vehicleId: vehicle.id });
  }

  return (
    <>
      <IconButton icon="dots-horizontal" color="primary" label={t('maintenance.more')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={vehicleTitle(vehicle)} onClose={close}>
        <SheetOption
          icon="chart-bar"
          tone="blue"
          title={t('maintenance.statistics.title')}
          subtitle={t('maintenance.statistics.about')}
          onPress={() => go('Statistics')}
        />
        <SheetOption
          icon="file-document"
          tone="purple"
          title={t('history.entry')}
          subtitle={t('history.about')}
          onPress={() => go('ServiceHistory')}
        />
        <TransferOptions vehicleId={vehicle.id} onDone={close} />
      </Sheet>
    </>
  );
}
