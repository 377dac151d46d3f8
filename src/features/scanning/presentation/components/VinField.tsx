import { useState } from 'react';
import { type FieldPath, type FieldPathValue, type UseFormReturn, useWatch } from 'react-hook-form';

import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';

import { readVin, readVinBarcode, VIN_LENGTH, type VinReading } from '../../domain/vin';
import { Scanner } from './Scanner';
import { ScanSummary } from './ScanSummary';

type VinValues = Record<'vin' | 'make' | 'year', string>;

const SUGGESTED = ['year', 'make'] as const;

/** A VIN, typed or scanned. Its make and year are offered for fields that are still empty. */
export function VinField<Values extends VinValues, Output>({ form }: { form: UseFormReturn<Values, unknown, Output> }) {
  const { t } = useLocalizer();
  const thisYear = parseInt(useToday(), 10);
  const [scanning, setScanning] = useState(false);
  const values = useWatch({
    control: form.control,
    compute: ({ vin, make, year }: Values): VinValues => ({ vin, make, year }),
  });

  function set(name: keyof VinValues, value: string) {
    const path = name as FieldPath<Values>;
    form.setValue(path, value as FieldPathValue<Values, typeof path>, { shouldDirty: true, shouldValidate: true });
  }
  const offeredBy = (reading: VinReading) => SUGGESTED.filter((name) => reading[name] && !values[name].trim());
  function fillIn(reading: VinReading) {
    set('vin', reading.vin);
    offeredBy(reading).forEach((name) => set(name, String(reading[name])));
  }

  const typed = readVin(values.vin, thisYear);
  const suggestion = typed ? offeredBy(typed).map((name) => typed[name]) : [];
  const isMisshapen = !typed && values.vin.replace(/\W/g, '').length >= VIN_LENGTH;
  const warning = <Banner variant="warning" message={t('scanning.vin.checkDigit')} />;

  return (
    <>
      <TextField
        control={form.control}
        name={'vin' as FieldPath<Values>}
        label={t('scanning.vin.label')}
        hint={t(isMisshapen ? 'scanning.vin.shape' : 'scanning.vin.where')}
        keyboard="code"
        action={{ icon: 'barcode-scan', label: t('scanning.vin.title'), onPress: () => setScanning(true) }}
      />
      {typed && !typed.checkDigitValid && warning}
      {typed && suggestion.length > 0 && (
        <Banner
          icon="auto-fix"
          message={t('scanning.vin.suggestion', { vehicle: suggestion.join(' ') })}
          action={{ label: t('scanning.vin.fillIn'), onPress: () => fillIn(typed) }}
        />
      )}
      {scanning && (
        <Scanner
          subject="vin"
          read={(payload) => readVinBarcode(payload, thisYear)}
          onConfirm={fillIn}
          onClose={() => setScanning(false)}
        >
          {({ vin, make, year, checkDigitValid }) => (
            <>
              <ScanSummary
                facts={[
                  ['scanning.vin.label', vin],
                  ['scanning.vin.make', make],
                  ['scanning.vin.year', year],
                ]}
              />
              {!checkDigitValid && warning}
            </>
          )}
        </Scanner>
      )}
    </>
  );
}
