import { useState, useSyncExternalStore } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/components/form/FieldFrame';
import { useField } from '@/components/form/useField';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';

import type { SlotSource } from '../../application/SlotFiller';
import { listSlots, SIDES, sideSlots, type Slot, type SlotImage } from '../../domain/slots';
import { useSlotFiller } from '../hooks/useSlotFiller';
import { imageName } from '../imageName';
import { AttachmentViewer } from './AttachmentViewer';
import { PdfConfirmation } from './PdfConfirmation';
import { SlotOptionsSheet } from './SlotOptionsSheet';
import { type SlotTask, SlotTile } from './SlotTile';
import { SourceSheet } from './SourceSheet';
import { TidyEditor } from './TidyEditor';

interface ImageSlotsProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** A field that holds `SlotImage[]`. */
  name: FieldPath<Values>;
  label: string;
  max?: number;
  /** One slot for the front and one for the back. */
  sides?: boolean;
  allowsPdf?: boolean;
  /** For pictures that are printed in a PDF. */
  printCopy?: boolean;
}

export function ImageSlots<Values extends FieldValues, Output>(props: ImageSlotsProps<Values, Output>) {
  const { form, name, label, sides, allowsPdf, printCopy } = props;
  const max = props.max ?? SIDES.length;
  const { t } = useLocalizer();
  const { links } = useDevice();
  const { value: images, error } = useField<SlotImage[], Values, Output>(form.control, name);
  const filler = useSlotFiller(form, name, { max, printCopy });
  const { progress, problem, unconfirmed } = useSyncExternalStore(filler.state.subscribe, filler.state.get);
  const [open, setOpen] = useState<{ task: SlotTask; slot: Slot }>();
  const image = open?.slot.image;
  const close = () => setOpen(undefined);
  const settingsLink = { label: t('common.openSettings'), onPress: () => links.openAppSettings() };

  async function fill(source: SlotSource, slot: Slot) {
    if (await filler.add(source, slot)) close();
  }

  return (
    <FieldFrame
      label={sides || max === 1 ? label : t('images.counted', { label, number: images.length, max })}
      error={error}
    >
      <View style={styles.grid}>
        {(sides ? sideSlots(images) : listSlots(images, max)).map((slot) => (
          <View key={slot.side ?? slot.image?.id ?? 'free'} style={styles.cell}>
            <SlotTile slot={slot} among={images} onOpen={(task) => setOpen({ task, slot })} />
          </View>
        ))}
      </View>
      <ProblemBanner
        error={problem}
        action={problem?.key === 'problems.cameraDenied' ? settingsLink : undefined}
        onDismiss={filler.dismiss}
      />
      <SourceSheet
        slot={open?.task === 'fill' ? open.slot : undefined}
        allowsPdf={allowsPdf}
        progress={progress}
        onChoose={fill}
        onClose={close}
      />
      {image && open.task === 'view' && (
        <AttachmentViewer images={images} startId={image.id} title={label} onClose={close} />
      )}
      {image && open.task === 'tidy' && (
        <TidyEditor {...filler.originOf(image)} onApply={(tidying) => filler.tidy(image, tidying)} onClose={close} />
      )}
      {image && open.task === 'options' && (
        <SlotOptionsSheet
          name={imageName(t, image, images)}
          onReplace={() => setOpen({ task: 'fill', slot: open.slot })}
          onRemove={() => filler.remove(image)}
          onClose={close}
        />
      )}
      {unconfirmed && (
        <PdfConfirmation
          pdf={unconfirmed.pdf}
          onConfirm={filler.confirmPdf}
          onChooseAnother={() => {
            filler.dismiss();
            setOpen({ task: 'fill', slot: unconfirmed.slot });
          }}
          onClose={filler.dismiss}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -spacing.md / 2 },
  cell: { width: '49.9%', paddingHorizontal: spacing.md / 2 },
});
