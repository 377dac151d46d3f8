import { useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { radii } from '@/src/infrastructure/theme/tokens';

import { type Point, type Sketch, SKETCH_SIZE } from '../../domain/Sketch';
import { applyDrag, continueDrag, type Drag, startDrag } from '../../domain/sketchDrag';
import { sketchDrawing } from '../../domain/sketchDrawing';
import { DrawingView } from './DrawingView';

interface SketchCanvasProps {
  sketch: Sketch;
  side: number;
  selected: number | null;
  onSelect(vehicle: number): void;
  /** Called once for a whole drag, when the finger lifts. */
  onChange(next: Sketch): void;
}

export function SketchCanvas({ sketch, side, selected, onSelect, onChange }: SketchCanvasProps) {
  const { t } = useLocalizer();
  // Touches can come faster than renders, so the handlers read the drag from here.
  const finger = useRef<{ corner: Point; drag: Drag }>(null);
  const [shownDrag, setShownDrag] = useState<Drag>();

  const pointOf = ({ nativeEvent }: GestureResponderEvent, [left, top]: Point): Point => [
    ((nativeEvent.pageX - left) * SKETCH_SIZE) / side,
    ((nativeEvent.pageY - top) * SKETCH_SIZE) / side,
  ];

  function press(event: GestureResponderEvent) {
    // Only the first touch's location is sure to be measured from this view.
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    const corner: Point = [pageX - locationX, pageY - locationY];
    const drag = startDrag(sketch, selected, pointOf(event, corner));
    finger.current = { corner, drag };
    if (drag.grip) onSelect(drag.grip.car.vehicle);
  }

  function move(event: GestureResponderEvent) {
    // With a second finger down, the position could be either's.
    if (!finger.current || event.nativeEvent.touches.length > 1) return;
    finger.current.drag = continueDrag(finger.current.drag, pointOf(event, finger.current.corner));
    setShownDrag(finger.current.drag);
  }

  function lift() {
    if (finger.current) onChange(applyDrag(sketch, finger.current.drag));
    finger.current = null;
    setShownDrag(undefined);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('diagrams.sketch.canvas')}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={press}
      onResponderMove={move}
      onResponderRelease={lift}
      onResponderTerminate={lift}
      style={[styles.canvas, { width: side, height: side }]}
    >
      <DrawingView drawing={sketchDrawing(shownDrag ? applyDrag(sketch, shownDrag) : sketch, selected)} />
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { alignSelf: 'center', borderRadius: radii.control, overflow: 'hidden' } });
