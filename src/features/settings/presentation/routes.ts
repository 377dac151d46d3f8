import type { Screens } from '@/src/infrastructure/navigation/routes';

declare module '@/src/infrastructure/navigation/routes' {
  interface StackRoutes {
    MyDetails: undefined;
    DeleteAllData: undefined;
  }
}

export const settingsScreens = {
  Settings: { load: () => require('./screens/SettingsScreen').SettingsScreen },
  MyDetails: { load: () => require('./screens/MyDetailsScreen').MyDetailsScreen, resumeLabel: 'settings.me.title' },
  DeleteAllData: { load: () => require('./screens/DeleteAllDataScreen').DeleteAllDataScreen },
} satisfies Screens;
