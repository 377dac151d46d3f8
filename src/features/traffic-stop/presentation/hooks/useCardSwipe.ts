import { useSharedValue, withTiming } from 'react-native-reanimated';
import type { CarouselPanGesture } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

const SNAP_ANIMATION = { type: 'timing', duration: 250 } as const;

/** In points per second. */
const MIN_FLING_VELOCITY = 100;

/** Returns the `Carousel` props that configure its horizontal pan gesture. */
export function useCardSwipe(cardCount: number, cardWidth: number, onSnapToItem: (index: number) => void) {
  const scrollOffset = useSharedValue(0);

  function onConfigurePanGesture(gesture: CarouselPanGesture) {
    // Vertical drags go to the card's own ScrollView.
    gesture.activeOffsetX([-12, 12]);
    gesture.config.touchAction = 'pan-y';
    // At zero release velocity the carousel snaps back to the previous index, regardless of translationX.
    gesture.onEnd(({ translationX, velocityX }) => {
      'worklet';
      if (Math.abs(velocityX) > MIN_FLING_VELOCITY || Math.abs(translationX) < cardWidth / 2) return;
      const nearestIndex = Math.max(0, Math.min(cardCount - 1, Math.round(-scrollOffset.get() / cardWidth)));
      scrollOffset.set(withTiming(-nearestIndex * cardWidth, SNAP_ANIMATION));
      scheduleOnRN(onSnapToItem, nearestIndex);
    });
  }

  return { animation: SNAP_ANIMATION, scrollOffsetValue: scrollOffset, onConfigurePanGesture, onSnapToItem };
}
