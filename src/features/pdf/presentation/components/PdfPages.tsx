import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { Spinner } from '@/components/ui/Spinner';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

import { useIsStaying } from '../hooks/useIsStaying';

export function PdfPages({ uri, label }: { uri: string; label: string }) {
  const { t } = useLocalizer();
  const { PdfView } = useDevice().views;
  const navigation = useAppNavigation();
  const staying = useIsStaying();
  const [view, setView] = useState<'loading' | 'shown' | 'failed'>('loading');

  if (view === 'failed') {
    return (
      <ScrollView contentContainerStyle={styles.grow}>
        <EmptyState icon="file-eye-outline" title={label} message={t('pdf.viewFailed')} />
      </ScrollView>
    );
  }
  return (
    <View style={styles.fill}>
      <ErrorBoundary onReset={navigation.goBack}>
        {staying && (
          <PdfView uri={uri} label={label} onLoad={() => setView('shown')} onError={() => setView('failed')} />
        )}
        {view === 'loading' && (
          <View style={StyleSheet.absoluteFill}>
            <Spinner />
          </View>
        )}
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });
