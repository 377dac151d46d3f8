import type { ReactNode } from 'react';

import { BarHeader } from '@/components/ui/BarHeader';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { StringKey } from '@/src/infrastructure/localization/keys';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { useLasting } from './useLasting';

interface WhenLoadedProps<Data> {
  title: StringKey;
  query: { data?: Data; error?: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** A `QueryView` for children that are a whole screen. A slow or failed query gets a fallback with a back button. */
export function WhenLoaded<Data>({ title, query, children }: WhenLoadedProps<Data>) {
  const { t } = useLocalizer();
  const isSlow = useLasting(query.data === undefined);
  if (query.data !== undefined) return children(query.data);
  if (!isSlow && !query.error) return null;
  return (
    <Screen header={<BarHeader title={t(title)} />}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
