import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { StringKey } from '@/src/infrastructure/localization/keys';

export type TabRoutes = {
  Vault: undefined;
  Maintenance: { vehicleId: string; section?: 'service' | 'mileage' | 'schedule' } | undefined;
  Accidents: undefined;
  Settings: undefined;
};

/** Each feature adds its routes and their parameters in its `presentation/routes.ts`. */
export interface StackRoutes {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
}

export type StackParams = { [Name in keyof StackRoutes]: StackRoutes[Name] };

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackParams, Name>;

export interface ScreenEntry {
  /** Requires the screen, so that its code is evaluated on first use. */
  load(): ComponentType<object>;
  /** Names the screen on the "Continue" card. Without it, a lock simply closes the screen. */
  resumeLabel?: StringKey;
  /** Turns off the swipe that goes back. */
  holdsSwipe?: boolean;
}

export type Screens = Partial<Record<keyof StackRoutes | keyof TabRoutes, ScreenEntry>>;
