import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';

import { reportsApi } from '@/src/features/accidents/application/reportsApi';
import { logApi } from '@/src/features/maintenance/application/logApi';
import { mileageApi } from '@/src/features/maintenance/application/mileageApi';
import { statisticsApi } from '@/src/features/maintenance/application/statisticsApi';
import { useGarageQuery } from '@/src/features/vehicles/application/vehiclesApi';
import { isActive } from '@/src/features/vehicles/domain/Vehicle';
import { useToday } from '@/src/infrastructure/localization/useToday';

import type { AppDispatch } from '../store';

const WITHOUT_SUBSCRIPTION = { subscribe: false };

/** Fills the query cache once for the initial state of the Maintenance and Accidents tabs. */
export function useTabPrefetch() {
  const dispatch = useDispatch<AppDispatch>();
  const today = useToday();
  const vehicleId = useGarageQuery().data?.vehicles.find(isActive)?.id;

  const prefetchTabs = useEffectEvent(() => {
    void dispatch(reportsApi.endpoints.reports.initiate(undefined, WITHOUT_SUBSCRIPTION));
    if (!vehicleId) return;
    const statisticsScope = { vehicleId, today, span: 'twelveMonths' } as const;
    void dispatch(logApi.endpoints.maintenanceLog.initiate({ vehicleId, section: 'service' }, WITHOUT_SUBSCRIPTION));
    void dispatch(mileageApi.endpoints.currentMileage.initiate(vehicleId, WITHOUT_SUBSCRIPTION));
    void dispatch(statisticsApi.endpoints.statistics.initiate(statisticsScope, WITHOUT_SUBSCRIPTION));
  });

  useEffect(() => prefetchTabs(), []);
}
