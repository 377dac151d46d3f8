import { TextField } from '@/components/form/TextField';
import { Deferred } from '@/components/ui/Deferred';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import type { DraftProps } from '../../props';
import { LocationField } from './LocationField';
import { OwnVehicleFields } from './OwnVehicleFields';
import { SafetyCard } from './SafetyCard';
import { SceneTimeFields } from './SceneTimeFields';

export function SceneStep({ draft }: DraftProps) {
  const { t } = useLocalizer();
  const { control } = draft.form;
  return (
    <>
      <SafetyCard control={control} />
      <SectionHeading title={t('accidents.scene.whenAndWhere')} />
      <SceneTimeFields draft={draft} />
      <TextField
        control={control}
        name="address"
        keyboard="name"
        label={t('accidents.scene.address')}
        placeholder={t('accidents.scene.addressExample')}
      />
      <LocationField draft={draft} />
      <Deferred>
        <SectionHeading title={t('accidents.scene.vehicles')} />
        <OwnVehicleFields draft={draft} />
        <TextField
          control={control}
          name="otherVehicleText"
          multiline
          label={t('accidents.scene.otherVehicle')}
          placeholder={t('accidents.scene.otherVehicleExample')}
        />
      </Deferred>
    </>
  );
}
