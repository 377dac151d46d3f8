import type { RowContentProps } from '@/components/ui/RowContent';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';
import { useServices } from '@/src/infrastructure/vault/ServicesContext';

import { exportHistory } from '../../application/exportHistory';

/** The two ways in, which look the same wherever they are offered. */
export function useTransferEntries() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useAppNavigation();
  const services = useServices();
  const looks = {
    import: {
      icon: 'tray-arrow-down',
      tone: 'green',
      title: t('transfer.import.title'),
      subtitle: t('transfer.import.about'),
    },
    export: {
      icon: 'tray-arrow-up',
      tone: 'orange',
      title: t('transfer.export.title'),
      subtitle: t('transfer.export.about'),
    },
  } satisfies Record<string, RowContentProps>;
  return {
    looks,
    openImport: (vehicleId?: string) => navigation.navigate('ImportHistory', { vehicleId }),
    shareExport: (vehicleId?: string) => exportHistory(services, localizer, vehicleId),
  };
}
