import { useWatch } from 'react-hook-form';

import { ChoiceField } from '@/components/form/ChoiceField';
import { Banner } from '@/components/ui/Banner';
import { EmergencyCallButton } from '@/src/features/emergency/presentation/EmergencyCallButton';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { TitledCard } from '../../components/TitledCard';
import { useYesOrNo } from '../../hooks/useChoices';
import type { ControlProps } from '../../props';

export function SafetyCard({ control }: ControlProps) {
  const { t } = useLocalizer();
  const yesOrNo = useYesOrNo();
  const hurt = useWatch({ control, name: 'anyoneHurt' });
  return (
    <TitledCard
      icon="hazard-lights"
      tone="red"
      title={t('accidents.safety.title')}
      subtitle={t('accidents.safety.advice')}
    >
      <ChoiceField control={control} name="anyoneHurt" label={t('accidents.safety.anyoneHurt')} options={yesOrNo} />
      {hurt && <Banner variant="warning" message={t('accidents.safety.ifHurt')} />}
      <EmergencyCallButton variant={hurt ? 'danger' : 'outline'} />
    </TitledCard>
  );
}
