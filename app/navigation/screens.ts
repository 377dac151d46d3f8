import { accidentScreens } from '@/src/features/accidents/presentation/routes';
import { documentScreens } from '@/src/features/documents/presentation/routes';
import { helpScreens } from '@/src/features/help/presentation/routes';
import { historyScreens } from '@/src/features/history/presentation/routes';
import { maintenanceScreens } from '@/src/features/maintenance/presentation/routes';
import { reportScreens } from '@/src/features/report/presentation/routes';
import { searchScreens } from '@/src/features/search/presentation/routes';
import { settingsScreens } from '@/src/features/settings/presentation/routes';
import { trafficStopScreens } from '@/src/features/traffic-stop/presentation/routes';
import { transferScreens } from '@/src/features/transfer/presentation/routes';
import { vehicleScreens } from '@/src/features/vehicles/presentation/routes';
import type { ScreenEntry, Screens, StackRoutes } from '@/src/infrastructure/navigation/routes';

export const screens: Omit<Required<Screens>, 'Tabs'> = {
  ...accidentScreens,
  ...documentScreens,
  ...helpScreens,
  ...historyScreens,
  ...maintenanceScreens,
  ...reportScreens,
  ...searchScreens,
  ...settingsScreens,
  ...trafficStopScreens,
  ...transferScreens,
  ...vehicleScreens,
};

const { Vault, Maintenance, Accidents, Settings, ...stacked } = screens;

export const tabScreens = { Vault, Maintenance, Accidents, Settings };

export const stackScreens = Object.entries<ScreenEntry>(stacked).map(([name, entry]) => ({
  name: name as keyof StackRoutes,
  ...entry,
}));
