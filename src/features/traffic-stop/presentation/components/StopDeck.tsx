import { Fragment, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import { Coverable } from '@/components/ui/Coverable';
import { Deferred } from '@/components/ui/Deferred';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { documentTitle } from '@/src/features/documents/domain/labels';
import { AttachmentViewer } from '@/src/features/images/presentation/components/AttachmentViewer';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import { sizes, spacing } from '@/src/infrastructure/theme/tokens';

import { type StopCard, stopCards, type StopPapers } from '../../domain/stopCards';
import { useCardSwipe } from '../hooks/useCardSwipe';
import { PaperCard } from './PaperCard';

/** A card this far from its place, as a share of its width, is being swiped and not tapped. */
const SWIPING = 0.05;

export function StopDeck({ papers }: { papers: StopPapers }) {
  const { t } = useLocalizer();
  const cards = stopCards(papers, useToday());
  const screen = useWindowDimensions();
  const carousel = useRef<CarouselRef>(null);
  const [current, setCurrent] = useState(0);
  const width = Math.min(screen.width, sizes.column);
  const swipe = useCardSwipe(cards.length, width, setCurrent);
  const [viewed, setViewed] = useState<{ card: StopCard; imageId: string }>();

  if (cards.length === 0) {
    return <EmptyState icon="card-off" title={t('trafficStop.empty.title')} message={t('trafficStop.empty.message')} />;
  }

  function show(index: number) {
    setCurrent(index);
    carousel.current?.scrollTo({ index, animated: false });
  }

  return (
    <>
      <View style={styles.switcher}>
        <SegmentedControl
          label={t('trafficStop.documents')}
          options={cards.map((card, value) => ({ value, label: documentTitle(card, t) }))}
          value={current}
          onChange={show}
        />
      </View>
      <Carousel
        // Its cards keep the height that they first measure.
        key={`${screen.width} ${screen.height} ${screen.fontScale}`}
        ref={carousel}
        {...swipe}
        data={cards}
        keyExtractor={({ id }) => id}
        defaultIndex={current}
        // No card is blank while it slides in.
        renderWindowSize={cards.length}
        loop={false}
        // Without a width it stays invisible until it has measured itself.
        style={[styles.fill, { width }]}
        renderItem={({ item: card, index, relativeProgress }) => {
          const Wrapper = index === 0 ? Fragment : Deferred;
          return (
            <Coverable covered={index !== current} style={styles.fill}>
              <Wrapper>
                <PaperCard
                  card={card}
                  onView={(imageId) => Math.abs(relativeProgress.get()) < SWIPING && setViewed({ card, imageId })}
                />
              </Wrapper>
            </Coverable>
          );
        }}
      />
      {viewed && (
        <AttachmentViewer
          images={viewed.card.images}
          startId={viewed.imageId}
          title={documentTitle(viewed.card, t)}
          onClose={() => setViewed(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ switcher: { paddingHorizontal: spacing.gutter }, fill: { flex: 1 } });
