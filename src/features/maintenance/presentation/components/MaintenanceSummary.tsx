import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { isActive, type Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';

import { useDueServicesQuery, useLastServiceQuery } from '../../application/schedulesApi';
import { mostPressingFirst, needsAttention } from '../../domain/due';
import { formatDueServiceLabel, standingText } from '../dueWording';
import { useAddRecord } from '../hooks/useAddRecord';
import { useOpenMaintenance } from '../hooks/useOpenMaintenance';
import { ENTRY_LOOKS, serviceLook } from '../serviceLook';
import { DueChip } from './DueChip';
import { ServiceItem } from './ServiceItem';

/** A section of the vehicle's page: the last service, and what is due or comes next. */
export function MaintenanceSummary({ vehicle }: { vehicle: Vehicle }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const today = useToday();
  const add = useAddRecord(vehicle.id);
  const open = useOpenMaintenance();
  const lastServiceQuery = useLastServiceQuery(vehicle.id);
  const dueServicesQuery = useDueServicesQuery();
  const lastService = lastServiceQuery.currentData;
  const allDueServices = dueServicesQuery.data;
  if (lastService === undefined || allDueServices === undefined) {
    const failedQuery = lastServiceQuery.error ? lastServiceQuery : dueServicesQuery;
    return (
      <ProblemBanner error={failedQuery.error} action={{ label: t('common.retry'), onPress: failedQuery.refetch }} />
    );
  }

  const dueServices = allDueServices.filter((service) => service.vehicle.id === vehicle.id);
  const ranked = isActive(vehicle) ? mostPressingFirst(dueServices, today) : [];
  const shown = ranked.filter((service, index) => index === 0 || needsAttention(service));
  return (
    <RowGroup title={t('shell.tabs.maintenance')}>
      {lastService ? (
        <ServiceItem as={Row} service={lastService} unit={vehicle.unit} dayLength="medium" />
      ) : (
        <Row
          {...ENTRY_LOOKS.service}
          title={t('maintenance.service.add')}
          subtitle={t('maintenance.service.empty.title')}
          onPress={add.service}
        />
      )}
      {shown.map((service) => {
        const subtitle = standingText(localizer, service);
        return (
          <Row
            key={service.schedule.id}
            {...serviceLook(service.schedule.serviceType)}
            title={service.schedule.serviceType}
            subtitle={subtitle}
            label={formatDueServiceLabel(localizer, service, subtitle)}
            trailing={service.standing && <DueChip status={service.standing.status} />}
            onPress={() => open(vehicle.id, 'schedule')}
          />
        );
      })}
      <Row icon="history" tone="gray" title={t('maintenance.seeAll')} onPress={() => open(vehicle.id, 'service')} />
    </RowGroup>
  );
}
