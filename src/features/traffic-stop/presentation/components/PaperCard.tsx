import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Rule } from '@/components/ui/Rule';
import { documentTitle, issuerLabel, numberLabel, phoneLabel } from '@/src/features/documents/domain/labels';
import type { StringKey } from '@/src/infrastructure/localization/keys';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing, type TextVariant } from '@/src/infrastructure/theme/tokens';
import type { Day } from '@/src/shared/day';

import type { StopCard } from '../../domain/stopCards';
import { CardPdfs } from './CardPdfs';
import { CardPictures } from './CardPictures';

type Fact = [label: StringKey | null, value: string | null, variant?: TextVariant];

export function PaperCard({ card, onView }: { card: StopCard; onView(imageId: string): void }) {
  const { t, format } = useLocalizer();
  const written = (day: Day | null) => day && format.day(day, 'long');
  const facts: Fact[] = [
    [numberLabel(card.type), card.number, 'title'],
    [issuerLabel(card.type), card.issuer],
    ['trafficStop.validFrom', written(card.startsOn)],
    ['trafficStop.validThrough', written(card.expiresOn)],
    ['trafficStop.issued', written(card.issuedOn)],
    [phoneLabel(card.type), card.claimsPhone],
  ];
  const hasFacts = facts.some(([, value]) => value);
  const hasImages = card.images.length > 0;

  return (
    <ScrollView
      tabIndex={hasImages ? undefined : 0}
      alwaysBounceVertical={false}
      style={styles.scroller}
      contentContainerStyle={styles.room}
    >
      <Card>
        <CardPictures images={card.images} owner={documentTitle(card, t)} onView={onView} />
        <CardPdfs images={card.images} onView={onView} />
        {hasImages && hasFacts && <Rule />}
        {facts.map(
          ([label, value, variant = 'subtitle']) =>
            label &&
            !!value && (
              <View key={label} accessible>
                <AppText variant="meta" color="secondary">
                  {t(label)}
                </AppText>
                <AppText variant={variant} maxFontSizeMultiplier={1.5}>
                  {value}
                </AppText>
              </View>
            ),
        )}
        {!hasImages && !hasFacts && <AppText color="secondary">{t('trafficStop.blank')}</AppText>}
      </Card>
    </ScrollView>
  );
}

/** A browser's scroller would otherwise take sideways drags from the carousel. */
const UP_AND_DOWN_ONLY = { touchAction: 'pan-y' } as const;

const styles = StyleSheet.create({
  scroller: { flex: 1, ...UP_AND_DOWN_ONLY },
  room: { paddingHorizontal: spacing.gutter },
});
