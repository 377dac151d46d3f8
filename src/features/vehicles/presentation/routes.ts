import type { Screens } from '@/src/infrastructure/navigation/routes';

export const vehicleScreens = {} satisfies Screens;
