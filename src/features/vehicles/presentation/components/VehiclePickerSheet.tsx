import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { SheetOption } from '@/components/ui/SheetOption';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { isActive, vehicleTitle, type Vehicle } from '../../domain/Vehicle';
import { vehicleByline, vehicleLook } from '../vehicleLook';

interface VehiclePickerSheetProps {
  visible: boolean;
  vehicles: Vehicle[];
  /** Marks the present choice; null when there is none yet. Leave it out when picking leads elsewhere. */
  selectedId?: string | null;
  title?: string;
  /** Does not close the sheet. */
  onPick(vehicle: Vehicle): unknown;
  onClose(): void;
  /** Further options, beneath the vehicles. */
  children?: ReactNode;
}

export function VehiclePickerSheet({
  vehicles,
  selectedId,
  title,
  onPick,
  children,
  ...sheet
}: VehiclePickerSheetProps) {
  const { t } = useLocalizer();
  return (
    <Sheet {...sheet} title={title ?? t('vehicles.pick')}>
      {vehicles.map((vehicle) => (
        <SheetOption
          key={vehicle.id}
          {...vehicleLook(vehicle)}
          title={vehicleTitle(vehicle)}
          subtitle={vehicleByline(vehicle)}
          value={isActive(vehicle) ? undefined : t('vehicles.archive.archived')}
          selected={selectedId === undefined ? undefined : vehicle.id === selectedId}
          onPress={() => onPick(vehicle)}
        />
      ))}
      {children}
    </Sheet>
  );
}
