import type { ComponentProps } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { vehicleTitle, type Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import type { DocumentType } from '../../domain/VaultDocument';
import { DOCUMENT_LOOKS } from '../documentLook';

type DocumentHeadingProps = ComponentProps<typeof ListCard> & { type: DocumentType; vehicle?: Vehicle };

/** The card on top of the form, which says whose document this is. */
export function DocumentHeading({ type, vehicle, label, ...card }: DocumentHeadingProps) {
  const { t } = useLocalizer();
  const owner = vehicle && type !== 'license' ? vehicleTitle(vehicle) : t('documents.everyVehicle');
  return (
    <ListCard
      {...DOCUMENT_LOOKS[type]}
      tileSize={40}
      subtitle={owner}
      label={`${label ?? card.title}, ${owner}`}
      {...card}
    />
  );
}
