import { useWatch, type UseFormReturn } from 'react-hook-form';

import { DayField } from '@/components/form/DayField';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import type { ScannedLicense } from '@/src/features/scanning/domain/licenseBarcode';
import { ScanLicenseButton } from '@/src/features/scanning/presentation/components/ScanLicenseButton';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import type { DocumentInput } from '../../domain/documentForm';
import { issuerLabel, numberLabel, phoneLabel } from '../../domain/labels';
import { coverGap } from '../../domain/renewals';
import type { VaultDocument } from '../../domain/VaultDocument';
import { GapBanner } from './GapBanner';

const SCANNED_FIELDS = ['number', 'issuer', 'issuedOn', 'expiresOn'] as const;

interface DocumentFieldsProps {
  form: UseFormReturn<DocumentInput>;
  previous?: VaultDocument;
  renewal?: VaultDocument;
}

/** What is printed on the document, and any gap that its dates leave. */
export function DocumentFields({ form, previous, renewal }: DocumentFieldsProps) {
  const { t } = useLocalizer();
  const { control } = form;
  const [type, startsOn, expiresOn] = useWatch({ control, name: ['type', 'startsOn', 'expiresOn'] });
  const phone = phoneLabel(type);

  function fillIn(license: ScannedLicense) {
    for (const name of SCANNED_FIELDS) {
      const value = license[name];
      if (value) form.setValue(name, value, { shouldDirty: true });
    }
  }

  return (
    <>
      {type === 'license' && <ScanLicenseButton onConfirm={fillIn} />}
      {type === 'other' && (
        <TextField
          control={control}
          name="title"
          label={t('documents.form.title')}
          placeholder={t('documents.form.titleExample')}
          required
        />
      )}
      <TextField control={control} name="number" label={t(numberLabel(type))} keyboard="code" />
      <TextField control={control} name="issuer" label={t(issuerLabel(type))} keyboard="name" />
      {phone && <TextField control={control} name="claimsPhone" label={t(phone)} keyboard="phone" />}
      {!!startsOn && (
        <DayField
          control={control}
          name="startsOn"
          label={t('documents.form.starts')}
          hint={previous && t('documents.form.startsHint')}
          required
        />
      )}
      {previous && <GapBanner gap={coverGap(previous, { startsOn })} document={previous} />}
      <FieldRow>
        <DayField control={control} name="issuedOn" label={t('documents.form.issued')} />
        <DayField control={control} name="expiresOn" label={t('documents.form.expires')} />
      </FieldRow>
      {renewal && <GapBanner gap={coverGap({ expiresOn }, renewal)} document={renewal} />}
    </>
  );
}
