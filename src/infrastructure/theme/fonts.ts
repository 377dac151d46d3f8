import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';

import { iconFont } from '@/components/ui/Icon';

import { fontFamilies } from './tokens';

export const appFonts = {
  [fontFamilies.regular]: Outfit_400Regular,
  [fontFamilies.semibold]: Outfit_600SemiBold,
  [fontFamilies.bold]: Outfit_700Bold,
  ...iconFont,
};
