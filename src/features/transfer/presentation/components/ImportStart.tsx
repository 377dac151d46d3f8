import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

export function ImportStart() {
  const { t } = useLocalizer();
  return (
    <>
      <EmptyState
        icon="tray-arrow-down"
        tone="green"
        title={t('transfer.start.title')}
        message={t('transfer.start.message')}
      />
      <RowGroup title={t('transfer.start.sources')}>
        <Row
          icon="cellphone-arrow-down"
          tone="blue"
          title={t('transfer.start.apps')}
          subtitle={t('transfer.start.appsHow')}
        />
        <Row icon="table" tone="green" title={t('transfer.start.own')} subtitle={t('transfer.start.ownHow')} />
      </RowGroup>
      <AppText variant="meta" color="secondary" align="center">
        {t('transfer.start.private')}
      </AppText>
    </>
  );
}
