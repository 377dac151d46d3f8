// Metro inlines requires, so calling one of these functions evaluates the module behind its identifier.
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { vehicles } from '@/src/features/vehicles/data/tables';

import { RootNavigator } from '../navigation/RootNavigator';

/** What the first unlocked screen needs: Drizzle, Reanimated, Gesture Handler, React Navigation and the ICU data. */
export const VAULT_MODULES = [
  () => vehicles,
  () => KeyboardProvider,
  () => GestureHandlerRootView,
  () => RootNavigator,
  () => new Intl.DateTimeFormat(),
];
