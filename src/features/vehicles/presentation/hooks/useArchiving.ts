import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

import { useSetArchivedMutation } from '../../application/vehiclesApi';
import { vehicleTitle, type Vehicle } from '../../domain/Vehicle';

export function useArchiving(vehicle: Vehicle) {
  const { t } = useLocalizer();
  const confirm = useConfirm();
  const toast = useToast();
  const navigation = useAppNavigation();
  const [setArchived] = useSetArchivedMutation();
  const name = { vehicle: vehicleTitle(vehicle) };

  async function archive() {
    const agreed = await confirm({
      title: t('vehicles.archive.title', name),
      message: t('vehicles.archive.message'),
      confirmLabel: t('vehicles.archive.confirm'),
    });
    if (!agreed) return;
    await setArchived({ id: vehicle.id, archived: true }).unwrap();
    navigation.goBack();
    toast(t('vehicles.archive.done', name));
  }

  return { archive, bringBack: () => setArchived({ id: vehicle.id, archived: false }).unwrap() };
}
