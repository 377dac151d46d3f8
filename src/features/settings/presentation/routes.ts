import type { Screens } from '@/src/infrastructure/navigation/routes';

export const settingsScreens = {} satisfies Screens;
