import { Fold } from '@/components/ui/Fold';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { AnswersFold } from '../../components/AnswersFold';
import { StepIntro } from '../../components/StepIntro';
import { TextFields } from '../../components/TextFields';
import type { DraftProps } from '../../props';
import { MyDetails } from './MyDetails';
import { PartyCards } from './PartyCards';

export function PeopleStep({ draft }: DraftProps) {
  const { t } = useLocalizer();
  const { control, getValues } = draft.form;
  const { anyoneHurt, passengers } = getValues();
  return (
    <>
      <StepIntro title={t('accidents.people.title')} advice={t('accidents.people.advice')} />
      <SectionHeading title={t('accidents.drivers.heading')} />
      <PartyCards draft={draft} list="drivers" />
      <SectionHeading title={t('accidents.witnesses.heading')} />
      <PartyCards draft={draft} list="witnesses" />
      <SectionHeading title={t('accidents.me.heading')} />
      <MyDetails draft={draft} />
      <Fold label={t('accidents.passengers.heading')} open={anyoneHurt || passengers.length > 0}>
        <PartyCards draft={draft} list="passengers" />
      </Fold>
      <AnswersFold control={control} label={t('accidents.otherProperty')} names={['propertyDamage']}>
        <TextFields control={control} names={['propertyDamage']} />
      </AnswersFold>
    </>
  );
}
