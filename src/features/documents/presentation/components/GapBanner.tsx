import { Banner } from '@/components/ui/Banner';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { daysBetween } from '@/src/shared/day';

import { documentTitle } from '../../domain/labels';
import type { CoverGap } from '../../domain/renewals';
import type { VaultDocument } from '../../domain/VaultDocument';

export function GapBanner({ gap, document }: { gap: CoverGap | null; document: VaultDocument }) {
  const { t, format } = useLocalizer();
  if (!gap) return null;
  const count = daysBetween(gap.from, gap.to) + 1;
  return (
    <Banner
      variant="warning"
      title={t('documents.gap.title', { document: documentTitle(document, t), count })}
      message={t('documents.gap.message', { from: format.day(gap.from), to: format.day(gap.to), count })}
    />
  );
}
