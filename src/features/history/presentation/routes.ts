import type { Screens } from '@/src/infrastructure/navigation/routes';

import type { HistoryParts } from '../domain/History';

declare module '@/src/infrastructure/navigation/routes' {
  interface StackRoutes {
    ServiceHistory: { vehicleId: string };
    ServiceHistoryPreview: { vehicleId: string; parts: HistoryParts };
  }
}

export const historyScreens = {
  ServiceHistory: { load: () => require('./screens/ServiceHistoryScreen').ServiceHistoryScreen },
  ServiceHistoryPreview: { load: () => require('./screens/ServiceHistoryPreviewScreen').ServiceHistoryPreviewScreen },
} satisfies Screens;
