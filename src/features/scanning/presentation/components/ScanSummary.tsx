import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { StringKey } from '@/src/infrastructure/localization/keys';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

export type ScanFact = [label: StringKey, value: string | number | null];

export function ScanSummary({ facts }: { facts: ScanFact[] }) {
  const { t } = useLocalizer();
  return (
    <Card>
      {facts.map(([label, value]) => (
        <View key={label} accessible>
          <AppText variant="meta" color="secondary">
            {t(label)}
          </AppText>
          {value === null ? (
            <AppText color="secondary">{t('scanning.absent')}</AppText>
          ) : (
            <AppText variant="subtitle">{value}</AppText>
          )}
        </View>
      ))}
    </Card>
  );
}
