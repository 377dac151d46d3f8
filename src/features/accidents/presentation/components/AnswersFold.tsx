import type { ReactNode } from 'react';
import { useWatch, type FieldPath } from 'react-hook-form';

import { Fold } from '@/components/ui/Fold';

import { isBlank } from '../../domain/Party';
import type { ReportContent } from '../../domain/Report';
import type { ControlProps } from '../props';

interface AnswersFoldProps extends ControlProps {
  label: string;
  /** The fields inside. An answer in any of them unfolds it. */
  names: FieldPath<ReportContent>[];
  children: ReactNode;
}

export function AnswersFold({ control, label, names, children }: AnswersFoldProps) {
  const answered = useWatch({ control, name: names, compute: (answers) => !answers.every(isBlank) });
  return (
    <Fold label={label} open={answered}>
      {children}
    </Fold>
  );
}
