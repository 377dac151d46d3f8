import type { Screens } from '@/src/infrastructure/navigation/routes';

export const accidentScreens = {} satisfies Screens;
