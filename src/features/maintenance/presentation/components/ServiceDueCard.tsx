import { ListCard } from '@/components/ui/ListCard';
import { vehicleTitle } from '@/src/features/vehicles/domain/Vehicle';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import { dotted } from '@/src/shared/dotted';

import { useDueServicesQuery } from '../../application/schedulesApi';
import { mostPressingFirst, needsAttention } from '../../domain/due';
import { formatDueServiceLabel, standingText } from '../dueWording';
import { useOpenMaintenance } from '../hooks/useOpenMaintenance';
import { serviceLook } from '../serviceLook';
import { DueChip } from './DueChip';

/** The most pressing service of any vehicle. Draws nothing while none is due soon. */
export function ServiceDueCard() {
  const localizer = useLocalizer();
  const today = useToday();
  const open = useOpenMaintenance();
  const { data = [] } = useDueServicesQuery();
  const [first, ...others] = mostPressingFirst(data, today).filter(needsAttention);
  if (!first?.standing) return null;

  const { schedule, vehicle, standing } = first;
  const more = others.length > 0 && localizer.t('maintenance.due.more', { count: others.length });
  const subtitle = dotted(vehicleTitle(vehicle), standingText(localizer, first), more);
  return (
    <ListCard
      {...serviceLook(schedule.serviceType)}
      tileSize={40}
      title={schedule.serviceType}
      subtitle={subtitle}
      label={formatDueServiceLabel(localizer, first, subtitle)}
      trailing={<DueChip status={standing.status} />}
      onPress={() => open(vehicle.id, 'schedule')}
    />
  );
}
