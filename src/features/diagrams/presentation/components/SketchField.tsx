import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/components/form/FieldFrame';
import { type FieldProps, useField } from '@/components/form/useField';
import { ListCard } from '@/components/ui/ListCard';
import { Overlay } from '@/components/ui/Overlay';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { radii } from '@/src/infrastructure/theme/tokens';

import { isBlankSketch, type Sketch } from '../../domain/Sketch';
import { sketchDrawing } from '../../domain/sketchDrawing';
import { useSketchHistory } from '../hooks/useSketchHistory';
import { DrawingView } from './DrawingView';
import { SketchEditor } from './SketchEditor';

/** The other car can be sketched before its driver is entered. */
const FEWEST_VEHICLES = 2;

interface SketchFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** The driver's own vehicle and the others in the report. */
  vehicleCount: number;
}

export function SketchField<Values extends FieldValues, Output>({
  control,
  name,
  vehicleCount,
  ...frame
}: SketchFieldProps<Values, Output>) {
  const { t } = useLocalizer();
  const { value: sketch, onChange, error } = useField<Sketch, Values, Output>(control, name);
  const history = useSketchHistory(sketch, onChange);
  const [editing, setEditing] = useState(false);
  const blank = isBlankSketch(sketch);
  const drawing = sketchDrawing(sketch);
  // Text shapes are illegible at thumbnail size.
  const thumbnail = { ...drawing, shapes: drawing.shapes.filter((shape) => 'path' in shape) };
  const close = () => setEditing(false);

  return (
    <FieldFrame {...frame} error={error}>
      <ListCard
        title={t(blank ? 'diagrams.sketch.draw' : 'diagrams.sketch.edit')}
        subtitle={t(blank ? 'diagrams.sketch.invitation' : `diagrams.roads.${sketch.road}`)}
        leading={
          <View style={styles.thumbnail}>
            <DrawingView drawing={thumbnail} />
          </View>
        }
        chevron
        onPress={() => setEditing(true)}
      />
      {editing && (
        <Overlay placement="bottom" title={t('diagrams.sketch.title')} onClose={close}>
          <SketchEditor history={history} vehicleCount={Math.max(FEWEST_VEHICLES, vehicleCount)} onDone={close} />
        </Overlay>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 72, borderRadius: radii.control, overflow: 'hidden' },
});
