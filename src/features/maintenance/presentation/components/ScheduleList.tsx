import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { QueryView } from '@/components/ui/QueryView';
import { isActive, type Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import { spacing } from '@/src/infrastructure/theme/tokens';

import { useDueServicesQuery } from '../../application/schedulesApi';
import { mostPressingFirst } from '../../domain/due';
import { EmptySection } from './EmptySection';
import { ScheduleCard } from './ScheduleCard';

export function ScheduleList({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useLocalizer();
  const today = useToday();
  const query = useDueServicesQuery();
  const dueServices = query.data?.filter((service) => service.vehicle.id === vehicle.id);
  return (
    <QueryView query={{ ...query, data: dueServices }}>
      {(services) =>
        services.length === 0 ? (
          <EmptySection vehicleId={vehicle.id} section="schedule" />
        ) : (
          <View style={styles.list}>
            {!isActive(vehicle) && <Banner message={t('maintenance.schedule.archived')} />}
            {mostPressingFirst(services, today).map((service) => (
              <ScheduleCard key={service.schedule.id} service={service} today={today} />
            ))}
          </View>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
