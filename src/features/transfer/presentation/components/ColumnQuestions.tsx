import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Fold } from '@/components/ui/Fold';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { type Answers, assignRole, withRoles } from '../../domain/Answers';
import type { Column, ColumnRole } from '../../domain/formats/LogFile';
import { UNANSWERED } from '../looks';
import { excerpt } from '../wording';

const OFFERED: ColumnRole[] = [
  'date',
  'odometer',
  'work',
  'cost',
  'shop',
  'notes',
  'quantity',
  'unitPrice',
  'full',
  'currency',
  'vehicle',
  'none',
];

interface ColumnQuestionsProps {
  /** With the roles that their headings gave them. */
  columns: Column[];
  answers: Answers;
  onAnswer(changes: Answers): void;
}

export function ColumnQuestions({ columns: asFound, answers, onAnswer }: ColumnQuestionsProps) {
  const { t } = useLocalizer();
  const [asked, setAsked] = useState<Column | null>(null);
  const columns = withRoles(asFound, answers);
  const unknown = columns.filter(({ role }, at) => !role || !asFound[at]?.role);
  const known = columns.filter((column) => !unknown.includes(column));
  const nameOf = ({ heading, index }: Column) =>
    excerpt(heading) || t('transfer.columns.numbered', { number: index + 1 });
  const leaveRestOut = () =>
    onAnswer({ roles: Object.fromEntries(columns.map(({ index, role }) => [index, role ?? 'none'])) });

  const rowOf = (column: Column) => (
    <Row
      key={column.index}
      {...(column.role ? { icon: 'table-column', tone: column.role === 'none' ? 'gray' : 'blue' } : UNANSWERED)}
      title={nameOf(column)}
      subtitle={excerpt(column.example)}
      value={t(column.role ? `transfer.roles.${column.role}` : 'transfer.choose')}
      onPress={() => setAsked(column)}
    />
  );

  return (
    <>
      {known.length > 0 && (
        <Fold label={t('transfer.columns.recognized', { count: known.length })}>
          <RowGroup>{known.map(rowOf)}</RowGroup>
        </Fold>
      )}
      {unknown.length > 0 && <RowGroup title={t('transfer.columns.unknown')}>{unknown.map(rowOf)}</RowGroup>}
      {unknown.some(({ role }) => !role) && (
        <Button variant="outline" label={t('transfer.columns.leaveRestOut')} onPress={leaveRestOut} />
      )}
      {asked && (
        <Sheet visible title={t('transfer.columns.question', { name: nameOf(asked) })} onClose={() => setAsked(null)}>
          <ChoiceChips
            label={nameOf(asked)}
            options={OFFERED.map((value) => ({ value, label: t(`transfer.roles.${value}`) }))}
            value={asked.role}
            onChange={(role: ColumnRole) => {
              setAsked(null);
              onAnswer({ roles: assignRole(columns, asked.index, role) });
            }}
          />
        </Sheet>
      )}
    </>
  );
}
