import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { SheetOption } from '@/components/ui/SheetOption';
import { useStartReport } from '@/src/features/accidents/presentation/hooks/useStartReport';
import { AddDocumentSheet } from '@/src/features/documents/presentation/components/AddDocumentSheet';
import { useCurrentMileageQuery } from '@/src/features/maintenance/application/mileageApi';
import { useGarageQuery } from '@/src/features/vehicles/application/vehiclesApi';
import { isActive, type Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import { VehiclePickerSheet } from '@/src/features/vehicles/presentation/components/VehiclePickerSheet';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

type Step =
  { asks: 'action' } | { asks: 'vehicle'; proceed(vehicle: Vehicle): void } | { asks: 'kind'; vehicle?: Vehicle };

export function QuickActionsSheet({ onClose }: { onClose(): void }) {
  const { t, format } = useLocalizer();
  const navigation = useAppNavigation();
  const startReport = useStartReport();
  const [step, setStep] = useState<Step>({ asks: 'action' });
  const garage = useGarageQuery().data;
  const vehicles = garage?.vehicles.filter(isActive) ?? [];
  const only = vehicles.length === 1 ? vehicles[0] : undefined;
  const mileage = useCurrentMileageQuery(only?.id ?? skipToken).data;

  function startStop() {
    onClose();
    navigation.navigate('TrafficStop', {});
  }

  function addVehicle() {
    onClose();
    navigation.navigate('VehicleForm', {});
  }

  function logMileage(vehicle?: Vehicle) {
    if (!vehicle) return addVehicle();
    onClose();
    navigation.navigate('ReadingForm', { vehicleId: vehicle.id });
  }

  /** Asks which vehicle only when there is a choice. */
  const withVehicle = (proceed: (vehicle?: Vehicle) => void) =>
    vehicles.length > 1 ? setStep({ asks: 'vehicle', proceed }) : proceed(only);

  function mileageHint() {
    if (only && mileage) return t('shell.quickActions.lastMileage', { distance: format.distance(mileage, only.unit) });
    return t(vehicles.length === 0 ? 'shell.quickActions.needsVehicle' : 'shell.quickActions.mileageHint');
  }

  if (step.asks === 'vehicle')
    return <VehiclePickerSheet visible vehicles={vehicles} onPick={step.proceed} onClose={onClose} />;
  if (step.asks === 'kind' && garage) {
    return (
      <AddDocumentSheet documents={garage.documents} vehicleId={step.vehicle?.id ?? null} onClose={onClose}>
        {!step.vehicle && (
          <SheetOption
            icon="car-side"
            tone="green"
            title={t('vehicles.add')}
            subtitle={t('shell.quickActions.vehicleHint')}
            onPress={addVehicle}
          />
        )}
      </AddDocumentSheet>
    );
  }
  return (
    <Sheet visible title={t('shell.quickActions.title')} onClose={onClose}>
      <SheetOption
        icon="police-badge"
        tone="primary"
        title={t('shell.quickActions.trafficStop')}
        subtitle={t('shell.quickActions.trafficStopHint')}
        onPress={startStop}
      />
      <SheetOption
        icon="car-emergency"
        tone="red"
        title={t('shell.quickActions.report')}
        subtitle={t('shell.quickActions.reportHint')}
        onPress={() => startReport().then(onClose)}
      />
      <SheetOption
        icon="file-plus"
        tone="blue"
        title={t('documents.add')}
        subtitle={t('shell.quickActions.documentHint')}
        disabled={!garage}
        onPress={() => withVehicle((vehicle) => setStep({ asks: 'kind', vehicle }))}
      />
      <SheetOption
        icon="speedometer"
        tone="green"
        title={t('shell.quickActions.mileage')}
        subtitle={mileageHint()}
        disabled={!garage}
        onPress={() => withVehicle(logMileage)}
      />
    </Sheet>
  );
}
