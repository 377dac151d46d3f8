import type { Screens } from '@/src/infrastructure/navigation/routes';

export const trafficStopScreens = {} satisfies Screens;
