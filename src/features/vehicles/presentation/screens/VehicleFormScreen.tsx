import { BarHeader } from '@/components/ui/BarHeader';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import type { ScreenProps } from '@/src/infrastructure/navigation/routes';

import { useVehicleFormStartQuery } from '../../application/vehicleFormApi';
import { VehicleForm } from '../components/VehicleForm';

export function VehicleFormScreen({ route }: ScreenProps<'VehicleForm'>) {
  const { t } = useLocalizer();
  const query = useVehicleFormStartQuery(route.params);
  const title = t(route.params.vehicleId ? 'vehicles.edit' : 'vehicles.form.newTitle');
  if (query.data) return <VehicleForm title={title} {...query.data} />;
  return (
    <Screen header={<BarHeader title={title} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
