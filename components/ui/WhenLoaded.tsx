import type { ReactNode } from 'react';

import { BarHeader } from '@/components/ui/BarHeader';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { StringKey } from '@/src/infrastructure/localization/keys';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

interface WhenLoadedProps<Data> {
  title: StringKey;
  query: { data?: Data; error?: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** A `QueryView` for children that are a whole screen: until they load, there is still a way back. */
export function WhenLoaded<Data>({ title, query, children }: WhenLoadedProps<Data>) {
  const { t } = useLocalizer();
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<BarHeader title={t(title)} />}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
