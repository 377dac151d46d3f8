import { useState } from 'react';

import { useFormExit } from '@/components/form/useFormExit';
import { useScreenForm } from '@/components/form/useScreenForm';
import { BarHeader } from '@/components/ui/BarHeader';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { Screen } from '@/components/ui/Screen';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';
import { useKept } from '@/src/infrastructure/navigation/useRouteMemory';
import type { DistanceUnit } from '@/src/shared/distance';

import type { UnitChange } from '../../application/storeVehicle';
import { useStoreVehicleMutation, type VehicleFormStart } from '../../application/vehicleFormApi';
import { useDeleteVehicleMutation } from '../../application/vehiclesApi';
import { vehicleTitle, type Vehicle } from '../../domain/Vehicle';
import { vehicleInput, vehicleSchema } from '../../domain/vehicleForm';
import { UnitChangeSheet, type UnitQuestion } from './UnitChangeSheet';
import { VehicleFields } from './VehicleFields';

/** For a vehicle that has a schedule but no mileage yet. */
const EXAMPLE_DISTANCE = 5000;

export function VehicleForm({ title, stored, unit, history }: VehicleFormStart & { title: string }) {
  const { t, region } = useLocalizer();
  const { cipher, haptics } = useDevice();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const [storeVehicle] = useStoreVehicleMutation();
  const [deleteVehicle] = useDeleteVehicleMutation();
  const [unitQuestion, setUnitQuestion] = useState<UnitQuestion>();
  const id = useKept('id', () => stored?.id ?? cipher.randomId());
  const form = useScreenForm(vehicleSchema(useToday()), vehicleInput({ ...stored, unit: unit ?? region.unit }));
  const exit = useFormExit(form);

  async function askAboutHistory(to: DistanceUnit) {
    if (!stored || !history || stored.unit === to) return undefined;
    const answer = await new Promise<UnitChange | 'cancel'>((onAnswer) =>
      setUnitQuestion({ from: stored.unit, to, example: history.mileage || EXAMPLE_DISTANCE, onAnswer }),
    );
    setUnitQuestion(undefined);
    return answer;
  }

  const save = () =>
    exit.save(async (details) => {
      const unitChange = await askAboutHistory(details.unit);
      return unitChange !== 'cancel' && storeVehicle({ ...details, id, unitChange }).unwrap();
    });

  async function remove(vehicle: Vehicle) {
    const agreed = await confirm({
      title: t('vehicles.remove.title', { vehicle: vehicleTitle(vehicle) }),
      message: t('vehicles.remove.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return;
    await exit.leaveAfter(
      async () => {
        await deleteVehicle(id).unwrap();
        haptics.play('warning');
      },
      () => navigation.popToTop(),
    );
  }

  return (
    <Screen
      header={
        <BarHeader
          title={title}
          action={
            stored && (
              <IconButton
                icon="trash-can-outline"
                color="error"
                label={t('vehicles.remove.action')}
                onPress={() => remove(stored)}
              />
            )
          }
        />
      }
      footer={
        <>
          <ProblemBanner error={exit.error} />
          <Button label={t('common.save')} busy={exit.busy} onPress={save} />
        </>
      }
    >
      <VehicleFields form={form} />
      {unitQuestion && <UnitChangeSheet {...unitQuestion} />}
    </Screen>
  );
}
