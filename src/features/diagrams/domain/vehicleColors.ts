import type { ColorName } from '@/src/infrastructure/theme/tokens';

type VehicleColors = Record<'body' | 'edge' | 'ink', ColorName>;

const OWN: VehicleColors = { body: 'primary', edge: 'primary', ink: 'onPrimary' };
const OTHER: VehicleColors = { body: 'warningTint', edge: 'warning', ink: 'warning' };

/** Solid against outlined, so that a black-and-white copy still tells them apart. */
export const vehicleColors = (vehicle: number) => (vehicle === 0 ? OWN : OTHER);
