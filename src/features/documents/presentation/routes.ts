import type { Screens } from '@/src/infrastructure/navigation/routes';

export const documentScreens = {} satisfies Screens;
