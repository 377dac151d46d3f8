import { Row } from '@/components/ui/Row';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import type { ImportPlan } from '../../domain/ImportPlan';
import { skipText } from '../wording';
import { PagedRows } from './PagedRows';

/** The rows that deserve a look: those that run backwards, and each skipped one with its reason. */
export function RowRemarks({ plan: { backwards, skipped } }: { plan: ImportPlan }) {
  const { t, format } = useLocalizer();
  return (
    <>
      <PagedRows title={t('transfer.backwards.title', { count: backwards.length })} items={backwards}>
        {({ row, earlier, later, unit }) => (
          <Row
            icon="trending-down"
            tone="amber"
            title={t('transfer.row', { row })}
            subtitle={t('transfer.backwards.step', {
              earlier: format.distance(earlier.odometer, unit),
              earlierDay: format.day(earlier.date),
              later: format.distance(later.odometer, unit),
              laterDay: format.day(later.date),
            })}
          />
        )}
      </PagedRows>
      <PagedRows title={t('transfer.skipped', { count: skipped.length })} items={skipped}>
        {(skip) => (
          <Row icon="cancel" tone="gray" title={t('transfer.row', { row: skip.row })} subtitle={skipText(t, skip)} />
        )}
      </PagedRows>
    </>
  );
}
