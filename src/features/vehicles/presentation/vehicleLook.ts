import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/src/infrastructure/theme/tokens';

import { vehicleSubtitle, vehicleTitle, type Vehicle } from '../domain/Vehicle';

const TONES: Tone[] = ['blue', 'green', 'purple', 'orange'];

/** The tile that stands for a vehicle on every screen. */
export const vehicleLook = ({ tint }: Pick<Vehicle, 'tint'>): { icon: IconName; tone?: Tone } => ({
  icon: 'car-side',
  tone: TONES[tint % TONES.length],
});

/** Goes beneath the title where there is no room for a plate badge. */
export const vehicleByline = (vehicle: Vehicle): string =>
  [vehicleSubtitle(vehicle), vehicle.plate].filter((part) => part && part !== vehicleTitle(vehicle)).join(' · ');
