import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import type { StringKey } from '@/src/infrastructure/localization/keys';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import type { StoredImage } from '../../domain/StoredImage';
import { usePlainCopy } from '../hooks/usePlainCopy';

type PdfStatus = 'opening' | 'open' | 'failed';

interface PdfStageProps {
  pdf: StoredImage;
  label: string;
  footer?(status: PdfStatus): ReactNode;
}

/** The general message for a full disk speaks of saving. */
const forViewing = (key: StringKey): StringKey => (key === 'problems.storageFull' ? 'images.pdf.needsRoom' : key);

export function PdfStage({ pdf, label, footer }: PdfStageProps) {
  const { t } = useLocalizer();
  const { PdfView } = useDevice().views;
  const { uri, problem } = usePlainCopy(pdf);
  const [viewStatus, setViewStatus] = useState<PdfStatus>('opening');
  const status = problem ? 'failed' : viewStatus;
  const failure = status === 'failed' ? t(forViewing(problem?.key ?? 'images.pdf.unreadable')) : undefined;
  useAnnouncement(failure);

  return (
    <>
      <View role={failure ? 'alert' : undefined} style={styles.stage}>
        {!!failure && <EmptyState icon="file-alert" tone="red" title={t('common.loadFailed')} message={failure} />}
        {!failure && !!uri && (
          <PdfView
            uri={uri}
            label={label}
            onLoad={() => setViewStatus('open')}
            onError={() => setViewStatus('failed')}
          />
        )}
        {status === 'opening' && (
          <View style={StyleSheet.absoluteFill}>
            <Spinner />
          </View>
        )}
      </View>
      {footer?.(status)}
    </>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1 } });
