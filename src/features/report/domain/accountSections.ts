import type { Report } from '@/src/features/accidents/domain/Report';
import { columns, fact, flowingSection, paragraph, section, typed } from '@/src/features/pdf/domain/blocks';
import type { Translate } from '@/src/infrastructure/localization/keys';

import { yesOrNo } from './lines';

export const propertySection = ({ propertyDamage }: Report, t: Translate) =>
  flowingSection(t('report.section.property'), [paragraph(propertyDamage)]);

export const narrativeSection = ({ description, roadCondition, weather }: Report, t: Translate) =>
  flowingSection(t('report.section.narrative'), [
    paragraph(description),
    columns([
      fact(t('report.field.road'), roadCondition && t(`accidents.road.${roadCondition}`)),
      fact(t('report.field.weather'), typed(weather)),
    ]),
  ]);

export const policeSection = (report: Report, t: Translate) =>
  section(t('report.section.police'), [
    columns([
      fact(t('report.police.attended'), yesOrNo(report.policeAttended, t)),
      fact(t('report.police.officer'), typed(report.officerName)),
      fact(t('report.police.agency'), typed(report.policeAgency)),
      fact(t('report.police.reportNo'), typed(report.policeReportNo)),
    ]),
  ]);
