import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { IconButton } from '@/components/ui/IconButton';
import { Rule } from '@/components/ui/Rule';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { sizes, spacing } from '@/src/infrastructure/theme/tokens';

import { emptySketch, isBlankSketch, roads } from '../../domain/Sketch';
import { findCar, isFull, MAX_STROKES, newCar, withCar } from '../../domain/sketchEdits';
import { vehicleLetter } from '../../domain/vehicleLetter';
import type { SketchHistory } from '../hooks/useSketchHistory';
import { CarButtons } from './CarButtons';
import { SketchCanvas } from './SketchCanvas';

interface SketchEditorProps {
  history: SketchHistory;
  vehicleCount: number;
  onDone(): void;
}

/** Only the tools scroll. The canvas lies outside every scroll view, so a finger on it always draws. */
export function SketchEditor({ history: { sketch, change, canUndo, undo }, vehicleCount, onDone }: SketchEditorProps) {
  const { t } = useLocalizer();
  const { width, height } = useSafeAreaFrame();
  const [selected, setSelected] = useState<number | null>(null);
  const car = findCar(sketch, selected);
  const side = Math.min(Math.min(width, sizes.column) - 2 * spacing.gutter, height * 0.45);

  const carOptions = Array.from({ length: vehicleCount }, (_, vehicle) => ({
    value: vehicle,
    label: t(vehicle === 0 ? 'diagrams.car.mine' : 'diagrams.car.other', { letter: vehicleLetter(vehicle) }),
    icon: findCar(sketch, vehicle) ? ('car' as const) : ('plus' as const),
  }));

  function placeAndSelect(vehicle: number) {
    if (!findCar(sketch, vehicle)) change(withCar(sketch, newCar(vehicle)));
    setSelected(vehicle);
  }

  return (
    <>
      <AppText role="heading" variant="heading" style={styles.title}>
        {t('diagrams.sketch.title')}
      </AppText>
      <SketchCanvas sketch={sketch} side={side} selected={selected} onSelect={setSelected} onChange={change} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.tools}>
        {isFull(sketch) && <Banner variant="warning" message={t('diagrams.sketch.full', { limit: MAX_STROKES })} />}
        <AppText variant="meta" color="secondary" align="center">
          {t('diagrams.sketch.hint')}
        </AppText>
        <SegmentedControl
          label={t('diagrams.sketch.road')}
          options={roads.map((road) => ({ value: road, label: t(`diagrams.roads.${road}`) }))}
          value={sketch.road}
          onChange={(road) => road !== sketch.road && change({ ...sketch, road })}
        />
        <ChoiceChips
          label={t('diagrams.sketch.cars')}
          options={carOptions}
          value={car?.vehicle ?? null}
          onChange={placeAndSelect}
        />
        <CarButtons sketch={sketch} car={car} onChange={change} />
      </ScrollView>
      <Rule />
      <View style={styles.bar}>
        <IconButton icon="undo" label={t('common.undo')} disabled={!canUndo} onPress={undo} />
        <IconButton
          icon="eraser"
          label={t('diagrams.sketch.clear')}
          disabled={isBlankSketch(sketch)}
          onPress={() => change({ ...emptySketch, road: sketch.road })}
        />
        <Button label={t('common.done')} onPress={onDone} style={styles.done} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.gutter, paddingTop: 20, paddingBottom: spacing.md },
  tools: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.md },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  done: { flex: 1, marginHorizontal: spacing.sm },
});
