import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

import type { Section } from '../sections';

/** Closes the screens above the tabs, and shows one vehicle on the Maintenance tab. */
export function useOpenMaintenance() {
  const navigation = useAppNavigation();
  return (vehicleId: string, section: Section) =>
    navigation.navigate('Tabs', { screen: 'Maintenance', params: { vehicleId, section } }, { pop: true });
}
