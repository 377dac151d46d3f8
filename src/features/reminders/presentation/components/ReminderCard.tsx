import { useEffect, useEffectEvent } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ToggleField } from '@/components/form/ToggleField';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { DocumentInput } from '@/src/features/documents/domain/documentForm';
import type { VaultDocument } from '@/src/features/documents/domain/VaultDocument';
import type { Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';
import { dayOf } from '@/src/shared/day';

import { alertDaysAfterSaving, LEAD_DAYS } from '../../domain/alertDays';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { reasonForSilence, whenAlertsCome } from '../reminderWords';
import { NotificationBanner } from './NotificationBanner';

interface ReminderCardProps {
  control: Control<DocumentInput, unknown, DocumentInput>;
  stored?: VaultDocument;
  /** The document that renews this one. */
  renewal?: VaultDocument;
  vehicle?: Vehicle;
}

export function ReminderCard({ control, stored, renewal, vehicle }: ReminderCardProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { clock } = useDevice();
  const { ask } = useNotificationPermission();
  const [expiresOn, remindEnabled] = useWatch({ control, name: ['expiresOn', 'remindEnabled'] });
  const { value: remindLeadDays, onChange: setLeadDays } = useController({ control, name: 'remindLeadDays' }).field;

  const now = clock.now();
  const chosen = { expiresOn, remindEnabled, remindLeadDays };
  const silence = reasonForSilence(chosen, renewal, vehicle);
  const days = silence ? [] : alertDaysAfterSaving(chosen, stored, now);
  const isNewlySet = days.length > 0 && !(stored?.remindEnabled && stored.expiresOn === expiresOn);

  const askForPermission = useEffectEvent(ask);
  useEffect(() => {
    if (isNewlySet) void askForPermission();
  }, [isNewlySet]);

  return (
    <>
      <Card style={styles.card}>
        <ToggleField
          control={control}
          name="remindEnabled"
          icon="bell"
          tone="orange"
          label={t('reminders.remindMe')}
          hint={silence ? t(silence) : whenAlertsCome(days, dayOf(now), localizer)}
        />
        {remindEnabled && (
          <View style={styles.lead}>
            <SegmentedControl
              label={t('reminders.lead')}
              options={LEAD_DAYS.map((count) => ({ value: count, label: t('reminders.leadDays', { count }) }))}
              value={remindLeadDays}
              onChange={setLeadDays}
            />
          </View>
        )}
      </Card>
      {days.length > 0 && <NotificationBanner />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, gap: 0 },
  lead: { paddingBottom: spacing.md },
});
