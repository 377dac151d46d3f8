import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ROW_TILE_SIZE } from '@/components/ui/Row';
import type { StringKey } from '@/src/infrastructure/localization/keys';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing, type Tone } from '@/src/infrastructure/theme/tokens';

interface TopicProps {
  icon: IconName;
  tone: Tone;
  title: StringKey;
  paragraphs?: StringKey[];
  children?: ReactNode;
}

export function Topic({ icon, tone, title, paragraphs, children }: TopicProps) {
  const { t } = useLocalizer();
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={ROW_TILE_SIZE} />
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {t(title)}
        </AppText>
      </View>
      {paragraphs?.map((paragraph) => (
        <AppText key={paragraph} variant="note">
          {t(paragraph)}
        </AppText>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
