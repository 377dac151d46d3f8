import { useWatch } from 'react-hook-form';

import { DayField } from '@/components/form/DayField';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { useScreenForm } from '@/components/form/useScreenForm';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import type { ScreenProps } from '@/src/infrastructure/navigation/routes';

import {
  type ScheduleFormSeed,
  useDeleteScheduleMutation,
  useLastServiceOfTypeQuery,
  useSaveScheduleMutation,
  useScheduleFormQuery,
} from '../../application/schedulesApi';
import { scheduleSchema, scheduleTexts } from '../../domain/scheduleForm';
import { RecordForm } from '../components/RecordForm';
import { ServiceTypeField } from '../components/ServiceTypeField';
import { WhenLoaded } from '../components/WhenLoaded';
import { useFormSetting } from '../hooks/useFormSetting';
import { useRecordId } from '../hooks/useRecordId';
import { serviceLook } from '../serviceLook';
import { dotted, odometerText } from '../wording';

export function ScheduleFormScreen({ route }: ScreenProps<'ScheduleForm'>) {
  const query = useScheduleFormQuery(route.params);
  return (
    <WhenLoaded title="maintenance.schedule.name" query={query}>
      {(seed) => <ScheduleForm {...seed} />}
    </WhenLoaded>
  );
}

function ScheduleForm({ vehicle, mileage, saved, otherTypes }: ScheduleFormSeed) {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const id = useRecordId(saved);
  const setting = useFormSetting(vehicle.unit);
  const form = useScreenForm(scheduleSchema(setting, saved, otherTypes), scheduleTexts(setting, saved, mileage));
  const [saveSchedule] = useSaveScheduleMutation();
  const [deleteSchedule] = useDeleteScheduleMutation();
  const { control } = form;
  const serviceType = useWatch({ control, name: 'serviceType' });
  const { data: last } = useLastServiceOfTypeQuery({ vehicleId: vehicle.id, serviceType });
  const distance = { control, keyboard: 'integer', suffix: vehicle.unit } as const;

  return (
    <RecordForm
      kind="schedule"
      vehicle={vehicle}
      form={form}
      onSave={(values) => saveSchedule({ id, vehicleId: vehicle.id, ...values }).unwrap()}
      onDelete={saved && (() => deleteSchedule(id).unwrap())}
    >
      <ServiceTypeField
        control={control}
        name="serviceType"
        onSuggestion={(type) => form.setValue('serviceType', type, { shouldDirty: true, shouldValidate: true })}
      />
      <SectionHeading title={t('maintenance.schedule.repeat')} />
      <FieldRow>
        <TextField {...distance} name="everyDistance" label={t('maintenance.fields.distance')} />
        <TextField control={control} name="everyMonths" label={t('maintenance.fields.months')} keyboard="integer" />
      </FieldRow>
      <AppText variant="meta" color="secondary">
        {t('maintenance.schedule.whicheverFirst')}
      </AppText>
      <SectionHeading title={t('maintenance.schedule.countedFrom')} />
      {last ? (
        <RowGroup>
          <Row
            {...serviceLook(last.serviceType)}
            title={last.serviceType}
            subtitle={dotted(format.day(last.date), odometerText(localizer, last.odometer, vehicle.unit))}
          />
        </RowGroup>
      ) : (
        <FieldRow>
          <DayField control={control} name="startedOn" label={t('maintenance.fields.lastDone')} required />
          <TextField {...distance} name="startOdometer" label={t('maintenance.fields.odometer')} />
        </FieldRow>
      )}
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
    </RecordForm>
  );
}
