import { useDeferredValue } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { vehicleTitle, type Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

import { mostUrgent } from '../../domain/papers';
import type { Standing } from '../../domain/renewals';
import { expirySentence } from '../expiryWords';

const CALM = { icon: 'calendar-check', tone: 'green' } as const;

const LOOKS = {
  expired: { icon: 'alert-circle', tone: 'red' },
  expiring: { icon: 'bell-ring', tone: 'amber' },
  valid: CALM,
  missing: CALM,
} as const;

/** What has expired or expires next, among the license and these vehicles' papers. */
export function ExpiryCard({ standings, vehicles }: { standings: Standing[]; vehicles: Vehicle[] }) {
  const localizer = useLocalizer();
  const today = useToday();
  const navigation = useAppNavigation();
  // The first Intl.DateTimeFormat loads the ICU data, so the date is formatted after the Vault's first paint.
  const isDateShown = useDeferredValue(true, false);
  const ownerOf = ({ current }: Standing) => vehicles.find(({ id }) => id === current.vehicleId);
  const urgent = mostUrgent(standings.filter((standing) => standing.current.type === 'license' || ownerOf(standing)));
  if (!urgent?.lastCovering.expiresOn) return null;

  const owner = ownerOf(urgent);
  const date = isDateShown ? localizer.format.day(urgent.lastCovering.expiresOn) : ' ';
  return (
    <ListCard
      {...LOOKS[urgent.status]}
      tileSize={40}
      title={expirySentence(urgent.lastCovering, today, localizer)}
      subtitle={owner ? `${vehicleTitle(owner)} · ${date}` : date}
      onPress={() => navigation.navigate('DocumentForm', { documentId: urgent.lastCovering.id })}
    />
  );
}
