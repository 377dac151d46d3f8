import type { Screens } from '@/src/infrastructure/navigation/routes';

export const historyScreens = {} satisfies Screens;
