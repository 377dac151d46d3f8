import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Spinner } from '@/components/ui/Spinner';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';

import type { Progress } from '../../application/progress';
import { Outcome } from './Outcome';

/** Holds the screen on, since a phone that dozes off would lock the app midway. */
export function Working({ stage, percent }: Progress) {
  const { t } = useLocalizer();
  const { display } = useDevice();
  const label = t(`backup.stage.${stage}`);
  useEffect(() => display.keepAwake(), [display]);
  return (
    <Outcome icon="shield-sync" title={label} message={t('backup.stayOpen')}>
      <View style={styles.gauge}>
        {percent === undefined ? (
          <Spinner inline label={label} />
        ) : (
          <ProgressBar label={label} progress={percent / 100} />
        )}
      </View>
    </Outcome>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'stretch', height: spacing.xl, justifyContent: 'center', marginHorizontal: spacing.xl },
});
