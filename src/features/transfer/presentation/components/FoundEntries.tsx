import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Amount } from '@/src/features/maintenance/presentation/components/Amount';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { ENTRY_KINDS } from '../../domain/HistoryRow';
import type { Summary } from '../../domain/summary';
import { KIND_LOOKS } from '../looks';

interface FoundEntriesProps {
  title?: string;
  summary: Summary;
  /** False while a question about the amounts is open. */
  withCosts: boolean;
}

export function FoundEntries({ title, summary, withCosts }: FoundEntriesProps) {
  const { t, format } = useLocalizer();
  const { period } = summary;
  return (
    <>
      <RowGroup title={title}>
        {ENTRY_KINDS.filter((kind) => summary[kind].count > 0).map((kind) => {
          const { count, totals } = summary[kind];
          const spent = withCosts && totals.map(format.money).join('\n');
          return (
            <Row
              key={kind}
              {...KIND_LOOKS[kind]}
              title={t(`transfer.found.${kind}`, { count })}
              trailing={spent && <Amount text={spent} />}
            />
          );
        })}
      </RowGroup>
      {period && period.first !== period.last && (
        <AppText variant="meta" color="secondary" align="center">
          {t('transfer.found.period', { first: format.day(period.first), last: format.day(period.last) })}
        </AppText>
      )}
    </>
  );
}
