import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Spinner } from '@/components/ui/Spinner';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { typeLabel } from '@/src/features/documents/domain/labels';
import { DOCUMENT_TYPES } from '@/src/features/documents/domain/VaultDocument';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { useSearchQuery } from '../../application/searchApi';
import { useResultRows } from '../useResultRows';

const GROUPS = ['vehicles', 'documents', 'services', 'reports'] as const;

// The last row asked for is never drawn: it only tells that there are more.
const FIRST_LIMITS = { vehicles: 5, documents: 5, services: 5, reports: 5 };
const MORE_ROWS = 25;

export function ResultGroups({ query }: { query: string }) {
  const { t } = useLocalizer();
  const [widened, setWidened] = useState({ query, limits: FIRST_LIMITS });
  const limits = widened.query === query ? widened.limits : FIRST_LIMITS;
  const typeNames = Object.fromEntries(DOCUMENT_TYPES.map((type) => [type, t(typeLabel(type))]));
  // Rests while a result is open, since every autosave would search again.
  const { data, error, refetch } = useSearchQuery({ query, typeNames, limits }, { skip: !useIsFocused() });
  const rows = useResultRows(data);
  const groups = GROUPS.filter((group) => rows[group].length > 0);
  const nothingFound = !!data && groups.length === 0;
  useAnnouncement(nothingFound ? t('search.none.title') : undefined);

  if (error) return <ProblemBanner error={error} action={{ label: t('common.retry'), onPress: refetch }} />;
  if (!data) return <Spinner />;
  if (nothingFound) {
    return (
      <EmptyState icon="magnify-close" tone="gray" title={t('search.none.title')} message={t('search.none.message')} />
    );
  }
  return groups.map((group) => (
    <RowGroup key={group} title={t(`search.groups.${group}`)}>
      {rows[group].slice(0, limits[group] - 1).map(({ id, ...row }) => (
        <Row key={id} {...row} />
      ))}
      {rows[group].length >= limits[group] && (
        <Row
          icon="dots-horizontal"
          tone="gray"
          chevron={false}
          title={t(`search.more.${group}`)}
          onPress={() => setWidened({ query, limits: { ...limits, [group]: limits[group] + MORE_ROWS } })}
        />
      )}
    </RowGroup>
  ));
}
