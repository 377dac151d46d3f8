// Metro inlines requires, so calling one of these functions evaluates the module behind its identifier.
import { NavigationContainer, useNavigationBuilder } from '@react-navigation/native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { documents } from '@/src/features/documents/data/tables';
import { vehiclesApi } from '@/src/features/vehicles/application/vehiclesApi';
import { vehicles } from '@/src/features/vehicles/data/tables';
import { VehicleList } from '@/src/features/vehicles/presentation/components/VehicleList';

import { RootNavigator } from '../navigation/RootNavigator';

/** What the first unlocked screen needs: Drizzle, Reanimated, Gesture Handler, React Navigation and the ICU data. */
export const VAULT_MODULES = [
  () => vehicles,
  () => KeyboardProvider,
  () => GestureHandlerRootView,
  () => RootNavigator,
  () => new Intl.DateTimeFormat(),
  () => [documents, vehiclesApi, VehicleList],
  () => [NavigationContainer, useNavigationBuilder],
];
