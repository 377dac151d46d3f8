import { readReport } from '@/src/features/accidents/data/reportRepository';
import type { ReportPhoto } from '@/src/features/accidents/domain/Report';
import { sceneDay } from '@/src/features/accidents/domain/sceneTime';
import { readPrintCopy } from '@/src/features/pdf/application/readPrintCopy';
import type { PdfDocument } from '@/src/features/pdf/domain/PdfDocument';
import type { Localizer } from '@/src/infrastructure/localization/createLocalizer';
import { themes } from '@/src/infrastructure/theme/tokens';
import type { Vault, VaultContext } from '@/src/infrastructure/vault/Vault';
import { dayOf } from '@/src/shared/day';
import { ProblemError } from '@/src/shared/problem';

import { narrativeSection, policeSection, propertySection } from '../domain/accountSections';
import { impactsSection, sketchSection } from '../domain/diagramSections';
import { overview } from '../domain/overview';
import { peopleSection } from '../domain/peopleSections';
import { photosSection, type PrintedPhoto } from '../domain/photosSection';
import { vehiclesSection } from '../domain/vehiclesSection';
import { withoutExcluded } from '../domain/withoutExcluded';
import { reportStyles } from './reportStyles';

export interface ReportDocument extends PdfDocument {
  /** The numbers of the photos that could not be read. */
  damagedPhotos: number[];
}

const readPhotos = (vault: Vault, photos: ReportPhoto[]): Promise<PrintedPhoto[]> =>
  Promise.all(
    photos.map(async (photo, index) => ({ ...photo, number: index + 1, source: await readPrintCopy(vault, photo) })),
  );

export async function composeReport(
  { device, vault }: VaultContext,
  localizer: Localizer,
  reportId: string,
): Promise<ReportDocument> {
  const { t, format } = localizer;
  const { colors } = themes.light;
  const report = withoutExcluded(await vault.read((sql) => readReport(sql, reportId)));
  if (!report.occurredAt) throw new ProblemError('report.needsTime');
  const day = sceneDay(report.occurredAt);
  const photos = await readPhotos(vault, report.photos);

  return {
    nameParts: [t('report.title'), day, report.ownPlate],
    title: t('report.title'),
    subtitle: format.day(day, 'long'),
    styles: reportStyles,
    body: [
      overview(report, report.occurredAt, dayOf(device.clock.now()), localizer),
      vehiclesSection(report, t),
      peopleSection(t('report.section.passengers'), report.passengers, t),
      propertySection(report, t),
      policeSection(report, t),
      impactsSection(report, colors, t),
      sketchSection(report, colors, t),
      narrativeSection(report, t),
      peopleSection(t('report.section.witnesses'), report.witnesses, t),
      photosSection(photos, t),
    ],
    damagedPhotos: photos.filter((photo) => !photo.source).map((photo) => photo.number),
  };
}
