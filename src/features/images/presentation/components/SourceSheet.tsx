import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { SheetOption } from '@/components/ui/SheetOption';
import { Spinner } from '@/components/ui/Spinner';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';
import { ignore } from '@/src/shared/queue';

import type { FillerState, SlotSource } from '../../application/SlotFiller';
import { MAX_PDF_MEGABYTES } from '../../domain/sizing';
import type { Slot } from '../../domain/slots';

interface SourceSheetProps {
  /** The slot to fill. */
  slot?: Slot;
  allowsPdf?: boolean;
  progress: FillerState['progress'];
  onChoose(source: SlotSource, slot: Slot): Promise<void>;
  onClose(): void;
}

/** Stays up while the choice is being stored, so that the form can't be saved or left without it. */
export function SourceSheet({ slot, allowsPdf, progress, onChoose, onClose }: SourceSheetProps) {
  const { t } = useLocalizer();
  const working = progress && t(progress.total > 1 ? 'images.storingSeveral' : 'images.storing', progress);
  useAnnouncement(working);

  return (
    <Sheet
      visible={!!slot || !!working}
      title={t(slot?.image ? 'images.replace' : `images.add.${slot?.side ?? 'image'}`)}
      onClose={working ? ignore : onClose}
    >
      {!!working && (
        <View style={styles.progress}>
          <Spinner inline />
          <AppText color="secondary" align="center">
            {working}
          </AppText>
        </View>
      )}
      {!working && slot && (
        <>
          <AppText variant="note" color="secondary">
            {t('images.source.cameraHint')}
          </AppText>
          <SheetOption
            icon="camera"
            tone="blue"
            title={t('images.source.camera')}
            onPress={() => onChoose('camera', slot)}
          />
          <SheetOption
            icon="image-multiple"
            tone="green"
            title={t('images.source.gallery')}
            onPress={() => onChoose('gallery', slot)}
          />
          {allowsPdf && (
            <SheetOption
              icon="file-pdf-box"
              tone="orange"
              title={t('images.source.pdf')}
              subtitle={t('images.source.pdfHint', { megabytes: MAX_PDF_MEGABYTES })}
              onPress={() => onChoose('pdf', slot)}
            />
          )}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ progress: { minHeight: 152, justifyContent: 'center', gap: spacing.md } });
