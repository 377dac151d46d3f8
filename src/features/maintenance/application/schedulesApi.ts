import { reading, vaultApi, writing } from '@/src/infrastructure/store/vaultApi';

import { deleteSchedule, listDueServices, listSchedules, saveSchedule } from '../data/scheduleRepository';
import { findLastOfType, listServices } from '../data/serviceRepository';
import type { DueService } from '../domain/due';
import type { ListedService, Service } from '../domain/LogEntry';
import type { Schedule } from '../domain/Schedule';
import { type FormSeed, readVehicleWithMileage } from './entriesApi';

export type ScheduleFormSeed = FormSeed<Schedule> & { otherTypes: string[] };

export const schedulesApi = vaultApi.injectEndpoints({
  endpoints: (build) => ({
    dueServices: build.query<DueService[], void>({
      queryFn: reading(listDueServices),
      providesTags: ['Maintenance', 'Vehicles'],
    }),
    lastService: build.query<ListedService | null, string>({
      queryFn: reading(
        async (sql, vehicleId) => (await listServices(sql, vehicleId, { offset: 0, limit: 1 }))[0] ?? null,
      ),
      providesTags: ['Maintenance'],
    }),
    scheduleForm: build.query<ScheduleFormSeed, { vehicleId: string; scheduleId?: string }>({
      queryFn: reading(async (sql, { vehicleId, scheduleId }) => {
        const schedules = await listSchedules(sql, vehicleId);
        return {
          ...(await readVehicleWithMileage(sql, vehicleId)),
          saved: schedules.find(({ id }) => id === scheduleId) ?? null,
          otherTypes: schedules.filter(({ id }) => id !== scheduleId).map(({ serviceType }) => serviceType),
        };
      }),
      providesTags: ['Maintenance', 'Vehicles'],
    }),
    lastServiceOfType: build.query<Service | null, { vehicleId: string; serviceType: string }>({
      queryFn: reading(
        async (sql, { vehicleId, serviceType }) => (await findLastOfType(sql, vehicleId, serviceType)) ?? null,
      ),
      providesTags: ['Maintenance'],
      keepUnusedDataFor: 0,
    }),
    saveSchedule: build.mutation<void, Schedule>({ queryFn: writing(saveSchedule), invalidatesTags: ['Maintenance'] }),
    deleteSchedule: build.mutation<void, string>({
      queryFn: writing(deleteSchedule),
      invalidatesTags: ['Maintenance'],
    }),
  }),
});

export const {
  useDueServicesQuery,
  useLastServiceQuery,
  useScheduleFormQuery,
  useLastServiceOfTypeQuery,
  useSaveScheduleMutation,
  useDeleteScheduleMutation,
} = schedulesApi;
