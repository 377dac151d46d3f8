import type { FieldValues } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { FieldFrame } from '@/components/form/FieldFrame';
import { type FieldProps, useField } from '@/components/form/useField';
import { AppText } from '@/components/ui/AppText';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';
import { tint } from '@/src/infrastructure/theme/tokens';

import { impactDrawing } from '../../domain/impactDrawing';
import { impactNames } from '../../domain/impactNames';
import { type ImpactPoint, impactPoints } from '../../domain/ImpactPoint';
import { DrawingView } from './DrawingView';

interface ImpactFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Its place in the report: 0 is the driver's own. */
  vehicle: number;
}

export function ImpactField<Values extends FieldValues, Output>({
  control,
  name,
  vehicle,
  ...frame
}: ImpactFieldProps<Values, Output>) {
  const { t } = useLocalizer();
  const styles = useStyles();
  const { value: hits, onChange, error } = useField<ImpactPoint[], Values, Output>(control, name);
  const drawing = impactDrawing(vehicle, hits, { picker: true });
  const toggle = (point: ImpactPoint) =>
    onChange(hits.includes(point) ? hits.filter((hit) => hit !== point) : [...hits, point]);

  return (
    <FieldFrame {...frame} error={error}>
      <View role="group" aria-label={frame.label} style={styles.box}>
        <AppText aria-hidden variant="caption" color="secondary">
          {t('diagrams.points.front')}
        </AppText>
        <View style={[styles.grid, { width: drawing.width }]}>
          <DrawingView drawing={drawing} />
          {impactPoints.map((point) => (
            <Pressable
              key={point}
              role="checkbox"
              aria-label={t(`diagrams.points.${point}`)}
              aria-checked={hits.includes(point)}
              onPress={() => toggle(point)}
              style={({ pressed }) => [
                { width: drawing.width / 3, height: drawing.height / 3 },
                pressed && styles.pressed,
              ]}
            />
          ))}
        </View>
        <AppText variant={hits.length ? 'label' : 'note'} color={hits.length ? 'text' : 'secondary'} align="center">
          {impactNames(hits, t).join(' · ') || t('diagrams.impactHint')}
        </AppText>
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors, spacing, radii }) => ({
  box: {
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: spacing.xs },
  pressed: { borderRadius: radii.control, backgroundColor: tint(colors.primary) },
}));
