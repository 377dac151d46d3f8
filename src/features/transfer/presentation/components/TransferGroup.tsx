import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { useTransferEntries } from '../hooks/useTransferEntries';

/** For Settings, where an export holds every vehicle. */
export function TransferGroup() {
  const { t } = useLocalizer();
  const { looks, openImport, shareExport } = useTransferEntries();
  return (
    <RowGroup title={t('transfer.group')}>
      <Row {...looks.import} onPress={() => openImport()} />
      <Row {...looks.export} subtitle={t('transfer.export.aboutAll')} onPress={() => shareExport()} />
    </RowGroup>
  );
}
