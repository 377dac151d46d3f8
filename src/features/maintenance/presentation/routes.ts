import type { Screens } from '@/src/infrastructure/navigation/routes';

export const maintenanceScreens = {} satisfies Screens;
