import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { makeStyles } from '@/src/infrastructure/theme/makeStyles';
import { type ColorName, fontFamilies, type FontWeight, type TextVariant } from '@/src/infrastructure/theme/tokens';
import { useTheme } from '@/src/infrastructure/theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  children: ReactNode;
}

export function AppText({ variant = 'body', color = 'text', weight, align, style, ...props }: AppTextProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Text
      {...props}
      style={[
        styles[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}

const useStyles = makeStyles(({ type }) => type);
