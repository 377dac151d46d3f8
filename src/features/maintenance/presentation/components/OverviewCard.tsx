import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';
import { spacing } from '@/src/infrastructure/theme/tokens';
import { dotted } from '@/src/shared/dotted';

import { useStatisticsQuery } from '../../application/statisticsApi';
import { lastTwelveMonths, spentIn, totalsOf } from '../../domain/spending';
import { BarChart } from '../charts/BarChart';
import { MileageChart } from '../charts/MileageChart';
import { spoken } from '../wording';
import { Figure } from './Figure';

/** The last twelve months at a glance, which leads to the statistics. Draws nothing until there is something to chart. */
export function OverviewCard({ vehicle, section }: { vehicle: Vehicle; section: 'service' | 'mileage' }) {
  const { t, format, region } = useLocalizer();
  const today = useToday();
  const { currentData: overview } = useStatisticsQuery({ vehicleId: vehicle.id, today, span: 'twelveMonths' });
  if (!overview) return null;

  if (section === 'mileage') {
    const { driven, points } = overview.trend;
    if (points.length < 2) return null;
    return (
      <Teaser
        vehicleId={vehicle.id}
        label={t('maintenance.statistics.driven.twelveMonths')}
        value={format.distance(driven, vehicle.unit)}
      >
        <MileageChart points={points} height={CHART_HEIGHT} />
      </Teaser>
    );
  }

  const [total, ...foreign] = totalsOf(overview.service, region.currency);
  if (!total) return null;
  const bars = lastTwelveMonths(today).map((month) => ({
    key: month,
    label: format.month(month, 'narrow'),
    parts: [spentIn(month, total.currency, overview.service).minor],
  }));
  return (
    <Teaser
      vehicleId={vehicle.id}
      label={t('maintenance.statistics.spentOnService')}
      value={format.money(total)}
      note={
        foreign.length > 0
          ? t('maintenance.statistics.alsoSpent', { amounts: dotted(...foreign.map(format.money)) })
          : ''
      }
    >
      <BarChart bars={bars} colors={['accent']} height={CHART_HEIGHT} />
    </Teaser>
  );
}

const CHART_HEIGHT = 64;

interface TeaserProps {
  vehicleId: string;
  label: string;
  value: string;
  note?: string;
  children: ReactNode;
}

function Teaser({ vehicleId, label, value, note = '', children }: TeaserProps) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  return (
    <Card>
      <Touchable
        label={spoken(label, value, note, t('maintenance.statistics.title'))}
        onPress={() => navigation.navigate('Statistics', { vehicleId })}
        style={styles.head}
      >
        <View style={styles.figure}>
          <Figure label={label} value={value} note={note} />
        </View>
        <Icon name="chevron-right" size={20} color="secondary" />
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin extends the touch target over the card's padding.
  head: { flexDirection: 'row', alignItems: 'center', margin: -spacing.md, padding: spacing.md },
  figure: { flex: 1 },
});
