import type { Screens } from '@/src/infrastructure/navigation/routes';

declare module '@/src/infrastructure/navigation/routes' {
  interface StackRoutes {
    VehicleDetail: { vehicleId: string };
    VehicleForm: { vehicleId?: string };
  }
}

export const vehicleScreens = {} satisfies Screens;
