import { useWatch } from 'react-hook-form';

import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { useRecordId } from '@/components/form/useRecordId';
import { useScreenForm } from '@/components/form/useScreenForm';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { WhenLoaded } from '@/components/ui/WhenLoaded';
import { NotificationBanner } from '@/src/features/reminders/presentation/components/NotificationBanner';
import { useNotificationPermission } from '@/src/features/reminders/presentation/hooks/useNotificationPermission';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import type { ScreenProps } from '@/src/infrastructure/navigation/routes';

import {
  type ScheduleFormSeed,
  useDeleteScheduleMutation,
  useSaveScheduleMutation,
  useScheduleFormQuery,
} from '../../application/schedulesApi';
import { scheduleSchema, scheduleTexts } from '../../domain/scheduleForm';
import { RecordForm } from '../components/RecordForm';
import { ScheduleStart } from '../components/ScheduleStart';
import { ServiceTypeField } from '../components/ServiceTypeField';
import { useFormSetting } from '../hooks/useFormSetting';

export function ScheduleFormScreen({ route }: ScreenProps<'ScheduleForm'>) {
  const query = useScheduleFormQuery(route.params);
  return (
    <WhenLoaded title="maintenance.schedule.name" query={query}>
      {(seed) => <ScheduleForm {...seed} />}
    </WhenLoaded>
  );
}

function ScheduleForm({ vehicle, mileage, saved, otherTypes }: ScheduleFormSeed) {
  const { t } = useLocalizer();
  const notifications = useNotificationPermission();
  const id = useRecordId(saved);
  const setting = useFormSetting(vehicle.unit);
  const form = useScreenForm(scheduleSchema(setting, saved, otherTypes), scheduleTexts(setting, saved, mileage));
  const [saveSchedule] = useSaveScheduleMutation();
  const [deleteSchedule] = useDeleteScheduleMutation();
  const { control } = form;
  const remindEnabled = useWatch({ control, name: 'remindEnabled' });

  return (
    <RecordForm
      kind="schedule"
      vehicle={vehicle}
      form={form}
      onSave={async (values) => {
        await saveSchedule({ id, vehicleId: vehicle.id, ...values }).unwrap();
        if (values.remindEnabled) void notifications.ask();
      }}
      onDelete={saved && (() => deleteSchedule(id).unwrap())}
    >
      <ServiceTypeField
        control={control}
        name="serviceType"
        onSuggestion={(type) => form.setValue('serviceType', type, { shouldDirty: true, shouldValidate: true })}
      />
      <SectionHeading title={t('maintenance.schedule.repeat')} />
      <FieldRow>
        <TextField
          control={control}
          name="everyDistance"
          label={t('maintenance.fields.distance')}
          keyboard="integer"
          suffix={vehicle.unit}
        />
        <TextField control={control} name="everyMonths" label={t('maintenance.fields.months')} keyboard="integer" />
      </FieldRow>
      <AppText variant="meta" color="secondary">
        {t('maintenance.schedule.whicheverFirst')}
      </AppText>
      <SectionHeading title={t('maintenance.schedule.countedFrom')} />
      <ScheduleStart control={control} vehicle={vehicle} />
      <RowGroup>
        <ToggleField
          control={control}
          name="remindEnabled"
          icon="bell"
          tone="orange"
          label={t('maintenance.fields.remind')}
          hint={t('maintenance.fields.remindHint')}
        />
      </RowGroup>
      {remindEnabled && <NotificationBanner />}
    </RecordForm>
  );
}
