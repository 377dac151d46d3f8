import type { Screens } from '@/src/infrastructure/navigation/routes';

export const searchScreens = {} satisfies Screens;
