import type { Screens } from '@/src/infrastructure/navigation/routes';

declare module '@/src/infrastructure/navigation/routes' {
  interface StackRoutes {
    ReportWizard: { reportId: string };
  }
}

export const accidentScreens = {} satisfies Screens;
