import type { Screens } from '@/src/infrastructure/navigation/routes';

declare module '@/src/infrastructure/navigation/routes' {
  interface StackRoutes {
    TrafficStop: { vehicleId?: string } | undefined;
  }
}

export const trafficStopScreens = {
  TrafficStop: {
    load: () => require('./screens/TrafficStopScreen').TrafficStopScreen,
    resumeLabel: 'trafficStop.resume',
    holdsSwipe: true,
  },
} satisfies Screens;
