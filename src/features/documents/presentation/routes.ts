import type { Screens } from '@/src/infrastructure/navigation/routes';

import type { DocumentTarget } from '../domain/VaultDocument';

declare module '@/src/infrastructure/navigation/routes' {
  interface StackRoutes {
    DocumentForm: DocumentTarget;
  }
}

export const documentScreens = {
  DocumentForm: {
    load: () => require('./screens/DocumentFormScreen').DocumentFormScreen,
    resumeLabel: 'documents.form.resume',
  },
} satisfies Screens;
