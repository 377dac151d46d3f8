import type { Sql } from '@/src/infrastructure/database/Database';
import { reading, vaultApi } from '@/src/infrastructure/store/vaultApi';

import { ALL_TIME, type Page } from '../data/logQueries';
import { listFillUps, listReadings } from '../data/readingRepository';
import { listServices } from '../data/serviceRepository';
import { type Stretch, stretchesOf } from '../domain/economy';
import type { ListedService, Reading } from '../domain/LogEntry';

export type ListedReading = Reading & { stretch: Stretch | null };

export type LogRow = ListedService | ListedReading;

export const PAGE_SIZE = 50;

async function listReadingsWithEconomy(sql: Sql, vehicleId: string, page: Page): Promise<ListedReading[]> {
  const rows = await listReadings(sql, vehicleId, page);
  const newest = rows.find((row) => row.fuelUnit);
  // The full tank that starts a stretch can lie on the next page.
  const fillUps = newest ? await listFillUps(sql, vehicleId, { ...ALL_TIME, to: newest.date }, 2 * PAGE_SIZE) : [];
  const stretches = stretchesOf(fillUps);
  return rows.map((row) => ({ ...row, stretch: stretches.get(row.id) ?? null }));
}

const LISTS = { service: listServices, mileage: listReadingsWithEconomy };

interface Log {
  vehicleId: string;
  section: keyof typeof LISTS;
}

const readPage = (sql: Sql, { queryArg, pageParam }: { queryArg: Log; pageParam: number }): Promise<LogRow[]> =>
  LISTS[queryArg.section](sql, queryArg.vehicleId, { offset: pageParam, limit: PAGE_SIZE });

export const logApi = vaultApi.injectEndpoints({
  endpoints: (build) => ({
    maintenanceLog: build.infiniteQuery<LogRow[], Log, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (last, _, offset) => (last.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined),
      },
      queryFn: reading(readPage),
      providesTags: ['Maintenance'],
    }),
  }),
});

export const { useMaintenanceLogInfiniteQuery } = logApi;
