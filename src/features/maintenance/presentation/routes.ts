import type { Screens } from '@/src/infrastructure/navigation/routes';

declare module '@/src/infrastructure/navigation/routes' {
  interface StackRoutes {
    ReadingForm: { vehicleId: string; readingId?: string; fillUp?: boolean };
    ServiceForm: { vehicleId: string; serviceId?: string; serviceType?: string };
    ScheduleForm: { vehicleId: string; scheduleId?: string };
    Statistics: { vehicleId: string };
  }
}

export const maintenanceScreens = {
  Maintenance: { load: () => require('./screens/MaintenanceScreen').MaintenanceScreen },
  ReadingForm: {
    load: () => require('./screens/ReadingFormScreen').ReadingFormScreen,
    resumeLabel: 'maintenance.reading.name',
  },
  ServiceForm: {
    load: () => require('./screens/ServiceFormScreen').ServiceFormScreen,
    resumeLabel: 'maintenance.service.name',
  },
  ScheduleForm: {
    load: () => require('./screens/ScheduleFormScreen').ScheduleFormScreen,
    resumeLabel: 'maintenance.schedule.name',
  },
  Statistics: { load: () => require('./screens/StatisticsScreen').StatisticsScreen },
} satisfies Screens;
