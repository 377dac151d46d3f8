import { Banner } from '@/components/ui/Banner';
import { PdfPreview } from '@/src/features/pdf/presentation/components/PdfPreview';
import { usePdf } from '@/src/features/pdf/presentation/hooks/usePdf';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import type { ScreenProps } from '@/src/infrastructure/navigation/routes';

import { composeHistory } from '../../application/composeHistory';

const GAPS = ['services', 'receipts', 'damaged'] as const;

export function ServiceHistoryPreviewScreen({ route }: ScreenProps<'ServiceHistoryPreview'>) {
  const { t } = useLocalizer();
  const pdf = usePdf((context, localizer) => composeHistory(context, localizer, route.params));
  const gaps = GAPS.flatMap((gap) => {
    const count = pdf.status === 'ready' ? pdf.about.leftOut[gap] : 0;
    return count > 0 ? t(`history.leftOut.${gap}`, { count }) : [];
  });
  return <PdfPreview pdf={pdf}>{gaps.length > 0 && <Banner variant="warning" message={gaps.join('\n')} />}</PdfPreview>;
}
