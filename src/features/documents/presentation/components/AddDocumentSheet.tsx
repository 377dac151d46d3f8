import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { SheetOption } from '@/components/ui/SheetOption';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

import { typeLabel } from '../../domain/labels';
import { paperOf } from '../../domain/papers';
import { standingsOn } from '../../domain/renewals';
import { DOCUMENT_TYPES, type VaultDocument } from '../../domain/VaultDocument';
import { DOCUMENT_LOOKS } from '../documentLook';

interface AddDocumentSheetProps {
  documents: VaultDocument[];
  /** Without a vehicle, only the license can be added. */
  vehicleId: string | null;
  onClose(): void;
  children?: ReactNode;
}

/** Asks for the kind. Those already in the vault come last, and open what is there. */
export function AddDocumentSheet({ documents, vehicleId, onClose, children }: AddDocumentSheetProps) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const standings = standingsOn(documents, useToday());
  const papers = DOCUMENT_TYPES.filter((type) => vehicleId || type === 'license')
    .map((type) => paperOf(standings, type, vehicleId))
    .sort((a, b) => Number(!!a.standing) - Number(!!b.standing));

  return (
    <Sheet visible title={t('documents.whichKind')} onClose={onClose}>
      {papers.map(({ type, standing, target }) => (
        <SheetOption
          key={type}
          {...DOCUMENT_LOOKS[type]}
          title={t(typeLabel(type))}
          subtitle={t(standing ? 'documents.alreadyAdded' : `documents.kinds.${type}.hint`)}
          onPress={() => {
            onClose();
            navigation.navigate('DocumentForm', target);
          }}
        />
      ))}
      {children}
    </Sheet>
  );
}
