import { useEffect } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TitleHeader } from '@/components/ui/TitleHeader';
import { useStopGuard } from '@/src/features/traffic-stop/presentation/hooks/useStopGuard';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import type { ScreenProps } from '@/src/infrastructure/navigation/routes';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

import { isBlank } from '../../domain/Party';

const FACTS = ['name', 'phone', 'plate', 'insurer', 'policyNo'] as const;

export function ExchangeCardScreen({ route: { params: card }, navigation }: ScreenProps<'ExchangeCard'>) {
  const { t } = useLocalizer();
  const { display } = useDevice();
  const styles = useStyles();
  useStopGuard('accidents.exchange.leaveReason');
  useEffect(() => display.keepAwake(), [display]);

  return (
    <Screen
      header={<TitleHeader title={t('accidents.exchange.title')} />}
      footer={
        <Button variant="outline" icon="lock" label={t('trafficStop.exit')} onPress={() => navigation.goBack()} />
      }
    >
      <View role="group" aria-label={t('accidents.exchange.title')} tabIndex={0} style={styles.card}>
        {FACTS.filter((fact) => !isBlank(card[fact])).map((fact) => (
          <View key={fact} accessible>
            <AppText variant="note" color="onBrandSecondary">
              {t(`accidents.field.${fact}`)}
            </AppText>
            <AppText variant={fact === 'insurer' ? 'subtitle' : 'title'} color="onBrand" maxFontSizeMultiplier={1.5}>
              {card[fact].trim()}
            </AppText>
          </View>
        ))}
      </View>
      <Banner message={t('accidents.exchange.invitation')} />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.lg, padding: spacing.xl, borderRadius: radii.sheet, backgroundColor: colors.brand },
}));
