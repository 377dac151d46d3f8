import { DayField } from '@/components/form/DayField';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { useRecordId } from '@/components/form/useRecordId';
import { useScreenForm } from '@/components/form/useScreenForm';
import { Deferred } from '@/components/ui/Deferred';
import { RowGroup } from '@/components/ui/RowGroup';
import { WhenLoaded } from '@/components/ui/WhenLoaded';
import { ImageSlots } from '@/src/features/images/presentation/components/ImageSlots';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import type { ScreenProps } from '@/src/infrastructure/navigation/routes';

import {
  type FormSeed,
  useDeleteServiceMutation,
  useSaveServiceMutation,
  useServiceFormQuery,
} from '../../application/entriesApi';
import { MAX_RECEIPTS, serviceSchema, serviceTexts } from '../../domain/entryForms';
import type { ServiceWithReceipts } from '../../domain/LogEntry';
import { OdometerField } from '../components/OdometerField';
import { PriceFields } from '../components/PriceFields';
import { RecordForm } from '../components/RecordForm';
import { ServiceTypeField } from '../components/ServiceTypeField';
import { useFormSetting } from '../hooks/useFormSetting';
import { useOdometerCheck } from '../hooks/useOdometerCheck';

export function ServiceFormScreen({ route }: ScreenProps<'ServiceForm'>) {
  const { serviceType, ...record } = route.params;
  const query = useServiceFormQuery(record);
  return (
    <WhenLoaded title="maintenance.service.name" query={query}>
      {(seed) => <ServiceForm seed={seed} serviceType={serviceType} />}
    </WhenLoaded>
  );
}

function ServiceForm({ seed, serviceType }: { seed: FormSeed<ServiceWithReceipts>; serviceType?: string }) {
  const { vehicle, saved } = seed;
  const { t } = useLocalizer();
  const id = useRecordId(saved);
  const setting = useFormSetting(vehicle.unit);
  const form = useScreenForm(serviceSchema(setting, saved), serviceTexts(setting, saved, serviceType));
  const odometerStands = useOdometerCheck(vehicle.unit, saved);
  const [saveService] = useSaveServiceMutation();
  const [deleteService] = useDeleteServiceMutation();
  const { control } = form;

  return (
    <RecordForm
      kind="service"
      vehicle={vehicle}
      form={form}
      onSave={async ({ price, ...values }) => {
        const service = { id, vehicleId: vehicle.id, ...values, ...price };
        return (await odometerStands(service)) && saveService(service).unwrap();
      }}
      onDelete={saved && (() => deleteService(id).unwrap())}
    >
      <ServiceTypeField
        control={control}
        name="serviceType"
        onSuggestion={(type) => form.setValue('serviceType', type, { shouldDirty: true, shouldValidate: true })}
      />
      <FieldRow>
        <DayField control={control} name="date" label={t('maintenance.fields.date')} required />
        <OdometerField control={control} name="odometer" seed={seed} />
      </FieldRow>
      <PriceFields
        control={control}
        name="price.amount"
        currencyName="price.currency"
        label={t('maintenance.fields.cost')}
      />
      <TextField control={control} name="shop" label={t('maintenance.fields.shop')} keyboard="name" />
      <TextField control={control} name="notes" label={t('maintenance.fields.notes')} multiline />
      <Deferred>
        <ImageSlots form={form} name="receipts" label={t('maintenance.fields.receipt')} max={MAX_RECEIPTS} printCopy />
        <RowGroup>
          <ToggleField
            control={control}
            name="otherExpense"
            label={t('maintenance.fields.otherExpense')}
            hint={t('maintenance.fields.otherExpenseHint')}
          />
        </RowGroup>
      </Deferred>
    </RecordForm>
  );
}
