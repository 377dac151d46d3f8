import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';
import { useTheme } from '@/src/infrastructure/theme/useTheme';

import { dearestTypes, type TypeSpending } from '../../domain/spending';
import { FigureLine } from './FigureLine';

const BAR = { height: 8, rx: 4 };

export function TypesCard({ types, currency }: { types: TypeSpending[]; currency: string }) {
  const { t, format } = useLocalizer();
  const { colors } = useTheme();
  const { named, rest } = dearestTypes(currency, types);
  const lines = rest.minor === 0 ? named : [...named, { ...rest, serviceType: t('maintenance.statistics.rest') }];
  const dearest = Math.max(1, ...lines.map(({ minor }) => minor));
  if (lines.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('maintenance.statistics.byType')} />
      <Card>
        {lines.map((line, rank) => (
          <View key={rank} style={styles.line}>
            <FigureLine label={line.serviceType} value={format.money(line)} />
            <Svg aria-hidden width="100%" height={BAR.height}>
              <Rect {...BAR} width="100%" fill={colors.input} />
              <Rect {...BAR} width={`${(100 * Math.max(0, line.minor)) / dearest}%`} fill={colors.accent} />
            </Svg>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ line: { gap: spacing.xs } });
