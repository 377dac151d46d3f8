import { Button } from '@/components/ui/Button';
import type { Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

import type { VaultDocument } from '../../domain/VaultDocument';
import { validityLine } from '../expiryWords';
import { DocumentHeading } from './DocumentHeading';

interface RenewalCardProps {
  document: VaultDocument;
  renewal?: VaultDocument;
  vehicle?: Vehicle;
}

/** Says how long a stored document lasts and whose it is, and leads to its renewal. */
export function RenewalCard({ document, renewal, vehicle }: RenewalCardProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const today = useToday();
  const navigation = useAppNavigation();
  return (
    <DocumentHeading
      type={document.type}
      vehicle={vehicle}
      title={renewal ? t('documents.renew.renewed') : validityLine(document, today, localizer)}
      trailing={
        <Button
          compact
          variant="outline"
          label={t(renewal ? 'documents.renew.view' : 'documents.renew.action')}
          onPress={() =>
            navigation.replace('DocumentForm', renewal ? { documentId: renewal.id } : { renewsId: document.id })
          }
        />
      }
    />
  );
}
