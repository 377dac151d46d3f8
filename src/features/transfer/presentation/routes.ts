import type { Screens } from '@/src/infrastructure/navigation/routes';

export const transferScreens = {} satisfies Screens;
