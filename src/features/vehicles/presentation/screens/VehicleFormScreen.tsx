import { WhenLoaded } from '@/components/ui/WhenLoaded';
import type { ScreenProps } from '@/src/infrastructure/navigation/routes';

import { useVehicleFormStartQuery } from '../../application/vehicleFormApi';
import { VehicleForm } from '../components/VehicleForm';

export function VehicleFormScreen({ route }: ScreenProps<'VehicleForm'>) {
  const query = useVehicleFormStartQuery(route.params);
  const title = route.params.vehicleId ? 'vehicles.edit' : 'vehicles.form.newTitle';
  return (
    <WhenLoaded title={title} query={query}>
      {(start) => <VehicleForm title={title} {...start} />}
    </WhenLoaded>
  );
}
