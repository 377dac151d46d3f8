import type { ReactNode } from 'react';

import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { toProblem } from '@/src/shared/problem';

import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';
import { useAnnouncement } from './useAnnouncement';

interface QueryViewProps<Data> {
  query: { data?: Data; currentData?: Data; error?: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Data that is already shown stays when a later read fails, so that a form on top of it keeps what was typed. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.error && query.currentData === undefined)
    return <LoadFailure error={query.error} onRetry={query.refetch} />;
  return query.data === undefined ? <Spinner /> : children(query.data);
}

function LoadFailure({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
  const { t } = useLocalizer();
  const { key, values } = toProblem(error);
  const message = t(key, values);
  useAnnouncement(message);
  return (
    <EmptyState
      icon="alert-circle"
      tone="red"
      title={t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
