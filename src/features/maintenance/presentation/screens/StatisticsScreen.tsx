import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BarHeader } from '@/components/ui/BarHeader';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Deferred } from '@/components/ui/Deferred';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Spinner } from '@/components/ui/Spinner';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import type { ScreenProps } from '@/src/infrastructure/navigation/routes';
import type { Day } from '@/src/shared/day';

import { type Span, type Statistics, useStatisticsQuery } from '../../application/statisticsApi';
import { totalsOf } from '../../domain/spending';
import { MileageCard } from '../charts/MileageCard';
import { RunningCosts } from '../charts/RunningCosts';
import { SpendingCard } from '../charts/SpendingCard';
import { TypesCard } from '../charts/TypesCard';
import { VehicleLine } from '../components/VehicleLine';

const SPANS: Span[] = ['twelveMonths', 'allTime'];

export function StatisticsScreen({ route }: ScreenProps<'Statistics'>) {
  const { t } = useLocalizer();
  const today = useToday();
  const [span, setSpan] = useState<Span>('twelveMonths');
  const [currency, setCurrency] = useState('');
  const query = useStatisticsQuery({ ...route.params, today, span });
  return (
    <Screen header={<BarHeader title={t('maintenance.statistics.title')} />}>
      <QueryView query={query}>
        {(statistics) => (
          <>
            <VehicleLine vehicle={statistics.vehicle} />
            <SegmentedControl<Span>
              label={t('maintenance.statistics.spans.label')}
              options={SPANS.map((value) => ({ value, label: t(`maintenance.statistics.spans.${value}`) }))}
              value={span}
              onChange={setSpan}
            />
            {statistics.span === span ? (
              <Charts statistics={statistics} today={today} chosen={currency} onChoose={setCurrency} />
            ) : (
              <Spinner />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

interface ChartsProps {
  statistics: Statistics;
  today: Day;
  /** A currency. The most used one is shown if nothing was spent in it. */
  chosen: string;
  onChoose(currency: string): void;
}

function Charts({ statistics, today, chosen, onChoose }: ChartsProps) {
  const { t, region } = useLocalizer();
  const totals = totalsOf([...statistics.service, ...statistics.fuel], region.currency);
  const total = totals.find(({ currency }) => currency === chosen) ?? totals[0];
  const hasTrend = statistics.trend.points.length > 1;

  if (!total && !hasTrend) {
    return (
      <EmptyState
        icon="chart-bar"
        tone="blue"
        title={t('maintenance.statistics.empty.title')}
        message={t('maintenance.statistics.empty.message')}
      />
    );
  }
  return (
    <>
      {total && totals.length > 1 && (
        <>
          <ChoiceChips<string>
            label={t('maintenance.fields.currency')}
            options={totals.map(({ currency }) => ({ value: currency, label: currency }))}
            value={total.currency}
            onChange={onChoose}
          />
          <AppText variant="meta" color="secondary">
            {t('maintenance.statistics.currenciesApart')}
          </AppText>
        </>
      )}
      {total && <SpendingCard statistics={statistics} currency={total.currency} today={today} />}
      <RunningCosts statistics={statistics} total={total} />
      <Deferred>
        {total && <TypesCard types={statistics.types} currency={total.currency} />}
        {hasTrend && <MileageCard statistics={statistics} />}
      </Deferred>
    </>
  );
}
