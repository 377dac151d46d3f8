import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { Deferred } from '@/components/ui/Deferred';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { ROAD_CONDITIONS } from '../../../domain/choices';
import { AnswersFold } from '../../components/AnswersFold';
import { TextFields } from '../../components/TextFields';
import { useChoices, useYesOrNo } from '../../hooks/useChoices';
import type { DraftProps } from '../../props';
import { VehicleAccounts } from './VehicleAccounts';

export function NotesStep({ draft }: DraftProps) {
  const { t } = useLocalizer();
  const { control } = draft.form;
  const roads = useChoices('road', ROAD_CONDITIONS);
  const yesOrNo = useYesOrNo();
  return (
    <>
      <TextField
        control={control}
        name="description"
        multiline
        label={t('accidents.notes.description')}
        hint={t('accidents.notes.descriptionHint')}
      />
      <ChoiceField control={control} name="roadCondition" label={t('accidents.notes.road')} options={roads} />
      <TextField
        control={control}
        name="weather"
        label={t('accidents.notes.weather')}
        placeholder={t('accidents.notes.weatherExample')}
      />
      <SectionHeading title={t('accidents.notes.police')} />
      <ChoiceField control={control} name="policeAttended" label={t('accidents.notes.attended')} options={yesOrNo} />
      <Deferred>
        <TextFields control={control} names={['officerName', 'policeAgency', 'policeReportNo']} />
        <SectionHeading title={t('accidents.notes.more')} />
        <VehicleAccounts control={control} />
        <AnswersFold control={control} label={t('accidents.notes.claim')} names={['claimNo']}>
          <TextFields control={control} names={['claimNo']} />
        </AnswersFold>
      </Deferred>
    </>
  );
}
