import type { Control } from 'react-hook-form';

import type { ReportDraft } from '../application/ReportDraft';
import type { ReportContent } from '../domain/Report';

export interface DraftProps {
  draft: ReportDraft;
}

export interface ControlProps {
  control: Control<ReportContent>;
}

export interface PersonProps extends DraftProps {
  /** The person's place in their list. */
  index: number;
}
