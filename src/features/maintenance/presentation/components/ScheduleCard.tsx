import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';
import { type ColorName, spacing } from '@/src/infrastructure/theme/tokens';
import type { Day } from '@/src/shared/day';

import type { DueStatus, RankedService } from '../../domain/due';
import { formatDueServiceLabel, intervalText, limitsText, standingText } from '../dueWording';
import { serviceLook } from '../serviceLook';
import { DueChip } from './DueChip';

const BAR_COLORS: Record<DueStatus, ColorName> = { overdue: 'error', soon: 'warning', onTrack: 'accent' };

export function ScheduleCard({ service, today }: { service: RankedService; today: Day }) {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const navigation = useAppNavigation();
  const { schedule, standing, due } = service;
  const { vehicleId, serviceType } = schedule;
  const interval = intervalText(localizer, service);
  const likelyOn = due.estimated && due.day !== null && due.day >= today && standing?.status !== 'overdue' && due.day;
  const details = [
    limitsText(localizer, service),
    likelyOn && t('maintenance.due.estimate', { date: format.day(likelyOn) }),
  ];

  return (
    <Card style={styles.card}>
      <Row
        {...serviceLook(serviceType)}
        tileSize={48}
        title={serviceType}
        subtitle={interval}
        label={formatDueServiceLabel(localizer, service, interval)}
        trailing={standing && standing.status !== 'onTrack' && <DueChip status={standing.status} />}
        onPress={() => navigation.navigate('ScheduleForm', { vehicleId, scheduleId: schedule.id })}
      />
      {standing && (
        <ProgressBar label={t('maintenance.due.used')} progress={standing.used} color={BAR_COLORS[standing.status]} />
      )}
      <View style={styles.foot}>
        <View style={styles.texts}>
          <AppText variant="label">{standingText(localizer, service)}</AppText>
          {details.map(
            (line) =>
              !!line && (
                <AppText key={line} variant="meta" color="secondary">
                  {line}
                </AppText>
              ),
          )}
        </View>
        <Button
          compact
          variant="outline"
          label={t('maintenance.schedule.logIt')}
          spokenLabel={t('maintenance.schedule.logNamed', { serviceType })}
          onPress={() => navigation.navigate('ServiceForm', { vehicleId, serviceType })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, marginTop: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
