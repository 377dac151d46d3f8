import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { column } from '@/components/ui/column';
import { PlateBadge } from '@/components/ui/PlateBadge';
import { type Vehicle, vehicleSubtitle, vehicleTitle } from '@/src/features/vehicles/domain/Vehicle';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

interface StopPageProps {
  vehicle?: Vehicle | null;
  onExit(): void;
  children: ReactNode;
}

export function StopPage({ vehicle, onExit, children }: StopPageProps) {
  const { t } = useLocalizer();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const title = vehicle ? vehicleTitle(vehicle) : t('trafficStop.title');
  const subtitle = vehicle && vehicleSubtitle(vehicle);
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="subtitle" maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          <View style={styles.byline}>
            {!!subtitle && (
              <AppText variant="note" color="secondary" maxFontSizeMultiplier={1.3}>
                {subtitle}
              </AppText>
            )}
            {vehicle && vehicle.plate !== title && <PlateBadge plate={vehicle.plate} />}
          </View>
        </View>
        <Button variant="outline" compact icon="lock" label={t('trafficStop.exit')} onPress={onExit} />
      </View>
      <View style={styles.body}>{children}</View>
      <View style={styles.footer}>
        <Banner message={t('trafficStop.banner')} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => {
  const bar = { ...column, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md };
  return {
    page: { flex: 1, backgroundColor: colors.page },
    header: { ...bar, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    titles: { flex: 1 },
    byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 2 },
    body: { ...column, flex: 1, gap: spacing.md },
    footer: bar,
  };
});
