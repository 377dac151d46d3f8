import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { Sheet } from '@/components/ui/Sheet';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';
import type { Problem } from '@/src/shared/problem';

/** What a sheet shows at one step. */
export interface StepView {
  /** Counted from 0. Absent once the flow has reached its end. */
  step?: number;
  body: ReactNode;
  action?: ReactNode;
}

interface StepSheetProps extends StepView {
  title: string;
  steps: string[];
  problem: Problem | null;
  onClose(): void;
}

export function StepSheet({ title, steps, step, body, action, problem, onClose }: StepSheetProps) {
  const styles = useStyles();
  const footer = (!!problem || !!action) && (
    <>
      <ProblemBanner error={problem} />
      {action}
    </>
  );
  return (
    <Sheet visible title={title} onClose={onClose} footer={footer}>
      <View key={step} style={styles.body}>
        {step !== undefined && <StepTrack steps={steps} current={step} />}
        {body}
      </View>
    </Sheet>
  );
}

function StepTrack({ steps, current }: { steps: string[]; current: number }) {
  const { t } = useLocalizer();
  const styles = useStyles();
  const position = t('common.step', { number: current + 1, total: steps.length });
  useAnnouncement(`${position}: ${steps[current]}`);
  return (
    <View style={styles.track}>
      <View style={styles.segments}>
        {steps.map((name, index) => (
          <View
            key={name}
            style={[styles.segment, index < current && styles.passed, index === current && styles.active]}
          />
        ))}
      </View>
      <View style={styles.caption}>
        <AppText variant="label" color="primary">
          {steps[current]}
        </AppText>
        <AppText variant="meta" color="secondary">
          {position}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radii }) => ({
  body: { gap: spacing.lg },
  track: { gap: spacing.sm },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  passed: { backgroundColor: colors.primary },
  active: { backgroundColor: colors.accent },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
