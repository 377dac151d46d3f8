import type { ViewStyle } from 'react-native';

import { sizes } from '@/src/infrastructure/theme/tokens';

/** The full width of a phone, and a centred column on a tablet. */
export const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' } satisfies ViewStyle;
