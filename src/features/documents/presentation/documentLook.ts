import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/src/infrastructure/theme/tokens';

import type { DocumentType } from '../domain/VaultDocument';

export const DOCUMENT_LOOKS: Record<DocumentType, { icon: IconName; tone: Tone }> = {
  license: { icon: 'card-account-details', tone: 'blue' },
  registration: { icon: 'file-document', tone: 'green' },
  insurance: { icon: 'shield-check', tone: 'purple' },
  inspection: { icon: 'clipboard-check', tone: 'orange' },
  roadside: { icon: 'tow-truck', tone: 'amber' },
  other: { icon: 'file-star', tone: 'gray' },
};
