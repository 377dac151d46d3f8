import type { Screens } from '@/src/infrastructure/navigation/routes';

declare module '@/src/infrastructure/navigation/routes' {
  interface StackRoutes {
    VehicleDetail: { vehicleId: string };
    VehicleForm: { vehicleId?: string };
  }
}

export const vehicleScreens = {
  Vault: { load: () => require('./screens/VaultScreen').VaultScreen },
  VehicleDetail: { load: () => require('./screens/VehicleDetailScreen').VehicleDetailScreen },
  VehicleForm: {
    load: () => require('./screens/VehicleFormScreen').VehicleFormScreen,
    resumeLabel: 'vehicles.form.resume',
  },
} satisfies Screens;
