import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { reportsApi, useMarkReadyMutation, useReportQuery } from '@/src/features/accidents/application/reportsApi';
import { PdfPreview } from '@/src/features/pdf/presentation/components/PdfPreview';
import { usePdf } from '@/src/features/pdf/presentation/hooks/usePdf';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import type { ScreenProps } from '@/src/infrastructure/navigation/routes';
import { useServices } from '@/src/infrastructure/vault/ServicesContext';

import { composeReport } from '../../application/composeReport';
import { recordSharing } from '../../application/recordSharing';
import { AfterSharing } from '../components/AfterSharing';

export function ReportPreviewScreen({ route, navigation }: ScreenProps<'ReportPreview'>) {
  const { reportId } = route.params;
  const { t } = useLocalizer();
  const services = useServices();
  const dispatch = useDispatch();
  const { data: report } = useReportQuery(reportId, { refetchOnMountOrArgChange: true });
  const [markReady, { error }] = useMarkReadyMutation();
  const pdf = usePdf((context, localizer) => composeReport(context, localizer, reportId));
  const printed = pdf.status === 'ready';
  const damaged = printed ? pdf.about.damagedPhotos : [];
  const shared = printed && report?.status === 'shared';

  useEffect(() => {
    if (printed) void markReady(reportId);
  }, [printed, markReady, reportId]);

  async function markShared() {
    await recordSharing(services, reportId);
    dispatch(reportsApi.util.invalidateTags(['Reports']));
  }

  const finish = () => navigation.popTo('Tabs', { screen: 'Accidents' });

  return (
    <PdfPreview
      pdf={pdf}
      onShared={markShared}
      headerAction={shared && <Button variant="text" compact label={t('common.done')} onPress={finish} />}
    >
      {(shared || damaged.length > 0 || !!error) && (
        <>
          <ProblemBanner error={error} />
          {damaged.length > 0 && (
            <Banner
              variant="warning"
              message={t('report.damagedPhotos', { count: damaged.length, numbers: damaged.join(', ') })}
            />
          )}
          {shared && <AfterSharing report={report} />}
        </>
      )}
    </PdfPreview>
  );
}
