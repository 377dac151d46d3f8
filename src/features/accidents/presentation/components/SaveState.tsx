import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';

import { useSaveStatus } from '../hooks/useSaveStatus';
import type { DraftProps } from '../props';

const LOOKS = {
  saved: { icon: 'check', color: 'success' },
  saving: { icon: 'sync', color: 'secondary' },
  unsaved: { icon: 'alert-circle', color: 'error' },
} as const;

export function SaveState({ draft }: DraftProps) {
  const { t } = useLocalizer();
  const status = useSaveStatus(draft.autosave);
  const { icon, color } = LOOKS[status];
  return (
    <View style={styles.state}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="meta" color={color} maxFontSizeMultiplier={1.3}>
        {t(`accidents.save.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Wide enough for each word, so that the title beside it holds still.
  state: {
    minWidth: 92,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingRight: spacing.md,
  },
});
