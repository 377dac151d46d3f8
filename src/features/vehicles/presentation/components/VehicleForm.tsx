import { useState } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { useRecordId } from '@/components/form/useRecordId';
import { useScreenForm } from '@/components/form/useScreenForm';
import type { StringKey } from '@/src/infrastructure/localization/keys';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';
import type { DistanceUnit } from '@/src/shared/distance';

import type { UnitChange } from '../../application/storeVehicle';
import { useStoreVehicleMutation, type VehicleFormStart } from '../../application/vehicleFormApi';
import { useDeleteVehicleMutation } from '../../application/vehiclesApi';
import { vehicleTitle, type VehicleDetails } from '../../domain/Vehicle';
import { vehicleInput, vehicleSchema } from '../../domain/vehicleForm';
import { UnitChangeSheet, type UnitQuestion } from './UnitChangeSheet';
import { VehicleFields } from './VehicleFields';

/** For a vehicle that has a schedule but no mileage yet. */
const EXAMPLE_DISTANCE = 5000;

export function VehicleForm({ title, stored, unit, history }: VehicleFormStart & { title: StringKey }) {
  const { t, region } = useLocalizer();
  const navigation = useAppNavigation();
  const [storeVehicle] = useStoreVehicleMutation();
  const [deleteVehicle] = useDeleteVehicleMutation();
  const [unitQuestion, setUnitQuestion] = useState<UnitQuestion>();
  const id = useRecordId(stored);
  const form = useScreenForm(vehicleSchema(useToday()), vehicleInput({ ...stored, unit: unit ?? region.unit }));

  async function askAboutHistory(to: DistanceUnit) {
    if (!stored || !history || stored.unit === to) return undefined;
    const answer = await new Promise<UnitChange | 'cancel'>((onAnswer) =>
      setUnitQuestion({ from: stored.unit, to, example: history.mileage || EXAMPLE_DISTANCE, onAnswer }),
    );
    setUnitQuestion(undefined);
    return answer;
  }

  async function save(details: VehicleDetails) {
    const unitChange = await askAboutHistory(details.unit);
    return unitChange !== 'cancel' && storeVehicle({ ...details, id, unitChange }).unwrap();
  }

  const deletion = stored && {
    label: t('vehicles.remove.action'),
    question: {
      title: t('vehicles.remove.title', { vehicle: vehicleTitle(stored) }),
      message: t('vehicles.remove.message'),
    },
    run: () => deleteVehicle(id).unwrap(),
    leave: () => navigation.popToTop(),
  };

  return (
    <FormScreen title={t(title)} form={form} onSave={save} deletion={deletion}>
      <VehicleFields form={form} />
      {unitQuestion && <UnitChangeSheet {...unitQuestion} />}
    </FormScreen>
  );
}
