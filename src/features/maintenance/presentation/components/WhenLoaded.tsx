import type { ComponentProps } from 'react';

import { BarHeader } from '@/components/ui/BarHeader';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { StringKey } from '@/src/infrastructure/localization/keys';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

/** A `QueryView` for children that are a whole screen: until they load, there is still a way back. */
export function WhenLoaded<Data>({ title, ...view }: ComponentProps<typeof QueryView<Data>> & { title: StringKey }) {
  const { t } = useLocalizer();
  if (view.query.data !== undefined) return view.children(view.query.data);
  return (
    <Screen header={<BarHeader title={t(title)} />}>
      <QueryView {...view} />
    </Screen>
  );
}
