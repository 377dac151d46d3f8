import { Card } from '@/components/ui/Card';
import { Fold } from '@/components/ui/Fold';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import type { Day } from '@/src/shared/day';

import type { Statistics } from '../../application/statisticsApi';
import { lastTwelveMonths, spentIn, sumIn, yearsOf } from '../../domain/spending';
import { Figure } from '../components/Figure';
import { BarChart } from './BarChart';
import { FigureLine } from './FigureLine';

const MOST_BARS = 12;
const MOST_FULL_YEARS = 6;
const SERIES = [
  { name: 'service', color: 'accent' },
  { name: 'fuel', color: 'brandBorder' },
] as const;

/** By month, or over all time by year. */
export function SpendingCard({
  statistics,
  currency,
  today,
}: {
  statistics: Statistics;
  currency: string;
  today: Day;
}) {
  const { t, format } = useLocalizer();
  const { span } = statistics;
  const all = [...statistics.service, ...statistics.fuel];
  const periods =
    span === 'allTime'
      ? yearsOf(all, today).map((year, _, { length }) => ({
          key: year,
          name: year,
          label: length > MOST_FULL_YEARS ? year.slice(2) : year,
        }))
      : lastTwelveMonths(today).map((month) => ({
          key: month,
          name: format.month(month),
          label: format.month(month, 'narrow'),
        }));
  const bars = periods.slice(-MOST_BARS).map((period) => ({
    ...period,
    parts: SERIES.map(({ name }) => spentIn(period.key, currency, statistics[name]).minor),
  }));

  return (
    <Card>
      <Figure label={t(`maintenance.statistics.spent.${span}`)} value={format.money(sumIn(currency, all))} />
      <BarChart bars={bars} colors={SERIES.map(({ color }) => color)} height={120} />
      {SERIES.map(({ name, color }) => (
        <FigureLine
          key={name}
          swatch={color}
          label={t(`maintenance.statistics.${name}`)}
          value={format.money(sumIn(currency, statistics[name]))}
        />
      ))}
      <Fold label={t(`maintenance.statistics.spendingList.${span}`)}>
        {periods.map(({ key, name }) => (
          <FigureLine key={key} label={name} value={format.money(spentIn(key, currency, all))} />
        ))}
      </Fold>
    </Card>
  );
}
