import type { Screens } from '@/src/infrastructure/navigation/routes';

declare module '@/src/infrastructure/navigation/routes' {
  interface StackRoutes {
    Search: undefined;
  }
}

export const searchScreens = {
  Search: { load: () => require('./screens/SearchScreen').SearchScreen },
} satisfies Screens;
