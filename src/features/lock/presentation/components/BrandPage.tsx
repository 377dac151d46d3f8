import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';
import { brand, spacing } from '@/src/infrastructure/theme/tokens';
import { BRAND_MARK } from '@/src/shared/brandMark';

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
        <View aria-hidden style={styles.tile}>
          <Svg width={60} height={60} viewBox={BRAND_MARK.viewBox}>
            <Path d={BRAND_MARK.path} fill={brand.navy} fillRule="evenodd" />
          </Svg>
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
  tile: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: 28,
    backgroundColor: colors.accent,
  },
  // As tall as the lock screen's two buttons, so that the mark stays put while the vault opens.
  actions: { minHeight: sizes.control * 2 + spacing.md, justifyContent: 'flex-end', gap: spacing.md },
}));
