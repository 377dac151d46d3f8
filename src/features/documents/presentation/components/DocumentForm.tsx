import { useWatch } from 'react-hook-form';

import { ToggleField } from '@/components/form/ToggleField';
import { useFormExit } from '@/components/form/useFormExit';
import { useScreenForm } from '@/components/form/useScreenForm';
import { BarHeader } from '@/components/ui/BarHeader';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useConfirm } from '@/components/ui/useConfirm';
import { ImageSlots } from '@/src/features/images/presentation/components/ImageSlots';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useKept } from '@/src/infrastructure/navigation/useRouteMemory';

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
  const { cipher, haptics } = useDevice();
  const confirm = useConfirm();
  const [storeDocument] = useStoreDocumentMutation();
  const [deleteDocument] = useDeleteDocumentMutation();
  const id = useKept('id', () => stored?.id ?? cipher.randomId());
  const form = useScreenForm<DocumentInput, DocumentInput>(documentSchema(previous), initial);
  const { control } = form;
  const exit = useFormExit(form);
  const type = useWatch({ control, name: 'type' });
  const name = documentTitle({ type, title: initial.title }, t);

  const save = () =>
    exit.save((values) =>
      storeDocument({ ...values, id, vehicleId: vehicle?.id ?? null, seriesId: previous?.seriesId }).unwrap(),
    );

  async function remove() {
    const agreed = await confirm({
      title: t('documents.remove.title'),
      message: t(type === 'license' ? 'documents.remove.licenseMessage' : 'documents.remove.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return;
    await exit.leaveAfter(async () => {
      await deleteDocument(id).unwrap();
      haptics.play('warning');
    });
  }

  return (
    <Screen
      header={
        <BarHeader
          title={previous && !stored ? t('documents.renew.title', { document: name }) : name}
          action={
            stored && (
              <IconButton
                icon="trash-can-outline"
                color="error"
                label={t('documents.remove.action')}
                onPress={remove}
              />
            )
          }
        />
      }
      footer={
        <>
          <ProblemBanner error={exit.error} />
          <Button label={t('common.save')} busy={exit.busy} onPress={save} />
        </>
      }
    >
      {stored && <RenewalCard document={stored} renewal={renewal} vehicle={vehicle} />}
      {openTypes && vehicle && <TypeField form={form} types={openTypes} vehicle={vehicle} />}
      <ImageSlots
        form={form}
        name="images"
        label={t('documents.form.images')}
        {...(type === 'license' ? { sides: true } : { max: MAX_DOCUMENT_IMAGES, allowsPdf: true })}
      />
      <DocumentFields control={control} previous={previous} renewal={renewal} />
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
    </Screen>
  );
}
