import { useWatch } from 'react-hook-form';

import { ToggleField } from '@/components/form/ToggleField';
import { useScreenForm } from '@/components/form/useScreenForm';
import { RowGroup } from '@/components/ui/RowGroup';
import { ImageSlots } from '@/src/features/images/presentation/components/ImageSlots';
import { useRecordId } from '@/src/features/maintenance/presentation/hooks/useRecordId';
import { FormScreen } from '@/src/features/vehicles/presentation/components/FormScreen';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import type { DocumentFormStart } from '../../application/documentFormStart';
import { useDeleteDocumentMutation, useStoreDocumentMutation } from '../../application/documentsApi';
import { documentSchema, MAX_DOCUMENT_IMAGES, type DocumentInput } from '../../domain/documentForm';
import { documentTitle } from '../../domain/labels';
import { isCoreType } from '../../domain/VaultDocument';
import { DocumentFields } from './DocumentFields';
import { RenewalCard } from './RenewalCard';
import { TypeField } from './TypeField';

export function DocumentForm({ initial, stored, vehicle, previous, renewal, openTypes }: DocumentFormStart) {
  const { t } = useLocalizer();
  const [storeDocument] = useStoreDocumentMutation();
  const [deleteDocument] = useDeleteDocumentMutation();
  const id = useRecordId(stored ?? null);
  const form = useScreenForm<DocumentInput, DocumentInput>(documentSchema(previous), initial);
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const name = documentTitle({ type, title: initial.title }, t);
  const title = previous && !stored ? t('documents.renew.title', { document: name }) : name;

  const save = (values: DocumentInput) =>
    storeDocument({ ...values, id, vehicleId: vehicle?.id ?? null, seriesId: previous?.seriesId }).unwrap();

  const deletion = stored && {
    label: t('documents.remove.action'),
    question: {
      title: t('documents.remove.title'),
      message: t(type === 'license' ? 'documents.remove.licenseMessage' : 'documents.remove.message'),
    },
    run: () => deleteDocument(id).unwrap(),
  };

  return (
    <FormScreen title={title} form={form} onSave={save} deletion={deletion}>
      {stored && <RenewalCard document={stored} renewal={renewal} vehicle={vehicle} />}
      {openTypes && vehicle && <TypeField form={form} types={openTypes} vehicle={vehicle} />}
      <ImageSlots
        form={form}
        name="images"
        label={t('documents.form.images')}
        {...(type === 'license' ? { sides: true } : { max: MAX_DOCUMENT_IMAGES, allowsPdf: true })}
      />
      <DocumentFields form={form} previous={previous} renewal={renewal} />
      {!isCoreType(type) && (
        <RowGroup>
          <ToggleField
            control={control}
            name="showAtStop"
            icon="police-badge"
            tone="primary"
            label={t('documents.form.showAtStop')}
            hint={t('documents.form.showAtStopHint')}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
