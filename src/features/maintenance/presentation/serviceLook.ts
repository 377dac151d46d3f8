import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/src/infrastructure/theme/tokens';

import { kindMentionedIn, type ServiceKind } from '../domain/serviceKinds';

interface Look {
  icon: IconName;
  tone: Tone;
}

export const ENTRY_LOOKS = {
  service: { icon: 'wrench', tone: 'blue' },
  reading: { icon: 'speedometer', tone: 'green' },
  fillUp: { icon: 'gas-station', tone: 'orange' },
  schedule: { icon: 'calendar-clock', tone: 'purple' },
} satisfies Record<string, Look>;

const LOOKS: Record<ServiceKind, Look> = {
  oil: { icon: 'oil', tone: 'orange' },
  tireRotation: { icon: 'tire', tone: 'blue' },
  brakes: { icon: 'car-brake-alert', tone: 'purple' },
  inspection: { icon: 'clipboard-check', tone: 'green' },
  tires: { icon: 'tire', tone: 'primary' },
  battery: { icon: 'car-battery', tone: 'green' },
  airFilter: { icon: 'air-filter', tone: 'green' },
  wipers: { icon: 'wiper', tone: 'blue' },
  cabinFilter: { icon: 'air-filter', tone: 'blue' },
  alignment: { icon: 'steering', tone: 'purple' },
  brakeFluid: { icon: 'car-brake-fluid-level', tone: 'purple' },
  coolant: { icon: 'coolant-temperature', tone: 'blue' },
  sparkPlugs: { icon: 'flash', tone: 'orange' },
  transmission: { icon: 'car-shift-pattern', tone: 'purple' },
  timingBelt: { icon: 'engine', tone: 'orange' },
};

export function serviceLook(serviceType: string): Look {
  const kind = kindMentionedIn(serviceType);
  return kind ? LOOKS[kind] : ENTRY_LOOKS.service;
}
