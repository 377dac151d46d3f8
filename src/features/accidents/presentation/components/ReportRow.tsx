import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { StatusChip } from '@/components/ui/StatusChip';
import { Touchable } from '@/components/ui/Touchable';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';
import { spacing } from '@/src/infrastructure/theme/tokens';

import { useDeleteReportMutation } from '../../application/reportsApi';
import type { ReportSummary } from '../../domain/Report';
import { sceneTimeText } from '../wording';
import { SwipeToDelete } from './SwipeToDelete';

const LOOKS = {
  draft: { tone: 'orange', tile: 'file-document-edit', chip: { status: 'expiring', icon: 'pencil' } },
  ready: { tone: 'blue', tile: 'file-document-check', chip: { status: 'valid', icon: 'check-circle' } },
  shared: { tone: 'green', tile: 'file-document-check', chip: { status: 'valid', icon: 'share-variant' } },
} as const;

export function ReportRow({ report }: { report: ReportSummary }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { haptics } = useDevice();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const [deleteReport] = useDeleteReportMutation();
  const [swiping, setSwiping] = useState(false);
  const time = sceneTimeText(localizer, report.occurredAt);
  const place = report.address || t('accidents.noPlace');
  const status = t(`accidents.status.${report.status}`);
  const look = LOOKS[report.status];

  const deletion = useAction(async () => {
    const sure = await confirm({
      title: t('accidents.list.deleteTitle'),
      message: t('accidents.list.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!sure) return;
    await deleteReport(report.id).unwrap();
    haptics.play('warning');
  });

  return (
    <View style={styles.item}>
      <SwipeToDelete onDelete={deletion.run} onSwiping={setSwiping}>
        <Card style={styles.card}>
          <Touchable
            label={[time, place, status].join(', ')}
            onPress={() => swiping || navigation.navigate('ReportWizard', { reportId: report.id })}
            style={styles.opener}
          >
            <IconTile icon={look.tile} tone={look.tone} />
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{time}</AppText>
              <AppText variant="meta" color="secondary" style={styles.place}>
                {place}
              </AppText>
              <StatusChip {...look.chip} label={status} />
            </View>
          </Touchable>
          <IconButton
            icon="trash-can-outline"
            size={22}
            color="secondary"
            label={t('accidents.list.deleteNamed', { time })}
            onPress={() => void deletion.run()}
          />
        </Card>
      </SwipeToDelete>
      <ProblemBanner error={deletion.error} onDismiss={deletion.clearError} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: spacing.xs },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: 0,
  },
  texts: { flex: 1, gap: 1 },
  place: { marginBottom: 6 },
});
