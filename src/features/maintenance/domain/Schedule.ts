import type { Day } from '@/src/shared/day';

/** "Every 5,000 mi or 6 months, whichever comes first." At least one of the two is set. */
export interface Schedule {
  id: string;
  vehicleId: string;
  serviceType: string;
  /** In the vehicle's unit. */
  everyDistance: number | null;
  everyMonths: number | null;
  remindEnabled: boolean;
  /** Counted from here until such a service is logged. */
  startedOn: Day;
  startOdometer: number | null;
}
