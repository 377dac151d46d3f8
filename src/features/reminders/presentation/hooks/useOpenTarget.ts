import { StackActions } from '@react-navigation/native';

import { OverlayContext } from '@/components/ui/overlayStore';
import { useHosted } from '@/components/ui/useHosted';
import { useOpenMaintenance } from '@/src/features/maintenance/presentation/hooks/useOpenMaintenance';
import type { StackRoutes } from '@/src/infrastructure/navigation/routes';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

import type { AlertTarget } from '../../domain/AlertTarget';

export function useOpenTarget() {
  const navigation = useAppNavigation();
  const overlays = useHosted(OverlayContext);
  const openMaintenance = useOpenMaintenance();

  /** On top, so that a half-filled form beneath is kept. A record that is open already is not opened twice. */
  function show<Name extends 'DocumentForm' | 'ReportWizard'>(name: Name, params: StackRoutes[Name]) {
    // There is no state until the first navigation.
    const { routes, index } = navigation.getState() ?? { routes: [], index: 0 };
    const place = routes.findIndex(
      (route) => route.name === name && JSON.stringify(route.params) === JSON.stringify(params),
    );
    if (place < 0) navigation.dispatch(StackActions.push(name, params));
    else if (place < index) navigation.dispatch(StackActions.pop(index - place));
  }

  return ({ kind, id }: AlertTarget) => {
    for (const overlay of overlays.get()) if (overlay.open) overlay.onClose();
    if (kind === 'document') show('DocumentForm', { documentId: id });
    else if (kind === 'report') show('ReportWizard', { reportId: id });
    else openMaintenance(id, 'schedule');
  };
}
