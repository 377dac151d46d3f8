import type { Screens } from '@/src/infrastructure/navigation/routes';

declare module '@/src/infrastructure/navigation/routes' {
  interface StackRoutes {
    ServiceHistory: { vehicleId: string };
  }
}

export const historyScreens = {} satisfies Screens;
