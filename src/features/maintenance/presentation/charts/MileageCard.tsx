import { Card } from '@/components/ui/Card';
import { Fold } from '@/components/ui/Fold';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import type { Statistics } from '../../application/statisticsApi';
import { Figure } from '../components/Figure';
import { FigureLine } from './FigureLine';
import { MileageChart } from './MileageChart';

export function MileageCard({ statistics: { span, trend, vehicle } }: { statistics: Statistics }) {
  const { t, format } = useLocalizer();
  return (
    <>
      <SectionHeading title={t('maintenance.statistics.mileage')} />
      <Card>
        <Figure
          label={t(`maintenance.statistics.driven.${span}`)}
          value={format.distance(trend.driven, vehicle.unit)}
        />
        <MileageChart points={trend.points} unit={vehicle.unit} height={120} />
        <Fold label={t('maintenance.statistics.mileageList')}>
          {trend.points.map(({ date, odometer }) => (
            <FigureLine
              key={`${date} ${odometer}`}
              label={format.day(date)}
              value={format.distance(odometer, vehicle.unit)}
            />
          ))}
        </Fold>
      </Card>
    </>
  );
}
