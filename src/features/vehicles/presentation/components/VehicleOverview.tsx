import { Banner } from '@/components/ui/Banner';
import { Deferred } from '@/components/ui/Deferred';
import { ListCard } from '@/components/ui/ListCard';
import { PlateBadge } from '@/components/ui/PlateBadge';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Rule } from '@/components/ui/Rule';
import type { VaultDocument } from '@/src/features/documents/domain/VaultDocument';
import { VehicleDocuments } from '@/src/features/documents/presentation/components/VehicleDocuments';
import { CurrentMileage } from '@/src/features/maintenance/presentation/components/CurrentMileage';
import { MaintenanceSummary } from '@/src/features/maintenance/presentation/components/MaintenanceSummary';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

import { isActive, vehicleDescription, vehicleTitle, type Vehicle } from '../../domain/Vehicle';
import { useArchiving } from '../hooks/useArchiving';
import { vehicleLook } from '../vehicleLook';

export function VehicleOverview({ vehicle, documents }: { vehicle: Vehicle; documents: VaultDocument[] }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const { archive, bringBack } = useArchiving(vehicle);
  const title = vehicle.make || vehicle.model ? vehicleDescription(vehicle) : vehicleTitle(vehicle);
  return (
    <>
      {!isActive(vehicle) && (
        <Banner
          icon="archive"
          title={t('vehicles.archive.archived')}
          message={t('vehicles.archive.notice')}
          action={{ label: t('vehicles.archive.bringBack'), onPress: bringBack }}
        />
      )}
      <ListCard
        {...vehicleLook(vehicle)}
        title={title}
        subtitle={vehicle.vin && t('vehicles.vinEnding', { digits: vehicle.vin.slice(-6) })}
        trailing={title !== vehicle.plate && <PlateBadge plate={vehicle.plate} />}
      >
        <Rule />
        <CurrentMileage vehicle={vehicle} />
      </ListCard>
      <VehicleDocuments vehicleId={vehicle.id} documents={documents} />
      <Deferred>
        <MaintenanceSummary vehicle={vehicle} />
        <RowGroup title={t('vehicles.selling')}>
          <Row
            icon="file-pdf-box"
            tone="blue"
            tileSize={40}
            title={t('vehicles.historyPdf.title')}
            subtitle={t('vehicles.historyPdf.hint')}
            onPress={() => navigation.navigate('ServiceHistory', { vehicleId: vehicle.id })}
          />
          {isActive(vehicle) && (
            <Row
              icon="archive"
              tone="gray"
              tileSize={40}
              title={t('vehicles.archive.action')}
              subtitle={t('vehicles.archive.hint')}
              onPress={archive}
            />
          )}
        </RowGroup>
      </Deferred>
    </>
  );
}
