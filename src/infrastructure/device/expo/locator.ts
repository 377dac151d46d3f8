import {
  Accuracy,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import { Platform } from 'react-native';

import type { Locator } from '../system';
import { toPermission } from './permission';

const OLDEST_FIX_MS = 15_000;

/** iOS opens a watch with its last known fix, which can lie miles back along the road. */
const isStale = (timestamp: number) => Platform.OS === 'ios' && Date.now() - timestamp > OLDEST_FIX_MS;

export const locator: Locator = {
  requestPermission: () => requestForegroundPermissionsAsync().then(toPermission),

  async watch(onFix, onError) {
    // Android would start the watch and stay silent.
    if (!(await hasServicesEnabledAsync())) throw new Error('Location is switched off');
    const subscription = await watchPositionAsync(
      // Lower accuracies may skip GPS, and the dialog asks for Google's network location.
      { accuracy: Accuracy.High, distanceInterval: 0, mayShowUserSettingsDialog: false },
      ({ coords: { latitude, longitude }, timestamp }) => {
        if (!isStale(timestamp)) onFix({ latitude, longitude });
      },
      () => onError(),
    );
    return () => subscription.remove();
  },
};
