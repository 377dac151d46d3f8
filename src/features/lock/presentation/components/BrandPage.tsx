import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { BrandTile } from '@/components/ui/BrandTile';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';
import { spacing } from '@/src/infrastructure/theme/tokens';

/** The navy page that stands in front of the vault. Its children sit at the bottom, in reach of a thumb. */
export function BrandPage({ children }: { children?: ReactNode }) {
  const { t } = useLocalizer();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.page}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + spacing.xl, paddingBottom: insets.bottom + spacing.xl },
      ]}
    >
      <StatusBar style="light" />
      <View style={styles.identity}>
        <View style={styles.tile}>
          <BrandTile size={96} />
        </View>
        <AppText role="heading" variant="title" color="onBrand" align="center" maxFontSizeMultiplier={1.5}>
          {t('lock.appName')}
        </AppText>
        <AppText color="onBrandSecondary" align="center">
          {t('lock.tagline')}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, sizes }) => ({
  page: { flex: 1, backgroundColor: colors.brand },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
  },
  identity: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  tile: { marginBottom: spacing.md },
  // As tall as the lock screen's two buttons, so that the mark stays put while the vault opens.
  actions: { minHeight: sizes.control * 2 + spacing.md, justifyContent: 'flex-end', gap: spacing.md },
}));
