import type { Screens } from '@/src/infrastructure/navigation/routes';

export const backupScreens = {} satisfies Screens;
