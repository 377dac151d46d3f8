import { DayField } from '@/components/form/DayField';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { useRecordId } from '@/components/form/useRecordId';
import { useScreenForm } from '@/components/form/useScreenForm';
import { WhenLoaded } from '@/components/ui/WhenLoaded';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import type { ScreenProps } from '@/src/infrastructure/navigation/routes';

import {
  type ReadingFormSeed,
  useDeleteReadingMutation,
  useReadingFormQuery,
  useSaveReadingMutation,
} from '../../application/entriesApi';
import { readingSchema, readingTexts } from '../../domain/entryForms';
import { FillUpFields } from '../components/FillUpFields';
import { OdometerField } from '../components/OdometerField';
import { RecordForm } from '../components/RecordForm';
import { useFormSetting } from '../hooks/useFormSetting';
import { useOdometerCheck } from '../hooks/useOdometerCheck';

export function ReadingFormScreen({ route }: ScreenProps<'ReadingForm'>) {
  const { fillUp = false, ...record } = route.params;
  const query = useReadingFormQuery(record);
  return (
    <WhenLoaded title="maintenance.reading.name" query={query}>
      {(seed) => <ReadingForm seed={seed} filledUp={fillUp} />}
    </WhenLoaded>
  );
}

function ReadingForm({ seed, filledUp }: { seed: ReadingFormSeed; filledUp: boolean }) {
  const { vehicle, saved } = seed;
  const { t, region } = useLocalizer();
  const id = useRecordId(saved);
  const setting = useFormSetting(vehicle.unit);
  const fuelUnit = seed.lastFuelUnit ?? (region.code === 'US' ? 'usGal' : 'l');
  const form = useScreenForm(readingSchema(setting, saved), readingTexts(setting, saved, { fuelUnit, filledUp }));
  const odometerStands = useOdometerCheck(vehicle.unit, saved);
  const [saveReading] = useSaveReadingMutation();
  const [deleteReading] = useDeleteReadingMutation();
  const { control } = form;

  return (
    <RecordForm
      kind="reading"
      vehicle={vehicle}
      form={form}
      onSave={async ({ fuel, ...values }) => {
        const reading = { id, vehicleId: vehicle.id, ...values, ...fuel };
        return (await odometerStands(reading)) && saveReading(reading).unwrap();
      }}
      onDelete={saved && (() => deleteReading(id).unwrap())}
    >
      <FieldRow>
        <OdometerField control={control} name="odometer" seed={seed} autoFocus={!saved} />
        <DayField control={control} name="date" label={t('maintenance.fields.date')} required />
      </FieldRow>
      <FillUpFields control={control} />
      <TextField control={control} name="note" label={t('maintenance.fields.note')} multiline />
    </RecordForm>
  );
}
