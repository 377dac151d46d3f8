import type { RowContentProps } from '@/components/ui/RowContent';
import { sceneDay } from '@/src/features/accidents/domain/sceneTime';
import { documentTitle } from '@/src/features/documents/domain/labels';
import { DOCUMENT_LOOKS } from '@/src/features/documents/presentation/documentLook';
import { validityLine } from '@/src/features/documents/presentation/expiryWords';
import { serviceLook } from '@/src/features/maintenance/presentation/serviceLook';
import { useGarageQuery } from '@/src/features/vehicles/application/vehiclesApi';
import { isActive, vehicleTitle } from '@/src/features/vehicles/domain/Vehicle';
import { vehicleByline, vehicleLook } from '@/src/features/vehicles/presentation/vehicleLook';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';
import { dotted } from '@/src/shared/dotted';

import type { ResultGroup, SearchResults } from '../data/searchRepository';

type ResultRow = RowContentProps & { id: string; onPress(): void };

/** How each match reads, and where it leads. */
export function useResultRows(results: SearchResults | undefined): Record<ResultGroup, ResultRow[]> {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const today = useToday();
  const navigation = useAppNavigation();
  const garage = useGarageQuery().data;
  const { vehicles = [], documents = [], services = [], reports = [] } = results ?? {};

  function ownerOf({ vehicleId }: { vehicleId: string | null }) {
    const owner = garage?.vehicles.find(({ id }) => id === vehicleId);
    return owner && vehicleTitle(owner);
  }

  return {
    vehicles: vehicles.map((vehicle) => ({
      ...vehicleLook(vehicle),
      id: vehicle.id,
      title: vehicleTitle(vehicle),
      subtitle: dotted(vehicleByline(vehicle), !isActive(vehicle) && t('vehicles.archive.archived')),
      onPress: () => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id }),
    })),
    documents: documents.map((document) => ({
      ...DOCUMENT_LOOKS[document.type],
      id: document.id,
      title: dotted(documentTitle(document, t), ownerOf(document)),
      subtitle: dotted(document.issuer, document.number, validityLine(document, today, localizer)),
      onPress: () => navigation.navigate('DocumentForm', { documentId: document.id }),
    })),
    services: services.map((service) => ({
      ...serviceLook(service.serviceType),
      id: service.id,
      title: service.serviceType,
      subtitle: dotted(format.day(service.date), ownerOf(service), service.shop),
      onPress: () => navigation.navigate('ServiceForm', { vehicleId: service.vehicleId, serviceId: service.id }),
    })),
    reports: reports.map((report) => ({
      icon: 'car-emergency',
      tone: 'red',
      id: report.id,
      title: report.address || t('search.report'),
      subtitle: dotted(report.occurredAt && format.day(sceneDay(report.occurredAt)), report.ownVehicle),
      onPress: () => navigation.navigate('ReportWizard', { reportId: report.id }),
    })),
  };
}
