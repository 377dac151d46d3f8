import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { FormScreen } from '@/components/form/FormScreen';
import { ToggleField } from '@/components/form/ToggleField';
import { useRecordId } from '@/components/form/useRecordId';
import { useScreenForm } from '@/components/form/useScreenForm';
import { Deferred } from '@/components/ui/Deferred';
import { RowGroup } from '@/components/ui/RowGroup';
import { ImageSlots } from '@/src/features/images/presentation/components/ImageSlots';
import { ReminderCard } from '@/src/features/reminders/presentation/components/ReminderCard';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import type { DocumentFormStart } from '../../application/documentFormStart';
import { useDeleteDocumentMutation, useStoreDocumentMutation } from '../../application/documentsApi';
import { documentSchema, MAX_DOCUMENT_IMAGES, type DocumentInput } from '../../domain/documentForm';
import { documentTitle } from '../../domain/labels';
import { isCoreType } from '../../domain/VaultDocument';
import { DocumentFields } from './DocumentFields';
import { DocumentHeading } from './DocumentHeading';
import { RenewalCard } from './RenewalCard';
import { TypeField } from './TypeField';

export function DocumentForm({ initial, stored, vehicle, previous, renewal, openTypes }: DocumentFormStart) {
  const { t } = useLocalizer();
  const [storeDocument] = useStoreDocumentMutation();
  const [deleteDocument] = useDeleteDocumentMutation();
  const id = useRecordId(stored);
  const form = useScreenForm<DocumentInput, DocumentInput>(documentSchema(previous), initial);
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const name = documentTitle({ type, title: initial.title }, t);
  const title = previous && !stored ? t('documents.renew.title', { document: name }) : name;

  // Most rules span two fields, so a change to any field can settle another's error.
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ isSubmitted }) => isSubmitted && form.trigger() }),
    [form],
  );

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
      {!stored && previous && <DocumentHeading type={type} vehicle={vehicle} title={t('documents.renew.intro')} />}
      {openTypes && vehicle && <TypeField form={form} types={openTypes} vehicle={vehicle} />}
      <ImageSlots
        form={form}
        name="images"
        label={t('documents.form.images')}
        {...(type === 'license' ? { sides: true } : { max: MAX_DOCUMENT_IMAGES, allowsPdf: true })}
      />
      <DocumentFields form={form} previous={previous} renewal={renewal} />
      <Deferred>
        <ReminderCard control={control} stored={stored} renewal={renewal} vehicle={vehicle} />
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
      </Deferred>
    </FormScreen>
  );
}
