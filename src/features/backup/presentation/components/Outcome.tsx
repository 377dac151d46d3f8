import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { spacing, type Tone } from '@/src/infrastructure/theme/tokens';

interface OutcomeProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Where a flow stands, in the middle of its sheet. */
export function Outcome({ icon, tone, title, message, children }: OutcomeProps) {
  useAnnouncement(title);
  return (
    <View style={styles.outcome}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.words}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText variant="note" color="secondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  words: { width: '100%', maxWidth: 320, gap: spacing.xs },
});
