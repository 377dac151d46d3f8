import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import type { Money } from '@/src/shared/money';

import type { Statistics } from '../../application/statisticsApi';
import { costPerDistance } from '../../domain/spending';
import { Amount } from '../components/Amount';
import { ENTRY_LOOKS } from '../serviceLook';
import { economyText } from '../wording';

/** The cost of a mile or a kilometer, and the economy of each tank. */
export function RunningCosts({ statistics, total }: { statistics: Statistics; total?: Money }) {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { trend, stretches, vehicle } = statistics;
  const rate = total && costPerDistance(total, trend.driven);
  if (!rate && stretches.length === 0) return null;
  return (
    <RowGroup>
      {rate && (
        <Row
          icon="cash"
          tone="green"
          title={
            rate.distance === 1
              ? t(`maintenance.statistics.costPer.${vehicle.unit}`)
              : t('maintenance.statistics.costPer.distance', { distance: format.distance(rate.distance, vehicle.unit) })
          }
          subtitle={t('maintenance.statistics.costOver', {
            cost: format.money(total),
            distance: format.distance(trend.driven, vehicle.unit),
          })}
          trailing={<Amount text={format.money(rate.cost)} />}
        />
      )}
      {stretches.map((stretch) => (
        <Row
          key={stretch.fuelUnit}
          {...ENTRY_LOOKS.fillUp}
          title={t('maintenance.statistics.economy')}
          subtitle={t('maintenance.statistics.economyOver', {
            distance: format.distance(stretch.distance, vehicle.unit),
          })}
          trailing={<Amount text={economyText(localizer, stretch, vehicle.unit)} />}
        />
      ))}
    </RowGroup>
  );
}
