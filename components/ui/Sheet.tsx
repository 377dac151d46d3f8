import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose(): void;
  /** Pinned beneath the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, footer, children }: SheetProps) {
  const { t } = useLocalizer();
  const styles = useStyles();
  if (!visible) return null;
  return (
    <Overlay placement="bottom" title={title} onClose={onClose}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" size={22} color="secondary" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {!!footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
    </Overlay>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.gutter, paddingRight: spacing.xs },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  footer: { paddingTop: spacing.sm },
}));
