import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { FITTED, panBy, type Point, type Zoom, zoomBy, type ZoomLayout } from '../../domain/zoom';

const TAP_SCALE = 2.5;
const PAN_SHARE = 0.4;
const GLIDE = { duration: 180 };
const DOUBLE_TAP_WINDOW = { duration: 300, reduceMotion: ReduceMotion.Never };

/** Tap, pinch and pan on one picture, and the same moves for buttons. */
export function useZoom(layout: ZoomLayout) {
  const target = useSharedValue(FITTED);
  const scale = useSharedValue(FITTED.scale);
  const x = useSharedValue(FITTED.x);
  const y = useSharedValue(FITTED.y);
  const sinceTap = useSharedValue(1);
  const [restingScale, setRestingScale] = useState(FITTED.scale);

  const follow = (zoom: Zoom) => {
    'worklet';
    target.set(zoom);
    scale.set(zoom.scale);
    x.set(zoom.x);
    y.set(zoom.y);
  };

  const glide = (zoom: Zoom) => {
    'worklet';
    target.set(zoom);
    scale.set(withTiming(zoom.scale, GLIDE));
    x.set(withTiming(zoom.x, GLIDE));
    y.set(withTiming(zoom.y, GLIDE));
    scheduleOnRN(setRestingScale, zoom.scale);
  };

  const pinch = Gesture.Pinch()
    .onChange((event) => follow(zoomBy(target.get(), event.scaleChange, { x: event.focalX, y: event.focalY }, layout)))
    .onEnd(() => glide(target.get()));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange((event) => follow(panBy(target.get(), { x: event.changeX, y: event.changeY }, layout)));

  // The first tap acts at once and a quick second one is ignored, so that a double tap zooms too.
  const tap = Gesture.Tap()
    .maxDistance(10)
    .onStart((event) => {
      if (sinceTap.get() < 1) return;
      sinceTap.set(0);
      sinceTap.set(withTiming(1, DOUBLE_TAP_WINDOW));
      glide(target.get().scale > 1 ? FITTED : zoomBy(FITTED, TAP_SCALE, event, layout));
    });

  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  const { width, height } = layout.stage;
  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), tap),
    style,
    scale: restingScale,
    fit: () => glide(FITTED),
    zoom: (factor: number) => glide(zoomBy(target.get(), factor, { x: width / 2, y: height / 2 }, layout)),
    look: (toward: Point) =>
      glide(panBy(target.get(), { x: -toward.x * width * PAN_SHARE, y: -toward.y * height * PAN_SHARE }, layout)),
  };
}
