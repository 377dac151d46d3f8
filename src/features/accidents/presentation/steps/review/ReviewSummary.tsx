import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { dotted } from '@/src/shared/dotted';

import { countPeople, PARTY_LISTS } from '../../../domain/Party';
import type { DraftProps } from '../../props';
import { sceneTimeText } from '../../wording';

const EXCERPT_LENGTH = 28;

function excerpt(text: string) {
  const characters = [...text.trim().replace(/\s+/g, ' ')];
  return characters.slice(0, EXCERPT_LENGTH).join('').trimEnd() + (characters.length > EXCERPT_LENGTH ? '…' : '');
}

/** Nothing here can change while Review is shown, so the answers are read once. */
export function ReviewSummary({ draft }: DraftProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const report = draft.form.getValues();
  const { anyoneHurt, roadCondition, policeAttended, policeReportNo } = report;

  const people = PARTY_LISTS.map((list) => {
    const count = countPeople(report[list]);
    return count > 0 && t(`accidents.${list}.counted`, { count });
  });
  const vehicle = report.ownPlate.trim() || excerpt(report.ownVehicle) || t('accidents.review.noVehicle');
  const hurt = anyoneHurt === null ? 'hurtUnanswered' : anyoneHurt ? 'someoneHurt' : 'nobodyHurt';
  const attendance = policeAttended !== null && t(`accidents.review.${policeAttended ? 'police' : 'noPolice'}`);
  const circumstances = dotted(
    roadCondition && t('accidents.review.road', { condition: t(`accidents.road.${roadCondition}`) }),
    policeReportNo ? t('accidents.review.policeReport', { number: policeReportNo }) : attendance,
  );

  return (
    <RowGroup>
      <Row
        icon="map-marker"
        tone="blue"
        title={sceneTimeText(localizer, report.occurredAt)}
        subtitle={dotted(report.address.trim() || t('accidents.noPlace'), vehicle)}
        onPress={() => draft.goTo('scene')}
      />
      <Row
        icon="account-multiple"
        tone="green"
        title={dotted(...people) || t('accidents.review.noPeople')}
        subtitle={t(`accidents.review.${hurt}`)}
        onPress={() => draft.goTo('people')}
      />
      <Row
        icon="text"
        tone="purple"
        title={excerpt(report.description) || t('accidents.review.noDescription')}
        subtitle={circumstances}
        onPress={() => draft.goTo('notes')}
      />
    </RowGroup>
  );
}
