import type { ListCard } from '@/components/ui/ListCard';
import type { Row } from '@/components/ui/Row';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';
import type { DistanceUnit } from '@/src/shared/distance';
import { dotted } from '@/src/shared/dotted';

import type { ListedService } from '../../domain/LogEntry';
import { serviceLook } from '../serviceLook';
import { costText, odometerText, spoken } from '../wording';
import { Amount } from './Amount';

interface ServiceItemProps {
  as: typeof ListCard | typeof Row;
  service: ListedService;
  unit: DistanceUnit;
  /** Short beneath a heading that gives the year. */
  dayLength: 'short' | 'medium';
}

export function ServiceItem({ as: Item, service, unit, dayLength }: ServiceItemProps) {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const navigation = useAppNavigation();
  const { id, vehicleId, serviceType, date, hasReceipt } = service;
  const odometer = odometerText(localizer, service.odometer, unit);
  const cost = costText(localizer, service);
  const subtitle = dotted(format.day(date, dayLength), odometer);
  return (
    <Item
      {...serviceLook(serviceType)}
      title={serviceType}
      subtitle={subtitle}
      label={spoken(serviceType, subtitle, cost, hasReceipt && t('maintenance.service.hasReceipt'))}
      trailing={(cost || hasReceipt) && <Amount text={cost} hasReceipt={hasReceipt} />}
      onPress={() => navigation.navigate('ServiceForm', { vehicleId, serviceId: id })}
    />
  );
}
