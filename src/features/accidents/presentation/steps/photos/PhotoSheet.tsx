import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChoiceField } from '@/components/form/ChoiceField';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { useConfirm } from '@/components/ui/useConfirm';
import { AttachmentViewer } from '@/src/features/images/presentation/components/AttachmentViewer';
import { VaultImage } from '@/src/features/images/presentation/components/VaultImage';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { radii, spacing } from '@/src/infrastructure/theme/tokens';

import { categoryOf, PHOTO_CATEGORIES, SHOTS } from '../../../domain/choices';
import { fieldsOf } from '../../../domain/fieldsOf';
import { photoLabelSchema, type PhotoLabel, type ReportPhoto } from '../../../domain/Report';
import { useChoices } from '../../hooks/useChoices';
import { useObservedPart } from '../../hooks/useObserved';
import type { DraftProps } from '../../props';

export function PhotoSheet({ draft, photo, onClose }: DraftProps & { photo: ReportPhoto; onClose(): void }) {
  const { t } = useLocalizer();
  const { haptics } = useDevice();
  const confirm = useConfirm();
  const categories = useChoices('category', PHOTO_CATEGORIES);
  const shots = useChoices('shot', SHOTS);
  const [enlarged, setEnlarged] = useState(false);
  const index = useObservedPart(draft.photos, (photos) => photos.findIndex(({ id }) => id === photo.id));
  const count = useObservedPart(draft.photos, (photos) => photos.length);
  const name = t('accidents.photos.numbered', { number: index + 1 });
  const { control, subscribe, setValue, handleSubmit } = useForm<PhotoLabel>({
    resolver: standardSchemaResolver(photoLabelSchema),
    defaultValues: fieldsOf(photoLabelSchema, photo),
    mode: 'onChange',
  });
  // A caption that is too long keeps the sheet open, with its message.
  const close = () => handleSubmit(onClose)();

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name: changed, values }) {
          draft.labelPhoto(photo.id, values);
          if (changed === 'shot' && values.shot) setValue('category', categoryOf(values.shot));
        },
      }),
    [draft, photo.id, subscribe, setValue],
  );

  async function remove() {
    const title = t('accidents.photos.removeTitle');
    const message = t('accidents.photos.removeMessage');
    if (!(await confirm({ title, message, confirmLabel: t('common.remove'), destructive: true }))) return;
    onClose();
    draft.removePhoto(photo.id);
    haptics.play('warning');
  }

  const mover = (direction: 'up' | 'down', to: number, disabled: boolean) => (
    <Button
      variant="outline"
      compact
      icon={direction === 'up' ? 'arrow-up' : 'arrow-down'}
      label={t(`accidents.photos.${direction}`)}
      disabled={disabled}
      onPress={() => draft.movePhoto(index, to)}
    />
  );

  const footer = (
    <ButtonRow>
      <Button variant="dangerText" label={t('accidents.photos.remove')} onPress={() => void remove()} />
      <Button label={t('common.done')} onPress={close} />
    </ButtonRow>
  );

  return (
    <>
      <Sheet visible title={name} onClose={close} footer={footer}>
        <View style={styles.top}>
          <Touchable label={t('images.named.view', { name })} onPress={() => setEnlarged(true)} style={styles.half}>
            <VaultImage image={photo} variant="thumb" label={name} style={styles.picture} />
          </Touchable>
          <View style={styles.half}>
            {mover('up', index - 1, index === 0)}
            {mover('down', index + 1, index === count - 1)}
          </View>
        </View>
        <TextField control={control} name="caption" label={t('accidents.photos.caption')} />
        <SegmentedField control={control} name="category" label={t('accidents.photos.category')} options={categories} />
        <ChoiceField control={control} name="shot" label={t('accidents.photos.shows')} options={shots} />
      </Sheet>
      {enlarged && (
        <AttachmentViewer images={[photo]} startId={photo.id} title={name} onClose={() => setEnlarged(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.xs },
  half: { flex: 1, gap: spacing.sm },
  picture: { flex: 1, borderRadius: radii.control },
});
