import { useDeferredValue, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import { Coverable } from '@/components/ui/Coverable';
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

/** Above this offset, as a fraction of the card's width, a release ends a swipe and does not count as a tap. */
const MAX_TAP_PROGRESS = 0.05;

interface ViewedImage {
  card: StopCard;
  imageId: string;
}

export function StopDeck({ papers }: { papers: StopPapers }) {
  const { t } = useLocalizer();
  const cards = stopCards(papers, useToday());
  if (cards.length === 0) {
    return <EmptyState icon="card-off" title={t('trafficStop.empty.title')} message={t('trafficStop.empty.message')} />;
  }
  return <CardCarousel cards={cards} />;
}

function CardCarousel({ cards }: { cards: StopCard[] }) {
  const { t } = useLocalizer();
  const screen = useWindowDimensions();
  const carousel = useRef<CarouselRef>(null);
  const [current, setCurrent] = useState(0);
  const width = Math.min(screen.width, sizes.column);
  const swipe = useCardSwipe(cards.length, width, setCurrent);
  const [viewed, setViewed] = useState<ViewedImage>();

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
        renderItem={({ item: card, index, relativeProgress }) => (
          <CarouselItem card={card} isCurrent={index === current} swipeProgress={relativeProgress} onView={setViewed} />
        )}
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

interface CarouselItemProps {
  card: StopCard;
  isCurrent: boolean;
  swipeProgress: Pick<SharedValue<number>, 'get'>;
  onView(image: ViewedImage): void;
}

function CarouselItem({ card, isCurrent, swipeProgress, onView }: CarouselItemProps) {
  // Off-screen cards mount in a low-priority render, after the current one.
  const isMounted = useDeferredValue(true, isCurrent);

  function viewImage(imageId: string) {
    if (Math.abs(swipeProgress.get()) < MAX_TAP_PROGRESS) onView({ card, imageId });
  }

  return (
    <Coverable covered={!isCurrent} style={styles.fill}>
      {isMounted && <PaperCard card={card} onView={viewImage} />}
    </Coverable>
  );
}

const styles = StyleSheet.create({ switcher: { paddingHorizontal: spacing.gutter }, fill: { flex: 1 } });
