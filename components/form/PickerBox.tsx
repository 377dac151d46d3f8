import { type Ref, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';

import { PickerPrompt } from './PickerPrompt';
import { useBoxStyles } from './useBoxStyles';

interface PickerBoxProps {
  mode: 'date' | 'time';
  label: string;
  chosen: { instant: Date; text: string } | null;
  invalid: boolean;
  onPick(value: Date): void;
  onClear?(): void;
  ref?: Ref<View>;
}

/** Looks like an input, and opens the system's date or time picker. */
export function PickerBox({ mode, label, chosen, invalid, onPick, onClear, ref }: PickerBoxProps) {
  const { clock } = useDevice();
  const { t } = useLocalizer();
  const box = useBoxStyles();
  const [openedAt, setOpenedAt] = useState<Date | null>(null);
  const text = chosen?.text ?? t(mode === 'date' ? 'common.field.chooseDay' : 'common.field.chooseTime');
  const clearable = chosen && onClear;

  function open() {
    Keyboard.dismiss();
    setOpenedAt(chosen?.instant ?? clock.now());
  }

  return (
    <View style={[box.box, invalid && box.invalid]}>
      <Touchable ref={ref} label={`${label}, ${text}`} onPress={open} style={[styles.opener, box.withIcon]}>
        {!clearable && <Icon name={mode === 'date' ? 'calendar' : 'clock-outline'} size={20} color="secondary" />}
        <AppText color={chosen ? 'text' : 'secondary'} style={styles.text}>
          {text}
        </AppText>
      </Touchable>
      {clearable && (
        <IconButton
          icon="close-circle"
          size={18}
          color="secondary"
          label={t('common.field.clearNamed', { label })}
          onPress={onClear}
        />
      )}
      {openedAt && (
        <PickerPrompt mode={mode} label={label} initial={openedAt} onPick={onPick} onClose={() => setOpenedAt(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
