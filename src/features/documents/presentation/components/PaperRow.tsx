import { Row } from '@/components/ui/Row';
import { StatusChip } from '@/components/ui/StatusChip';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

import { documentTitle } from '../../domain/labels';
import type { Paper } from '../../domain/papers';
import { DOCUMENT_LOOKS } from '../documentLook';
import { validityLine } from '../expiryWords';

export function PaperRow({ paper: { type, standing, target } }: { paper: Paper }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const today = useToday();
  const navigation = useAppNavigation();
  const status = standing?.status ?? 'missing';

  function describe() {
    if (!standing) return t(`documents.kinds.${type}.hint`);
    if (standing.lastCovering !== standing.current) return t('documents.renew.renewed');
    if (type === 'license' && status === 'valid') return t('documents.everyVehicle');
    return validityLine(standing.current, today, localizer);
  }

  const title = documentTitle(standing?.current ?? { type, title: '' }, t);
  const subtitle = describe();
  const statusWord = t(`documents.status.${status}`);
  return (
    <Row
      {...DOCUMENT_LOOKS[type]}
      tileSize={40}
      title={title}
      subtitle={subtitle}
      label={`${title}, ${subtitle}, ${statusWord}`}
      trailing={<StatusChip status={status} label={statusWord} />}
      onPress={() => navigation.navigate('DocumentForm', target)}
    />
  );
}
