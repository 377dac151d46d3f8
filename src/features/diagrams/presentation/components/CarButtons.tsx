import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import type { StringKey } from '@/src/infrastructure/localization/keys';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

import type { Sketch, SketchCar } from '../../domain/Sketch';
import { approachArrow, nudged, turned, withCar, withoutCar, withStroke } from '../../domain/sketchEdits';

type Edit = (sketch: Sketch, car: SketchCar) => Sketch;

const nudge =
  (heading: number): Edit =>
  (sketch, car) =>
    withCar(sketch, nudged(car, heading));
const turn =
  (direction: 1 | -1): Edit =>
  (sketch, car) =>
    withCar(sketch, turned(car, direction));
const addArrow: Edit = (sketch, car) => withStroke(sketch, approachArrow(car));

const BUTTONS: [IconName, StringKey, Edit][] = [
  ['arrow-left', 'diagrams.car.moveLeft', nudge(270)],
  ['arrow-up', 'diagrams.car.moveUp', nudge(0)],
  ['arrow-down', 'diagrams.car.moveDown', nudge(180)],
  ['arrow-right', 'diagrams.car.moveRight', nudge(90)],
  ['rotate-left', 'diagrams.car.turnLeft', turn(-1)],
  ['rotate-right', 'diagrams.car.turnRight', turn(1)],
  ['ray-start-arrow', 'diagrams.car.addArrow', addArrow],
  ['car-off', 'diagrams.car.remove', withoutCar],
];

interface CarButtonsProps {
  sketch: Sketch;
  car?: SketchCar;
  onChange(next: Sketch): void;
}

/** Does to the selected car what a drag can do. */
export function CarButtons({ sketch, car, onChange }: CarButtonsProps) {
  const { t } = useLocalizer();
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {BUTTONS.map(([icon, label, edit]) => (
        <IconButton
          key={icon}
          icon={icon}
          label={t(label)}
          color="primary"
          disabled={!car}
          onPress={() => car && onChange(edit(sketch, car))}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radii }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: '21%', borderRadius: radii.control, backgroundColor: colors.input },
}));
