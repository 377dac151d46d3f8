import createIconSet from '@expo/vector-icons/createIconSet';

import glyphMap from '@/assets/icons/glyphMap.json';
import type { ColorName } from '@/src/infrastructure/theme/tokens';
import { useTheme } from '@/src/infrastructure/theme/useTheme';

/** A Material Design Icons name. After adding one to the source, run `npm run icons` to regenerate the font subset. */
export type IconName = keyof typeof glyphMap;

const IconSet = createIconSet(glyphMap, 'icons', require('@/assets/icons/icons.ttf'));

export const iconFont = IconSet.font;

interface IconProps {
  name: IconName;
  size?: number;
  /** A colour's name, or a value taken from the theme. */
  color?: ColorName | (string & {});
}

/** Decoration: screen readers skip it, so the words beside it or its control's label must say the same. */
export function Icon({ name, size = 24, color = 'text' }: IconProps) {
  const colors: Record<string, string> = useTheme().colors;
  return <IconSet aria-hidden name={name} size={size} color={colors[color] ?? color} />;
}
