import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorName } from '@/src/infrastructure/theme/tokens';
import { useTheme } from '@/src/infrastructure/theme/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFont = MaterialCommunityIcons.font;

interface IconProps {
  name: IconName;
  size?: number;
  /** A colour's name, or a value taken from the theme. */
  color?: ColorName | (string & {});
}

/** Decoration: screen readers skip it, so the words beside it or its control's label must say the same. */
export function Icon({ name, size = 24, color = 'text' }: IconProps) {
  const colors: Record<string, string> = useTheme().colors;
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color] ?? color} />;
}
