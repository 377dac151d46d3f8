import { getVehicle } from '@/src/features/vehicles/data/vehicleRepository';
import type { Sql } from '@/src/infrastructure/database/Database';
import { reading, vaultApi } from '@/src/infrastructure/store/vaultApi';
import type { Day } from '@/src/shared/day';

import { ALL_TIME } from '../data/logQueries';
import { readMileageTrend } from '../data/odometerRepository';
import { listFillUps } from '../data/readingRepository';
import { spendingByMonth, spendingByType } from '../data/spendingRepository';
import { joinStretches, stretchesOf } from '../domain/economy';
import { startOfTwelveMonths } from '../domain/spending';

export type Span = 'twelveMonths' | 'allTime';

interface Scope {
  vehicleId: string;
  today: Day;
}

const twelveMonths = (today: Day) => ({ from: startOfTwelveMonths(today), to: today });

async function readStatistics(sql: Sql, { vehicleId, today, span }: Scope & { span: Span }) {
  const period = span === 'allTime' ? ALL_TIME : twelveMonths(today);
  return {
    span,
    vehicle: await getVehicle(sql, vehicleId),
    service: await spendingByMonth(sql, 'service', vehicleId, period),
    fuel: await spendingByMonth(sql, 'fuel', vehicleId, period),
    types: await spendingByType(sql, vehicleId, period),
    trend: await readMileageTrend(sql, vehicleId, period),
    stretches: joinStretches(stretchesOf(await listFillUps(sql, vehicleId, period)).values()),
  };
}

export type Statistics = Awaited<ReturnType<typeof readStatistics>>;

export const statisticsApi = vaultApi.injectEndpoints({
  endpoints: (build) => ({
    statistics: build.query<Statistics, Scope & { span: Span }>({
      queryFn: reading(readStatistics),
      providesTags: ['Maintenance', 'Vehicles'],
    }),
  }),
});

export const { useStatisticsQuery } = statisticsApi;
