import type { Screens } from '@/src/infrastructure/navigation/routes';

declare module '@/src/infrastructure/navigation/routes' {
  interface StackRoutes {
    ReportPreview: { reportId: string };
  }
}

export const reportScreens = {} satisfies Screens;
