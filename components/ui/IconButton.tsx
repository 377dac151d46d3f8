import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles } from '@/src/infrastructure/theme/makeStyles';
import type { ColorName } from '@/src/infrastructure/theme/tokens';
import { useTheme } from '@/src/infrastructure/theme/useTheme';

import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useLasting } from './useLasting';
import { usePress } from './usePress';

interface IconButtonProps extends Required<ButtonAction> {
  color?: ColorName;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, color = 'text', size, disabled, style }: IconButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { press, pending } = usePress(onPress);
  const spinning = useLasting(pending);
  return (
    <Touchable label={label} onPress={press} busy={pending} disabled={disabled} style={[styles.button, style]}>
      {spinning ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={size} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ sizes, radii }) => ({
  button: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
