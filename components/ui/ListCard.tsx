import type { ReactNode } from 'react';

import { Card } from './Card';
import { RowContent, type RowContentProps, spokenRow } from './RowContent';

interface ListCardProps extends RowContentProps {
  onPress?(): void;
  /** Defaults to the title and subtitle. Give one when `trailing` or the children say more. */
  label?: string;
  /** Drawn beneath the row. */
  children?: ReactNode;
}

export function ListCard({ onPress, label, children, ...content }: ListCardProps) {
  return (
    <Card onPress={onPress} label={label ?? spokenRow(content)}>
      <RowContent chevron={!!onPress && !content.trailing} {...content} />
      {children}
    </Card>
  );
}
