import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BarHeader } from '@/components/ui/BarHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Rule } from '@/components/ui/Rule';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';

import type { Pdf } from '../hooks/usePdf';
import { PdfPages } from './PdfPages';
import { ShareBar } from './ShareBar';

interface PdfPreviewProps {
  pdf: Pdf;
  /** Called when the share sheet returns, which it does on cancel too. A rejection is shown. */
  onShared?(): unknown;
  headerAction?: ReactNode;
  /** Notices, drawn beneath the pages. Leave it out while there are none. */
  children?: ReactNode;
}

/** A whole screen for the result of `usePdf`. */
export function PdfPreview({ pdf, onShared, headerAction, children }: PdfPreviewProps) {
  const { t } = useLocalizer();
  const header = <BarHeader title={t('pdf.title')} action={headerAction} />;
  useAnnouncement(t(`pdf.status.${pdf.status}`));

  if (pdf.status === 'ready') {
    const { file, about } = pdf;
    const footer = <ShareBar file={file} title={about.title} onShared={onShared} />;
    return (
      <Screen header={header} footer={footer} layout="fixed">
        <PdfPages uri={file.uri} label={`${about.title} · ${about.subtitle}`} />
        {!!children && <Rule />}
        {!!children && (
          <ScrollView alwaysBounceVertical={false} style={styles.notices} contentContainerStyle={styles.noticeList}>
            {children}
          </ScrollView>
        )}
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      {pdf.status === 'printing' ? (
        <Spinner label={t('pdf.status.printing')} />
      ) : (
        <EmptyState
          icon="file-alert"
          tone="red"
          title={t('pdf.status.failed')}
          message={t(pdf.problem.key, pdf.problem.values)}
          action={{ label: t('common.retry'), onPress: pdf.retry }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, maxHeight: '60%' },
  noticeList: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
