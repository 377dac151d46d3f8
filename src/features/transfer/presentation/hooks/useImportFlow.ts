import { useSyncExternalStore } from 'react';
import { useDispatch } from 'react-redux';

import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import { useKept } from '@/src/infrastructure/navigation/useRouteMemory';
import { vaultApi } from '@/src/infrastructure/store/vaultApi';
import { useServices } from '@/src/infrastructure/vault/ServicesContext';

import { createImportFlow } from '../../application/ImportFlow';

export function useImportFlow(openedFrom?: string) {
  const { t, region } = useLocalizer();
  const today = useToday();
  const services = useServices();
  const dispatch = useDispatch();
  const flow = useKept(
    'import',
    () => createImportFlow(services, { today, region, openedFrom, unnamedWork: t('transfer.kinds.service') }),
    ({ abandon }) => abandon(),
  );
  const state = useSyncExternalStore(flow.state.subscribe, flow.state.get);

  async function save() {
    if (!(await flow.save())) return;
    dispatch(vaultApi.util.invalidateTags(['Vehicles', 'Maintenance']));
    services.device.haptics.play('success');
  }

  return { flow, state, save };
}
