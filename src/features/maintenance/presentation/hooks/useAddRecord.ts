import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

/** Opens the empty form for each kind of record. */
export function useAddRecord(vehicleId: string) {
  const navigation = useAppNavigation();
  return {
    service: () => navigation.navigate('ServiceForm', { vehicleId }),
    reading: () => navigation.navigate('ReadingForm', { vehicleId }),
    fillUp: () => navigation.navigate('ReadingForm', { vehicleId, fillUp: true }),
    schedule: () => navigation.navigate('ScheduleForm', { vehicleId }),
  };
}
