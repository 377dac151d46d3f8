import type { Screens } from '@/src/infrastructure/navigation/routes';

export const helpScreens = {} satisfies Screens;
