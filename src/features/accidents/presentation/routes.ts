import type { Screens } from '@/src/infrastructure/navigation/routes';

declare module '@/src/infrastructure/navigation/routes' {
  interface StackRoutes {
    ReportWizard: { reportId: string };
    /** The card is handed only what the other driver may see. */
    ExchangeCard: { name: string; phone: string; plate: string; insurer: string; policyNo: string };
  }
}

export const accidentScreens = {
  Accidents: { load: () => require('./screens/AccidentsScreen').AccidentsScreen },
  ReportWizard: {
    load: () => require('./screens/ReportWizardScreen').ReportWizardScreen,
    resumeLabel: 'accidents.wizard.title',
    holdsSwipe: true,
  },
  ExchangeCard: { load: () => require('./screens/ExchangeCardScreen').ExchangeCardScreen, holdsSwipe: true },
} satisfies Screens;
