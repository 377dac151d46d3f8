import { ChoiceField } from '@/components/form/ChoiceField';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { INVOLVEMENTS } from '../../../domain/choices';
import { TextFields } from '../../components/TextFields';
import { useChoices, useYesOrNo } from '../../hooks/useChoices';
import type { PersonProps } from '../../props';

export function WitnessFields({ draft, index }: PersonProps) {
  return <TextFields control={draft.form.control} of={`witnesses.${index}`} names={['name', 'phone', 'statement']} />;
}

export function PassengerFields({ draft, index }: PersonProps) {
  const { t } = useLocalizer();
  const { control } = draft.form;
  const involvements = useChoices('involvement', INVOLVEMENTS);
  const yesOrNo = useYesOrNo();
  const person = `passengers.${index}` as const;
  return (
    <>
      <TextFields control={control} of={person} names={['name', 'phone']} />
      <ChoiceField
        control={control}
        name={`${person}.involvement`}
        label={t('accidents.passengers.where')}
        options={involvements}
      />
      <ChoiceField control={control} name={`${person}.hurt`} label={t('accidents.passengers.hurt')} options={yesOrNo} />
      <TextFields control={control} of={person} names={['injuries']} />
    </>
  );
}
