import type { Screens } from '@/src/infrastructure/navigation/routes';

declare module '@/src/infrastructure/navigation/routes' {
  interface StackRoutes {
    ReportPreview: { reportId: string };
  }
}

export const reportScreens = {
  ReportPreview: {
    load: () => require('./screens/ReportPreviewScreen').ReportPreviewScreen,
    resumeLabel: 'report.title',
  },
} satisfies Screens;
