import { Fragment, type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

const AT_FIRST = 3;
const PAGE = 25;

interface PagedRowsProps<Item> {
  title: string;
  items: Item[];
  children(item: Item): ReactNode;
}

/** A group that starts short, so that thousands of rows cost no more to show than ten. */
export function PagedRows<Item>({ title, items, children }: PagedRowsProps<Item>) {
  const { t } = useLocalizer();
  const [shown, setShown] = useState(AT_FIRST);
  if (items.length === 0) return null;
  return (
    <RowGroup title={title}>
      {items.slice(0, shown).map((item, index) => (
        <Fragment key={index}>{children(item)}</Fragment>
      ))}
      {shown < items.length && (
        <Button
          variant="text"
          label={t('transfer.showMore')}
          spokenLabel={`${t('transfer.showMore')}, ${title}`}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </RowGroup>
  );
}
