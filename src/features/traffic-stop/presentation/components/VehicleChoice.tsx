import { FlatList } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BarHeader } from '@/components/ui/BarHeader';
import { ListCard } from '@/components/ui/ListCard';
import { LIST_VIRTUALIZATION } from '@/components/ui/listVirtualization';
import { Screen } from '@/components/ui/Screen';
import { useContentStyle } from '@/components/ui/useContentStyle';
import { type Vehicle, vehicleTitle } from '@/src/features/vehicles/domain/Vehicle';
import { vehicleByline, vehicleLook } from '@/src/features/vehicles/presentation/vehicleLook';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

export function VehicleChoice({ vehicles, onChoose }: { vehicles: Vehicle[]; onChoose(id: string): void }) {
  const { t } = useLocalizer();
  const contentStyle = useContentStyle();
  return (
    <Screen layout="fixed" header={<BarHeader title={t('trafficStop.title')} leading="close" />}>
      <FlatList
        {...LIST_VIRTUALIZATION}
        data={vehicles}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <AppText role="heading" variant="subtitle">
            {t('trafficStop.choose')}
          </AppText>
        }
        renderItem={({ item: vehicle }) => (
          <ListCard
            {...vehicleLook(vehicle)}
            title={vehicleTitle(vehicle)}
            subtitle={vehicleByline(vehicle)}
            onPress={() => onChoose(vehicle.id)}
          />
        )}
      />
    </Screen>
  );
}
