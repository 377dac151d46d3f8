import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { useAction } from '@/components/ui/useAction';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';
import { shareCopy } from '@/src/infrastructure/vault/caches';
import { failAs } from '@/src/shared/problem';

import type { PdfFile } from '../../application/printPdf';

interface ShareBarProps {
  file: PdfFile;
  title: string;
  onShared?(): unknown;
}

export function ShareBar({ file, title, onShared }: ShareBarProps) {
  const { t, format } = useLocalizer();
  const device = useDevice();
  const share = useAction(async () => {
    await shareCopy(device, file.uri, { mimeType: 'application/pdf', title }).catch(failAs('pdf.shareFailed'));
    await onShared?.();
  });

  return (
    <>
      <ProblemBanner error={share.error} />
      <View style={styles.file}>
        <IconTile icon="file-document" tone="blue" size={36} />
        <View style={styles.words}>
          <AppText variant="label" numberOfLines={2}>
            {file.name}
          </AppText>
          <AppText variant="meta" color="secondary">
            {t('pdf.size', { size: format.fileSize(file.size) })}
          </AppText>
        </View>
      </View>
      <Button label={t('pdf.share')} icon="share-variant" onPress={share.run} />
    </>
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  words: { flex: 1 },
});
