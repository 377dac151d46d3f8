import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/src/infrastructure/theme/tokens';

import { AppText } from './AppText';
import { Overlay } from './Overlay';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  onClose(): void;
  /** Buttons, stacked, with the main one first. */
  actions: ReactNode;
  children?: ReactNode;
}

export function Dialog({ visible, title, message, onClose, actions, children }: DialogProps) {
  if (!visible) return null;
  return (
    <Overlay placement="centre" title={title} onClose={onClose}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="subtitle">
          {title}
        </AppText>
        {!!message && <AppText color="secondary">{message}</AppText>}
        {children}
        <View style={styles.actions}>{actions}</View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
