import type { Screens } from '@/src/infrastructure/navigation/routes';

declare module '@/src/infrastructure/navigation/routes' {
  interface StackRoutes {
    ImportHistory: { vehicleId?: string };
  }
}

export const transferScreens = {
  ImportHistory: {
    load: () => require('./screens/ImportHistoryScreen').ImportHistoryScreen,
    resumeLabel: 'transfer.import.resume',
  },
} satisfies Screens;
