import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

import type { Paper } from '../../domain/papers';
import type { CoreType } from '../../domain/VaultDocument';
import { DOCUMENT_LOOKS } from '../documentLook';

/** Leads a new driver to each paper that is still to be added. */
export function MissingPapers({ papers }: { papers: Paper<CoreType>[] }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const missing = papers.filter(({ standing }) => !standing);
  if (missing.length === 0) return null;
  return (
    <RowGroup title={t('documents.setup.title', { count: missing.length })}>
      {missing.map(({ type, target }) => (
        <Row
          key={type}
          {...DOCUMENT_LOOKS[type]}
          title={t(`documents.setup.${type}`)}
          subtitle={t(`documents.kinds.${type}.hint`)}
          onPress={() => navigation.navigate('DocumentForm', target)}
        />
      ))}
    </RowGroup>
  );
}
