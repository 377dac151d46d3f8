import type { Screens } from '@/src/infrastructure/navigation/routes';

declare module '@/src/infrastructure/navigation/routes' {
  interface StackRoutes {
    Help: undefined;
    About: undefined;
  }
}

export const helpScreens = {
  Help: { load: () => require('./screens/HelpScreen').HelpScreen },
  About: { load: () => require('./screens/AboutScreen').AboutScreen },
} satisfies Screens;
