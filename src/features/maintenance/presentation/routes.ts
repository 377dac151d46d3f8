import type { Screens } from '@/src/infrastructure/navigation/routes';

declare module '@/src/infrastructure/navigation/routes' {
  interface StackRoutes {
    ReadingForm: { vehicleId: string; readingId?: string; fillUp?: boolean };
    ServiceForm: { vehicleId: string; serviceId?: string; serviceType?: string };
    ScheduleForm: { vehicleId: string; scheduleId?: string };
    Statistics: { vehicleId: string };
  }
}

export const maintenanceScreens = {} satisfies Screens;
